import { GRAMS_PER_GRAIN } from '../units/conversion';

const KILOGRAMS_PER_GRAIN = GRAMS_PER_GRAIN / 1000;

export function calculateEnergyJoules(velocityMps: number, weightGr: number): number {
  return (weightGr * KILOGRAMS_PER_GRAIN * velocityMps ** 2) / 2;
}

/** The inverse of `calculateEnergyJoules`, which positions an energy limit on a velocity axis. */
export function calculateVelocityMps(energyJoules: number, weightGr: number): number {
  return Math.sqrt((2 * energyJoules) / (weightGr * KILOGRAMS_PER_GRAIN));
}
