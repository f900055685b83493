import { weakMapMemoize } from '@reduxjs/toolkit';
import type { Shot, ShotString } from '../model/shot-string';
import { calculateEnergyJoules } from './energy';
import { findPlateau, type Plateau } from './plateau';
import { calculateStatistics, type Statistics } from './statistics';

export type AnalysisScope = 'whole' | 'plateau';

export interface ShotStringAnalysis {
  /** The included shots, in firing order. */
  velocitiesMps: readonly number[];
  statistics: Statistics;
  /** The energy at the mean velocity. */
  meanEnergyJoules: number | null;
  plateau: Plateau | null;
}

// The caches are keyed by the identity of the shots array: pass immutable state, never a draft.

const getIncludedVelocities = weakMapMemoize((shots: readonly Shot[]) =>
  shots.filter((shot) => !shot.excluded).map((shot) => shot.velocityMps),
);

const getStatistics = weakMapMemoize(calculateStatistics);

const getPlateau = weakMapMemoize(findPlateau);

const getPlateauVelocities = weakMapMemoize((shots: readonly Shot[]) => {
  const plateau = getPlateau(shots);
  if (!plateau) return [];
  return getIncludedVelocities(
    shots.filter(({ index }) => index >= plateau.firstIndex && index <= plateau.lastIndex),
  );
});

const analyseShots = weakMapMemoize(
  (shots: readonly Shot[], weightGr: number): ShotStringAnalysis => {
    const velocitiesMps = getIncludedVelocities(shots);
    const statistics = getStatistics(velocitiesMps);
    const { meanMps } = statistics;
    return {
      velocitiesMps,
      statistics,
      meanEnergyJoules: meanMps === null ? null : calculateEnergyJoules(meanMps, weightGr),
      plateau: getPlateau(shots),
    };
  },
);

/** Returns the same object until the shots or the projectile's weight change. */
export function analyseShotString(shotString: ShotString): ShotStringAnalysis {
  return analyseShots(shotString.shots, shotString.projectile.weightGr);
}

/** The included velocities of the scope. The `plateau` scope is empty without a plateau. */
export function getShotStringVelocities(
  { shots }: ShotString,
  scope: AnalysisScope = 'whole',
): readonly number[] {
  return scope === 'whole' ? getIncludedVelocities(shots) : getPlateauVelocities(shots);
}

/** The `whole` scope skips the plateau search, so it is cheap enough for every string in the log. */
export function getShotStringStatistics(
  shotString: ShotString,
  scope: AnalysisScope = 'whole',
): Statistics {
  return getStatistics(getShotStringVelocities(shotString, scope));
}
