import { createSelector } from '@reduxjs/toolkit';
import { group } from 'd3-array';
import { findBestShotString, rankShotStrings } from '../analysis/ranking';
import type { Gun } from '../model/gun';
import type { ShotString } from '../model/shot-string';
import { selectFinishedShotStrings, selectGuns, selectSweeps } from './log-selectors';
import type { ShotStringSetup } from './shot-string-records';
import { isListedAsString } from './sweep-steps';
import type { RootState } from './types';

export interface RackRow {
  gun: Gun;
  /** `latest` when no string qualifies as the best tune. Null when the gun has no string. */
  featured: { kind: 'best' | 'latest'; shotString: ShotString } | null;
  shotStringCount: number;
  sweepCount: number;
}

/** Newest first. */
const selectListedShotStringsByGunId = createSelector([selectFinishedShotStrings], (shotStrings) =>
  group(shotStrings.filter(isListedAsString), ({ gunId }) => gunId),
);

function findFeaturedShotString(newestFirst: ShotString[]): RackRow['featured'] {
  const best = findBestShotString(newestFirst);
  if (best) return { kind: 'best', shotString: best };
  return newestFirst[0] ? { kind: 'latest', shotString: newestFirst[0] } : null;
}

export const selectRackRows = createSelector(
  [selectGuns, selectListedShotStringsByGunId, selectSweeps],
  (guns, shotStringsByGunId, sweeps) => {
    const sweepsByGunId = group(sweeps, ({ gunId }) => gunId);
    return guns.map((gun): RackRow => {
      const shotStrings = shotStringsByGunId.get(gun.id) ?? [];
      return {
        gun,
        featured: findFeaturedShotString(shotStrings),
        shotStringCount: shotStrings.length,
        sweepCount: sweepsByGunId.get(gun.id)?.length ?? 0,
      };
    });
  },
);

export function selectRackRow(state: RootState, gunId: string): RackRow | undefined {
  return selectRackRows(state).find(({ gun }) => gun.id === gunId);
}

export function selectBestShotString(state: RootState, gunId: string): ShotString | undefined {
  const featured = selectRackRow(state, gunId)?.featured;
  return featured?.kind === 'best' ? featured.shotString : undefined;
}

/** The gun's finished strings, best first. */
export const selectGunShotStrings = createSelector(
  [(state: RootState, gunId: string) => selectListedShotStringsByGunId(state).get(gunId)],
  (shotStrings = []) => rankShotStrings(shotStrings),
);

/** The set-up of the gun's latest finished string or step. */
export const selectLastSetup = createSelector(
  [selectFinishedShotStrings, (_state: RootState, gunId: string) => gunId],
  (shotStrings, gunId): ShotStringSetup | undefined => {
    const latest = shotStrings.find((shotString) => shotString.gunId === gunId);
    if (!latest) return undefined;
    const { projectile, hammerSetting, regulatorPressureBar, startPressureBar } = latest;
    return { gunId, projectile, hammerSetting, regulatorPressureBar, startPressureBar };
  },
);
