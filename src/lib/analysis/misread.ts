import { median } from 'd3-array';
import type { ShotSample } from './plateau';
import { ROUNDING_TOLERANCE } from './tolerance';

const MIN_MISREAD_DEVIATION = 0.03;
const MAX_NEIGHBOUR_DIFFERENCE = 0.015;
const REFERENCE_SHOT_COUNT = 4;

/**
 * Returns the indexes of the included shots that lie more than 3% from the median of up to four
 * nearest included shots, while the shots directly before and after agree within 1.5%. That
 * agreement separates a misread from a drop-off, so the first and last shots never qualify.
 */
export function findLikelyMisreadIndexes(shots: readonly ShotSample[]): number[] {
  const includedShots = shots.filter((shot) => !shot.excluded);
  const velocitiesMps = includedShots.map((shot) => shot.velocityMps);
  return includedShots
    .filter(
      ({ velocityMps }, offset) =>
        isIsolated(velocityMps, velocitiesMps[offset - 1], velocitiesMps[offset + 1]) &&
        exceedsFraction(velocityMps, getReferenceMps(velocitiesMps, offset), MIN_MISREAD_DEVIATION),
    )
    .map((shot) => shot.index);
}

/**
 * Whether the shots directly before and after agree with each other, but not both with this one.
 * Without the second test, two outliers nearby would shift the median and flag a valid shot.
 */
function isIsolated(velocityMps: number, previousMps?: number, nextMps?: number): boolean {
  if (previousMps === undefined || nextMps === undefined) return false;
  const areDifferent = (a: number, b: number): boolean =>
    exceedsFraction(a, b, MAX_NEIGHBOUR_DIFFERENCE);
  return (
    !areDifferent(nextMps, previousMps) &&
    (areDifferent(velocityMps, previousMps) || areDifferent(velocityMps, nextMps))
  );
}

/** The median of two shots on each side, or of more on one side near an end of the string. */
function getReferenceMps(velocitiesMps: readonly number[], offset: number): number {
  const windowLength = REFERENCE_SHOT_COUNT + 1;
  const centeredStart = offset - REFERENCE_SHOT_COUNT / 2;
  const start = Math.max(0, Math.min(centeredStart, velocitiesMps.length - windowLength));
  const nearestMps = velocitiesMps.slice(start, start + windowLength);
  nearestMps.splice(offset - start, 1);
  return median(nearestMps) as number;
}

function exceedsFraction(velocityMps: number, referenceMps: number, fraction: number): boolean {
  return Math.abs(velocityMps - referenceMps) > referenceMps * (fraction + ROUNDING_TOLERANCE);
}
