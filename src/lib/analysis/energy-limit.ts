import type { ShotString } from '../model/shot-string';
import { calculateEnergyJoules } from './energy';

export interface EnergyLimitExceedance {
  /** The included shots above the limit, in firing order. */
  shotIndexes: number[];
  maxEnergyJoules: number;
}

/** Compares unrounded energies. Returns null without a limit or an included shot above it. */
export function findEnergyLimitExceedance(
  { shots, projectile }: Pick<ShotString, 'shots' | 'projectile'>,
  energyLimitJoules: number | null,
): EnergyLimitExceedance | null {
  if (energyLimitJoules === null) return null;
  const exceedingShots = shots.filter(
    ({ excluded, velocityMps }) =>
      !excluded && calculateEnergyJoules(velocityMps, projectile.weightGr) > energyLimitJoules,
  );
  if (exceedingShots.length === 0) return null;
  const maxVelocityMps = Math.max(...exceedingShots.map((shot) => shot.velocityMps));
  return {
    shotIndexes: exceedingShots.map((shot) => shot.index),
    maxEnergyJoules: calculateEnergyJoules(maxVelocityMps, projectile.weightGr),
  };
}
