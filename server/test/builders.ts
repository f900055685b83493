import { randomUUID } from 'node:crypto';
import type { StringUpload } from '../src/contract/backup.js';
import type { Contribution } from '../src/contract/community.js';

type Gun = StringUpload['gun'];
type ShotString = StringUpload['shotString'];
type Sweep = NonNullable<StringUpload['sweep']>;
type UserProjectile = NonNullable<StringUpload['userProjectile']>;

export const CREATED_AT = 1_700_000_000_000;
export const PROJECTILE_ID = 'test-pellet';

const CATALOGUE_PROJECTILE: ShotString['projectile'] = {
  id: PROJECTILE_ID,
  source: 'catalogue',
  maker: 'Test maker',
  name: 'Test pellet',
  kind: 'pellet',
  calibreMm: 5.52,
  weightGr: 18.13,
  ballisticCoefficient: { value: 0.033, dragModel: 'GA' },
};

function buildRecordFields(): Pick<Gun, 'id' | 'createdAt' | 'updatedAt'> {
  return { id: randomUUID(), createdAt: CREATED_AT, updatedAt: CREATED_AT };
}

export function buildGun(overrides: Partial<Gun> = {}): Gun {
  return {
    ...buildRecordFields(),
    catalogueModelId: null,
    name: 'Test gun',
    calibreMm: 5.5,
    regulatorPressureBar: 120,
    fillPressureBar: 250,
    reservoirVolumeCm3: 480,
    energyLimitJoules: null,
    notes: '',
    ...overrides,
  };
}

export function buildShots(shotCount: number): ShotString['shots'] {
  return Array.from({ length: shotCount }, (_, offset) => ({
    index: offset + 1,
    velocityMps: 280 + Math.sin(offset),
    source: 'device',
    excluded: offset === 1,
  }));
}

export function buildUpload(overrides: Partial<ShotString> = {}, gun = buildGun()): StringUpload {
  const shotString: ShotString = {
    ...buildRecordFields(),
    gunId: gun.id,
    projectile: CATALOGUE_PROJECTILE,
    hammerSetting: '3',
    regulatorPressureBar: 120,
    startPressureBar: 250,
    endPressureBar: null,
    label: null,
    isBest: false,
    sweepStep: null,
    status: 'finished',
    shots: buildShots(5),
    ...overrides,
  };
  return { shotString, gun, sweep: null, userProjectile: null };
}

/** Returns an upload with all four records: a sweep step fired with a user projectile. */
export function buildFullUpload(): StringUpload & { sweep: Sweep; userProjectile: UserProjectile } {
  const gun = buildGun();
  const projectile = { ...CATALOGUE_PROJECTILE, id: randomUUID(), source: 'user' as const };
  const userProjectile = { ...buildRecordFields(), ...projectile, deletedAt: null };
  const sweep: Sweep = {
    ...buildRecordFields(),
    gunId: gun.id,
    projectile,
    parameter: 'hammer',
    settingOrder: 'descending',
    hammerSetting: null,
    regulatorPressureBar: 120,
    shotsPerStep: 5,
    label: null,
  };
  const sweepStep = { sweepId: sweep.id, settingValue: -1.5 };
  return { ...buildUpload({ projectile, sweepStep, isBest: true }, gun), sweep, userProjectile };
}

export function editString(upload: StringUpload, changes: Partial<ShotString>): StringUpload {
  return { ...upload, shotString: { ...upload.shotString, ...changes } };
}

/** Returns five velocities whose sample SD is `standardDeviationMps`: sqrt(4 × SD² / 4). */
export function buildVelocities(standardDeviationMps: number): number[] {
  return [-1, -1, 0, 1, 1].map((deviation) => 280 + deviation * standardDeviationMps);
}

export function buildContribution(overrides: Partial<Contribution> = {}): Contribution {
  return {
    stringId: randomUUID(),
    projectileId: PROJECTILE_ID,
    velocitiesMps: buildVelocities(1),
    ...overrides,
  };
}
