import { createSelector } from '@reduxjs/toolkit';
import { group } from 'd3-array';
import { rankShotStrings } from '../analysis/ranking';
import type { Gun } from '../model/gun';
import type { Projectile } from '../model/projectile';
import type { ShotString } from '../model/shot-string';
import { selectFinishedShotStrings, selectGuns, selectUserProjectiles } from './log-selectors';
import { isListedAsString } from './sweep-steps';
import type { RootState } from './types';

export interface GunShotStrings {
  gun: Gun;
  shotStrings: ShotString[];
}

const selectShotStringsByProjectileId = createSelector([selectFinishedShotStrings], (shotStrings) =>
  group(shotStrings, ({ projectile }) => projectile.id),
);

/** Most recently used first. A user projectile has its current values; a deleted one is omitted. */
export const selectRecentProjectiles = createSelector(
  [selectShotStringsByProjectileId, selectUserProjectiles],
  (shotStringsByProjectileId, userProjectiles): Projectile[] =>
    [...shotStringsByProjectileId].flatMap(([projectileId, [latest]]) => {
      if (latest?.projectile.source === 'catalogue') return latest.projectile;
      return userProjectiles.find(({ id }) => id === projectileId) ?? [];
    }),
);

/** The finished strings that used a projectile, by gun, best first. */
export const selectProjectileShotStrings = createSelector(
  [
    selectGuns,
    (state: RootState, projectileId: string) =>
      selectShotStringsByProjectileId(state).get(projectileId),
  ],
  (guns, shotStrings = []): GunShotStrings[] => {
    const shotStringsByGunId = group(shotStrings.filter(isListedAsString), ({ gunId }) => gunId);
    return guns.flatMap((gun) => {
      const gunShotStrings = shotStringsByGunId.get(gun.id);
      return gunShotStrings ? { gun, shotStrings: rankShotStrings(gunShotStrings) } : [];
    });
  },
);
