import { weakMapMemoize } from '@reduxjs/toolkit';
import type { ShotString } from '../model/shot-string';
import { calculateExtremeSpreadInterval, calculateStandardDeviationInterval } from './intervals';
import { type AnalysisScope, getShotStringVelocities } from './shot-string-analysis';
import type { Interval } from './statistics';

/** Both are null with fewer than three included shots. */
export interface SpreadIntervals {
  standardDeviation: Interval | null;
  extremeSpread: Interval | null;
}

const getIntervals = weakMapMemoize(
  (velocitiesMps: readonly number[], seed: string): SpreadIntervals => ({
    standardDeviation: calculateStandardDeviationInterval(velocitiesMps),
    extremeSpread: calculateExtremeSpreadInterval(velocitiesMps, seed),
  }),
);

/** Memoised until the shots change. The first call runs the bootstrap, so not after every shot. */
export function getShotStringIntervals(
  shotString: ShotString,
  scope: AnalysisScope = 'whole',
): SpreadIntervals {
  return getIntervals(getShotStringVelocities(shotString, scope), shotString.id);
}
