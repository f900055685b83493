/** An inclusive range. */
export interface Range {
  min: number;
  max: number;
}

/** A shot outside this range is stored as excluded. */
export const PLAUSIBLE_VELOCITY_RANGE_MPS: Range = { min: 30, max: 450 };
export const PROJECTILE_WEIGHT_RANGE_GR: Range = { min: 1, max: 200 };
export const CALIBRE_RANGE_MM: Range = { min: 4, max: 9 };
export const BALLISTIC_COEFFICIENT_RANGE: Range = { min: 0.001, max: 1.5 };
export const PRESSURE_RANGE_BAR: Range = { min: 10, max: 500 };
export const RESERVOIR_VOLUME_RANGE_CM3: Range = { min: 10, max: 5000 };
export const ENERGY_LIMIT_RANGE_JOULES: Range = { min: 0.5, max: 900 };
export const HAMMER_SETTING_RANGE: Range = { min: -999, max: 999 };
export const SHOTS_PER_STEP_RANGE: Range = { min: 3, max: 20 };

export const DEFAULT_SHOTS_PER_STEP = 5;
export const MAX_SHOTS_PER_STRING = 1000;
export const MAX_STEPS_PER_SWEEP = 50;
export const MAX_LABEL_LENGTH = 60;
export const MAX_NOTES_LENGTH = 2000;

export const BYTES_PER_MEGABYTE = 1024 * 1024;

export function isInRange(value: number, range: Range): boolean {
  return value >= range.min && value <= range.max;
}

export function isPlausibleVelocity(velocityMps: number): boolean {
  return isInRange(velocityMps, PLAUSIBLE_VELOCITY_RANGE_MPS);
}
