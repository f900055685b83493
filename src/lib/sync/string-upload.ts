import type { StringUpload } from '../api/api-client';
import type { Revision } from '../model/backup-record';
import type { Gun } from '../model/gun';
import type { UserProjectile } from '../model/projectile';
import type { LogRecord } from '../model/record';
import type { ShotString } from '../model/shot-string';
import type { Sweep } from '../model/sweep';
import type { LogState } from '../store/log-reducer';
import { getRecord } from '../store/records';

export type ParentCollections = Pick<LogState, 'guns' | 'sweeps' | 'userProjectiles'>;

/** A string with the records that a restore needs to rebuild it. */
export interface UploadRecords {
  shotString: ShotString;
  gun: Gun;
  sweep: Sweep | null;
  userProjectile: UserProjectile | null;
}

/** Throws if `parents` lacks the gun or the sweep of `shotString`. */
export function getUploadRecords(
  parents: ParentCollections,
  shotString: ShotString,
): UploadRecords {
  const { gunId, sweepStep, projectile } = shotString;
  return {
    shotString,
    gun: getRecord(parents.guns, gunId),
    sweep: sweepStep && getRecord(parents.sweeps, sweepStep.sweepId),
    userProjectile: parents.userProjectiles[projectile.id] ?? null,
  };
}

export function getRevision({ shotString, gun, sweep, userProjectile }: UploadRecords): Revision {
  return {
    shotString: shotString.updatedAt,
    gun: gun.updatedAt,
    sweep: sweep?.updatedAt ?? 0,
    userProjectile: userProjectile?.updatedAt ?? 0,
  };
}

function omitDeletedAt<Type extends LogRecord>(record: Type): Omit<Type, 'deletedAt'> {
  const { deletedAt, ...fields } = record;
  return fields;
}

/** Lists the fields of a shot, so that nothing about the chronograph leaves the phone. */
export function buildStringUpload(records: UploadRecords): StringUpload {
  const shots = records.shotString.shots.map(({ index, velocityMps, source, excluded }) => ({
    index,
    velocityMps,
    source,
    excluded,
  }));
  return {
    shotString: { ...omitDeletedAt(records.shotString), shots },
    gun: omitDeletedAt(records.gun),
    sweep: records.sweep && omitDeletedAt(records.sweep),
    userProjectile: records.userProjectile,
  };
}
