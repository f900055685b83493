import { isPlausibleVelocity } from '../model/limits';
import { projectileSchema, type Projectile } from '../model/projectile';
import type { LogRecord } from '../model/record';
import type { Shot, ShotString } from '../model/shot-string';
import type { LogChange } from './log-reducer';
import { editRecord } from './records';

export type ShotStringSetup = Pick<
  ShotString,
  'gunId' | 'projectile' | 'hammerSetting' | 'regulatorPressureBar' | 'startPressureBar'
>;

/** Omits the fields that only a catalogue row or a user projectile has. */
export function copyProjectile(projectile: Projectile): Projectile {
  return projectileSchema.parse(projectile);
}

export function createShotString(record: LogRecord, setup: ShotStringSetup): ShotString {
  return {
    ...record,
    gunId: setup.gunId,
    projectile: copyProjectile(setup.projectile),
    hammerSetting: setup.hammerSetting,
    regulatorPressureBar: setup.regulatorPressureBar,
    startPressureBar: setup.startPressureBar,
    endPressureBar: null,
    label: null,
    isBest: false,
    sweepStep: null,
    status: 'recording',
    shots: [],
  };
}

export function createShot(index: number, fields: Omit<Shot, 'index' | 'excluded'>): Shot {
  return { index, ...fields, excluded: !isPlausibleVelocity(fields.velocityMps) };
}

/** Keeps the file's exclusions, and also excludes each implausible velocity. */
export function createImportedShots(shots: Pick<Shot, 'velocityMps' | 'excluded'>[]): Shot[] {
  return shots.map(({ velocityMps, excluded }, offset) => {
    const shot = createShot(offset + 1, { velocityMps, source: 'import' });
    return { ...shot, excluded: shot.excluded || excluded };
  });
}

/** Finishes `current`, or removes it if it has no shots, and saves `next` in the same change. */
export function switchRecording(
  current: ShotString | undefined,
  next: ShotString | undefined,
  nowMs: number,
): LogChange {
  const nextShotStrings = next ? [next] : [];
  if (!current) return { saved: { shotStrings: nextShotStrings } };
  if (current.shots.length === 0) {
    return { saved: { shotStrings: nextShotStrings }, removedIds: { shotStrings: [current.id] } };
  }
  const finished = editRecord(current, { status: 'finished' }, nowMs);
  return { saved: { shotStrings: [finished, ...nextShotStrings] } };
}
