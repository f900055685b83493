import type { Shot, ShotString } from '../model/shot-string';
import { calculateEnergyJoules } from './energy';

export interface EnergyLimitExceedance {
  /** The included shots above the limit, in firing order. */
  shotIndexes: number[];
  maxEnergyJoules: number;
}

/** Compares the unrounded energy. An excluded shot never exceeds the limit. */
export function exceedsEnergyLimit(
  { excluded, velocityMps }: Shot,
  weightGr: number,
  energyLimitJoules: number,
): boolean {
  return !excluded && calculateEnergyJoules(velocityMps, weightGr) > energyLimitJoules;
}

/** Returns null without a limit or an included shot above it. */
export function findEnergyLimitExceedance(
  { shots, projectile }: Pick<ShotString, 'shots' | 'projectile'>,
  energyLimitJoules: number | null,
): EnergyLimitExceedance | null {
  if (energyLimitJoules === null) return null;
  const exceedingShots = shots.filter((shot) =>
    exceedsEnergyLimit(shot, projectile.weightGr, energyLimitJoules),
  );
  if (exceedingShots.length === 0) return null;
  const maxVelocityMps = Math.max(...exceedingShots.map((shot) => shot.velocityMps));
  return {
    shotIndexes: exceedingShots.map((shot) => shot.index),
    maxEnergyJoules: calculateEnergyJoules(maxVelocityMps, projectile.weightGr),
  };
}
