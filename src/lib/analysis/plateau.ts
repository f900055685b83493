import { median } from 'd3-array';
import type { Shot } from '../model/shot-string';
import { findPlateauWindow, PLATEAU_TOLERANCE } from './plateau-window';
import { calculateStatistics, type Interval } from './statistics';

const DROP_OFF_STANDARD_DEVIATIONS = 2;

export type ShotSample = Pick<Shot, 'index' | 'velocityMps' | 'excluded'>;

export interface Plateau {
  firstIndex: number;
  lastIndex: number;
  /** The included shots from `firstIndex` to `lastIndex`. */
  usableShotCount: number;
  /** Null while the fill has not dropped off the regulator. */
  dropOffIndex: number | null;
  medianMps: number;
  meanMps: number;
  standardDeviationMps: number;
  /** The median ±1.5%. */
  band: Interval;
}

/**
 * Finds the longest run of at least five included shots that all lie within 1.5% of the run's
 * median. The earliest run wins a tie.
 */
export function findPlateau(shots: readonly ShotSample[]): Plateau | null {
  const includedShots = shots.filter((shot) => !shot.excluded);
  const velocitiesMps = includedShots.map((shot) => shot.velocityMps);
  const run = findPlateauWindow(velocitiesMps);
  if (!run) return null;

  const plateauVelocitiesMps = velocitiesMps.slice(run.start, run.end);
  const statistics = calculateStatistics(plateauVelocitiesMps);
  // The run holds at least five shots, so each of these values exists.
  const firstShot = includedShots[run.start] as ShotSample;
  const lastShot = includedShots[run.end - 1] as ShotSample;
  const medianMps = median(plateauVelocitiesMps) as number;
  const meanMps = statistics.meanMps as number;
  const standardDeviationMps = statistics.standardDeviationMps as number;

  return {
    firstIndex: firstShot.index,
    lastIndex: lastShot.index,
    usableShotCount: statistics.shotCount,
    dropOffIndex: findDropOffIndex(
      includedShots.slice(run.end),
      meanMps - DROP_OFF_STANDARD_DEVIATIONS * standardDeviationMps,
    ),
    medianMps,
    meanMps,
    standardDeviationMps,
    band: {
      lowerMps: medianMps * (1 - PLATEAU_TOLERANCE),
      upperMps: medianMps * (1 + PLATEAU_TOLERANCE),
    },
  };
}

/** One low shot can be a damaged pellet, so the next shot has to confirm the drop-off. */
function findDropOffIndex(laterShots: readonly ShotSample[], thresholdMps: number): number | null {
  const isLow = laterShots.map((shot) => shot.velocityMps < thresholdMps);
  return laterShots.find((_, offset) => isLow[offset] && isLow[offset + 1])?.index ?? null;
}
