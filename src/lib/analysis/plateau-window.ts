import { bisectLeft } from 'd3-array';
import { ROUNDING_TOLERANCE } from './tolerance';

export const MIN_PLATEAU_SHOT_COUNT = 5;
/** The greatest distance of a plateau shot from the plateau's median, as a fraction of it. */
export const PLATEAU_TOLERANCE = 0.015;

const LOWER_FACTOR = 1 - PLATEAU_TOLERANCE - ROUNDING_TOLERANCE;
const UPPER_FACTOR = 1 + PLATEAU_TOLERANCE + ROUNDING_TOLERANCE;

/** Offsets into a velocity array; `end` is exclusive. */
export interface Window {
  start: number;
  end: number;
}

export function findPlateauWindow(velocitiesMps: readonly number[]): Window | null {
  let longest: Window | null = null;
  for (let start = 0; start < velocitiesMps.length; start++) {
    const sorted: number[] = [];
    for (const velocityMps of velocitiesMps.slice(start)) {
      sorted.splice(bisectLeft(sorted, velocityMps), 0, velocityMps);
      const count = sorted.length;
      const [min = 0] = sorted;
      const max = sorted[count - 1] ?? 0;
      if (max * LOWER_FACTOR > min * UPPER_FACTOR) break;
      const median = ((sorted[(count - 1) >> 1] ?? 0) + (sorted[count >> 1] ?? 0)) / 2;
      const minCount: number = longest ? longest.end - longest.start + 1 : MIN_PLATEAU_SHOT_COUNT;
      if (count >= minCount && min >= median * LOWER_FACTOR && max <= median * UPPER_FACTOR) {
        longest = { start, end: start + count };
      }
    }
  }
  return longest;
}
