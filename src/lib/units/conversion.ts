import type { Units } from '../model/settings';

export type Unit = Units[keyof Units];

export const GRAMS_PER_GRAIN = 0.06479891;
const METRES_PER_FOOT = 0.3048;
const PSI_PER_BAR = 14.5038;
const FOOT_POUNDS_PER_JOULE = 0.737562;

/** The stored units are m/s, bar, grains and joules. */
const FACTOR_FROM_STORED_UNIT: Record<Unit, number> = {
  mps: 1,
  fps: 1 / METRES_PER_FOOT,
  bar: 1,
  psi: PSI_PER_BAR,
  grain: 1,
  gram: GRAMS_PER_GRAIN,
  joule: 1,
  footPound: FOOT_POUNDS_PER_JOULE,
};

export const UNIT_SYMBOLS: Record<Unit, string> = {
  mps: 'm/s',
  fps: 'fps',
  bar: 'bar',
  psi: 'psi',
  grain: 'gr',
  gram: 'g',
  joule: 'J',
  footPound: 'ft·lb',
};

export function convertToUnit(storedValue: number, unit: Unit): number {
  return storedValue * FACTOR_FROM_STORED_UNIT[unit];
}

export function convertFromUnit(value: number, unit: Unit): number {
  return value / FACTOR_FROM_STORED_UNIT[unit];
}
