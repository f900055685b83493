import { max } from 'd3-array';
import { type AnalysisScope, analyseShotString } from '../analysis/shot-string-analysis';
import type { Shot, ShotString } from '../model/shot-string';
import { createPlot, createShotAxis, type Plot, type Point, type Size } from './plot';

export const OVERLAY_LABEL_DIAMETER = 18;
/** From a curve's last point to the centre of its label. */
const LABEL_DISTANCE = 13;

export interface OverlayPoint extends Point {
  shot: Shot;
  /** The string's offset among the compared strings. */
  seriesOffset: number;
}

export interface OverlayCurve {
  seriesOffset: number;
  points: OverlayPoint[];
  labelCenter: Point;
}

export interface OverlayGeometry {
  plot: Plot;
  /** A string with no shot in the scope has no curve. */
  curves: OverlayCurve[];
}

interface OverlayOptions {
  scope: AnalysisScope;
  size: Size;
  velocityFactor: number;
}

/** Plots the included shots of several strings on common axes. Shots keep their numbers. */
export function calculateOverlayGeometry(
  shotStrings: readonly ShotString[],
  { scope, size, velocityFactor }: OverlayOptions,
): OverlayGeometry {
  const shotsBySeries = shotStrings.map((shotString) => listPlottedShots(shotString, scope));
  const allShots = shotsBySeries.flat();
  const plotWidth = size.width - LABEL_DISTANCE;
  const plot = createPlot({
    size: { width: plotWidth, height: size.height },
    velocityFactor,
    horizontalAxis: createShotAxis(max(allShots, ({ index }) => index) ?? 0, plotWidth),
    velocitiesMps: allShots.map(({ velocityMps }) => velocityMps),
  });
  const curves: OverlayCurve[] = [];
  shotsBySeries.forEach((shots, seriesOffset) => {
    const points = shots.map((shot) => ({
      shot,
      seriesOffset,
      x: plot.getX(shot.index),
      y: plot.getY(shot.velocityMps),
    }));
    const lastPoint = points.at(-1);
    if (!lastPoint) return;
    curves.push({ seriesOffset, points, labelCenter: findLabelCenter(lastPoint, curves, plot) });
  });
  return { plot, curves };
}

function listPlottedShots(shotString: ShotString, scope: AnalysisScope): Shot[] {
  const includedShots = shotString.shots.filter(({ excluded }) => !excluded);
  if (scope === 'whole') return includedShots;
  const { plateau } = analyseShotString(shotString);
  if (!plateau) return [];
  return includedShots.filter(
    ({ index }) => index >= plateau.firstIndex && index <= plateau.lastIndex,
  );
}

/** Starts beside `lastPoint`, and moves towards the middle of `plot` until it covers no label. */
function findLabelCenter(lastPoint: Point, labelledCurves: OverlayCurve[], plot: Plot): Point {
  const x = lastPoint.x + LABEL_DISTANCE;
  const direction = lastPoint.y < (plot.top + plot.bottom) / 2 ? 1 : -1;
  const hasCollision = (y: number): boolean =>
    labelledCurves.some(
      ({ labelCenter }) =>
        Math.hypot(labelCenter.x - x, labelCenter.y - y) < OVERLAY_LABEL_DIAMETER,
    );
  let { y } = lastPoint;
  while (hasCollision(y)) y += direction;
  return { x, y };
}
