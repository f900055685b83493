import { least } from 'd3-array';
import type { Point } from './plot';

function formatPoint({ x, y }: Point): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

export function createLinePath(points: readonly Point[]): string {
  return points.map((point, index) => (index === 0 ? 'M' : 'L') + formatPoint(point)).join('');
}

/**
 * Zero-length segments, which a round line cap turns into dots. One path draws far faster than
 * one element per shot.
 */
export function createDotsPath(points: readonly Point[]): string {
  return points.map((point) => `M${formatPoint(point)}h0.01`).join('');
}

export function findNearestPoint<Candidate extends Point>(
  points: readonly Candidate[],
  target: Point,
  maxDistance: number,
): Candidate | undefined {
  const getDistance = (point: Point): number => Math.hypot(point.x - target.x, point.y - target.y);
  const nearestPoint = least(points, getDistance);
  return nearestPoint && getDistance(nearestPoint) <= maxDistance ? nearestPoint : undefined;
}
