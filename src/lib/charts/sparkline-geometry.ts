import { extent } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import type { Point, Size } from './plot';

const INSET = 4;
/** A common minimum scale, so that a tight string looks flatter than a loose one. */
const MIN_SPAN_MPS = 8;

/** Spreads the velocities evenly across `size`. */
export function calculateSparklinePoints(velocitiesMps: readonly number[], size: Size): Point[] {
  const [minMps = 0, maxMps = 0] = extent(velocitiesMps);
  const paddingMps = Math.max(0, MIN_SPAN_MPS - (maxMps - minMps)) / 2;
  const xScale = scaleLinear([0, velocitiesMps.length - 1], [INSET, size.width - INSET]);
  const yScale = scaleLinear(
    [minMps - paddingMps, maxMps + paddingMps],
    [size.height - INSET, INSET],
  );
  return velocitiesMps.map((velocityMps, index) => ({ x: xScale(index), y: yScale(velocityMps) }));
}
