import { mean } from 'd3-array';
import { calculateStatistics } from '../../src/lib/analysis/statistics';
import type { CommunityFigure, Contribution, StringUpload } from '../../src/lib/api/api-client';
import type { components } from '../../src/lib/api/schema';

type Schemas = components['schemas'];

const MAX_STRINGS_PER_PAGE = 100;

/** Everything that the server holds for one user. */
export interface UserData {
  userId: string;
  guns: Map<string, Schemas['Gun']>;
  sweeps: Map<string, Schemas['Sweep']>;
  userProjectiles: Map<string, Schemas['UserProjectile']>;
  shotStrings: Map<string, Schemas['ShotString']>;
  contributions: Map<string, Contribution>;
  deletedStringIds: Set<string>;
}

export function createUserData(userId: string): UserData {
  return {
    userId,
    guns: new Map(),
    sweeps: new Map(),
    userProjectiles: new Map(),
    shotStrings: new Map(),
    contributions: new Map(),
    deletedStringIds: new Set(),
  };
}

function saveIfNewer<Type extends { id: string; updatedAt: number }>(
  collection: Map<string, Type>,
  record: Type | null,
): void {
  if (record && record.updatedAt > (collection.get(record.id)?.updatedAt ?? -1)) {
    collection.set(record.id, record);
  }
}

export function saveUpload(user: UserData, upload: StringUpload): void {
  saveIfNewer(user.guns, upload.gun);
  saveIfNewer(user.sweeps, upload.sweep);
  saveIfNewer(user.userProjectiles, upload.userProjectile);
  saveIfNewer(user.shotStrings, upload.shotString);
}

export function deleteString(user: UserData, id: string): void {
  user.deletedStringIds.add(id);
  user.shotStrings.delete(id);
  user.contributions.delete(id);
}

export function getBackupPage(user: UserData, cursor: string): Schemas['BackupPage'] {
  const remaining = [...user.shotStrings.values()]
    .filter(({ id }) => id > cursor)
    .sort((first, second) => (first.id < second.id ? -1 : 1));
  const shotStrings = remaining.slice(0, MAX_STRINGS_PER_PAGE);
  const referencedIds = new Set(
    shotStrings.flatMap(({ gunId, sweepStep, projectile }) => [
      gunId,
      sweepStep?.sweepId,
      projectile.id,
    ]),
  );
  const isReferenced = ({ id }: { id: string }): boolean => referencedIds.has(id);
  return {
    guns: [...user.guns.values()].filter(isReferenced),
    sweeps: [...user.sweeps.values()].filter(isReferenced),
    userProjectiles: [...user.userProjectiles.values()].filter(isReferenced),
    shotStrings,
    nextCursor: remaining.length > shotStrings.length ? (shotStrings.at(-1)?.id ?? null) : null,
  };
}

export function getCommunityFigure(users: UserData[], projectileId: string): CommunityFigure {
  const deviationsByContributor = users
    .map((user) =>
      [...user.contributions.values()]
        .filter((contribution) => contribution.projectileId === projectileId)
        .map(({ velocitiesMps }) => calculateStatistics(velocitiesMps).standardDeviationMps),
    )
    .filter((deviationsMps) => deviationsMps.length > 0);
  return {
    meanStandardDeviationMps: mean(deviationsByContributor, (values) => mean(values)) ?? null,
    stringCount: deviationsByContributor.flat().length,
    contributorCount: deviationsByContributor.length,
  };
}
