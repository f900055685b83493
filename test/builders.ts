import { randomUUID } from 'node:crypto';
import type { Gun } from '../src/lib/model/gun';
import type { Projectile, UserProjectile } from '../src/lib/model/projectile';
import type { Shot, ShotString } from '../src/lib/model/shot-string';
import type { Sweep } from '../src/lib/model/sweep';

export const TEST_TIME_MS = Date.UTC(2027, 0, 9, 12);
export const TEST_GUN_ID = '00000000-0000-4000-8000-000000000001';

function buildRecord() {
  return { id: randomUUID(), createdAt: TEST_TIME_MS, updatedAt: TEST_TIME_MS, deletedAt: null };
}

/** Has `TEST_GUN_ID`, which the other builders refer to by default. */
export function buildGun(overrides: Partial<Gun> = {}): Gun {
  return {
    ...buildRecord(),
    id: TEST_GUN_ID,
    catalogueModelId: null,
    name: 'Test rifle',
    calibreMm: 5.5,
    regulatorPressureBar: null,
    fillPressureBar: null,
    reservoirVolumeCm3: null,
    energyLimitJoules: null,
    notes: '',
    ...overrides,
  };
}

export function buildProjectile(overrides: Partial<Projectile> = {}): Projectile {
  return {
    id: 'jsb-exact-jumbo-heavy-5p5mm-18p13gr',
    source: 'catalogue',
    maker: 'JSB',
    name: 'Exact Jumbo Heavy',
    kind: 'pellet',
    calibreMm: 5.5,
    weightGr: 18.13,
    ballisticCoefficient: null,
    ...overrides,
  };
}

export function buildUserProjectile(overrides: Partial<UserProjectile> = {}): UserProjectile {
  return {
    ...buildProjectile({ maker: null, name: 'Cast slug', kind: 'slug', weightGr: 25 }),
    ...buildRecord(),
    source: 'user',
    ...overrides,
  };
}

export function buildShots(velocitiesMps: number[], excludedIndexes: number[] = []): Shot[] {
  return velocitiesMps.map((velocityMps, offset) => ({
    index: offset + 1,
    velocityMps,
    source: 'manual',
    excluded: excludedIndexes.includes(offset + 1),
  }));
}

export function buildShotString(overrides: Partial<ShotString> = {}): ShotString {
  return {
    ...buildRecord(),
    gunId: TEST_GUN_ID,
    projectile: buildProjectile(),
    hammerSetting: null,
    regulatorPressureBar: null,
    startPressureBar: null,
    endPressureBar: null,
    label: null,
    isBest: false,
    sweepStep: null,
    status: 'finished',
    shots: buildShots([280, 282, 281, 279, 283]),
    ...overrides,
  };
}

export function buildSweep(overrides: Partial<Sweep> = {}): Sweep {
  return {
    ...buildRecord(),
    gunId: TEST_GUN_ID,
    projectile: buildProjectile(),
    parameter: 'hammer',
    settingOrder: 'ascending',
    hammerSetting: null,
    regulatorPressureBar: null,
    shotsPerStep: 5,
    label: null,
    ...overrides,
  };
}

/** Builds one three-shot step for each mean, at the settings 1, 2, 3 and so on. */
export function buildSweepSteps(sweep: Sweep, meansMps: number[]): ShotString[] {
  return meansMps.map((meanMps, offset) =>
    buildShotString({
      gunId: sweep.gunId,
      createdAt: TEST_TIME_MS + offset,
      hammerSetting: String(offset + 1),
      sweepStep: { sweepId: sweep.id, settingValue: offset + 1 },
      shots: buildShots([meanMps - 0.5, meanMps, meanMps + 0.5]),
    }),
  );
}
