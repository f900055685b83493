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
        doNeighboursAgree(velocitiesMps, offset) &&
        exceedsFraction(velocityMps, getReferenceMps(velocitiesMps, offset), MIN_MISREAD_DEVIATION),
    )
    .map((shot) => shot.index);
}

function doNeighboursAgree(velocitiesMps: readonly number[], offset: number): boolean {
  const previousMps = velocitiesMps[offset - 1];
  const nextMps = velocitiesMps[offset + 1];
  if (previousMps === undefined || nextMps === undefined) return false;
  return !exceedsFraction(nextMps, previousMps, MAX_NEIGHBOUR_DIFFERENCE);
}

/** The median of two shots on each side, or of more on one side near an end of the string. */
function getReferenceMps(velocitiesMps: readonly number[], offset: number): number {
  const windowLength = REFERENCE_SHOT_COUNT + 1;
  const centredStart = offset - REFERENCE_SHOT_COUNT / 2;
  const start = Math.max(0, Math.min(centredStart, velocitiesMps.length - windowLength));
  const nearestMps = velocitiesMps.slice(start, start + windowLength);
  nearestMps.splice(offset - start, 1);
  return median(nearestMps) as number;
}

function exceedsFraction(velocityMps: number, referenceMps: number, fraction: number): boolean {
  return Math.abs(velocityMps - referenceMps) > referenceMps * (fraction + ROUNDING_TOLERANCE);
}
