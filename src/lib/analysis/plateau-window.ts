import { createVelocityNodes, SortedRun, type VelocityNode } from './sorted-run';
import { ROUNDING_TOLERANCE } from './tolerance';

const MIN_PLATEAU_SHOT_COUNT = 5;
/** The greatest distance of a plateau shot from the plateau's median, as a fraction of it. */
export const PLATEAU_TOLERANCE = 0.015;

const INCLUSIVE_TOLERANCE = PLATEAU_TOLERANCE + ROUNDING_TOLERANCE;
/** Above this ratio of maximum to minimum, no median is close enough to both. */
const MAX_SPREAD_RATIO = (1 + INCLUSIVE_TOLERANCE) / (1 - INCLUSIVE_TOLERANCE);

/** Offsets into a velocity array; `end` is exclusive. */
export interface PlateauWindow {
  start: number;
  end: number;
}

/**
 * Gives the same result as testing every window, in O(n²) time at worst.
 *
 * The median moves as a run grows, so a window can qualify although its prefix does not, and a
 * greedy scan is wrong. The spread, however, only grows. For each start, the run therefore extends
 * as far as the spread allows, and then shrinks until it qualifies or is too short to win.
 */
export function findPlateauWindow(velocitiesMps: readonly number[]): PlateauWindow | null {
  const nodes = createVelocityNodes(velocitiesMps);
  const run = new SortedRun();
  let longest: PlateauWindow | null = null;
  let minLength = MIN_PLATEAU_SHOT_COUNT;
  let runEnd = 0;

  for (let start = 0; start + minLength <= nodes.length; start++) {
    for (let next = nodes[runEnd]; next; next = nodes[++runEnd]) {
      if (run.calculateSpreadRatio(next.velocityMps) > MAX_SPREAD_RATIO) break;
      run.insert(next);
    }

    let end = runEnd;
    while (end - start >= minLength && !run.isWithinTolerance(INCLUSIVE_TOLERANCE)) {
      run.remove(nodes[--end] as VelocityNode);
    }
    if (end - start >= minLength) {
      longest = { start, end };
      minLength = end - start + 1;
    }

    while (end < runEnd) run.restore(nodes[end++] as VelocityNode);
    run.remove(nodes[start] as VelocityNode);
  }
  return longest;
}
