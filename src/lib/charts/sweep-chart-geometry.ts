import { scaleLinear } from 'd3-scale';
import type { CurvePoint } from '../analysis/knee';
import type { SweepAnalysis } from '../analysis/sweep-analysis';
import { createPlot, type HorizontalAxis, type Plot, type Point, type Size } from './plot';
import { calculateSparklinePoints } from './sparkline-geometry';

export interface StepPoint extends Point {
  step: CurvePoint;
}

export interface SweepChartGeometry {
  plot: Plot;
  points: StepPoint[];
  dotDiameter: number;
  errorBarsPath: string;
  kneePoint: StepPoint | undefined;
  band: { top: number; bottom: number } | null;
}

/** Display value = stored value × factor. */
interface DisplayFactors {
  velocityFactor: number;
  settingFactor: number;
}

const AXIS_PADDING_RATIO = 0.07;
const POINTS_PER_SETTING_TICK = 48;
const CAP_WIDTH_PER_DOT_DIAMETER = 1.5;
const DOT_DIAMETER_RANGE = { min: 4, max: 8 };

/** Runs from the first setting to the last, so that more hammer is always to the right. */
function createSettingAxis(settings: readonly number[], width: number): HorizontalAxis {
  const firstSetting = settings[0] ?? 0;
  const lastSetting = settings.at(-1) ?? firstSetting;
  if (firstSetting === lastSetting) {
    const tickValue = Number(firstSetting.toPrecision(4));
    return { domain: [firstSetting - 1, firstSetting + 1], tickValues: [tickValue] };
  }
  const padding = (lastSetting - firstSetting) * AXIS_PADDING_RATIO;
  const domain: [number, number] = [firstSetting - padding, lastSetting + padding];
  const tickCount = Math.min(settings.length, Math.floor(width / POINTS_PER_SETTING_TICK) - 1);
  const tickValues = scaleLinear(domain, [0, 1]).ticks(tickCount);
  // An adjuster that was only set to whole numbers has no position between them.
  const isWholeScale = settings.every(Number.isInteger);
  return { domain, tickValues: isWholeScale ? tickValues.filter(Number.isInteger) : tickValues };
}

function getErrorBarEndsMps({ meanMps, standardDeviationMps }: CurvePoint): [number, number] {
  return [meanMps - (standardDeviationMps ?? 0), meanMps + (standardDeviationMps ?? 0)];
}

function createErrorBarPath({ x, step }: StepPoint, plot: Plot, capWidth: number): string {
  if (step.standardDeviationMps === null) return '';
  const [bottom, top] = getErrorBarEndsMps(step).map(plot.getY);
  const capX = x - capWidth / 2;
  return `M${x} ${top}V${bottom}M${capX} ${top}h${capWidth}M${capX} ${bottom}h${capWidth}`;
}

export function calculateSweepChartGeometry(
  { curve, knee, band }: SweepAnalysis,
  size: Size,
  { velocityFactor, settingFactor }: DisplayFactors,
): SweepChartGeometry {
  const settings = curve.map(({ settingValue }) => settingValue * settingFactor);
  const plot = createPlot({
    size,
    velocityFactor,
    horizontalAxis: createSettingAxis(settings, size.width),
    velocitiesMps: [...curve.flatMap(getErrorBarEndsMps), ...(band ? [band.lowerMps] : [])],
  });
  const points = curve.map((step) => ({
    step,
    x: plot.getX(step.settingValue * settingFactor),
    y: plot.getY(step.meanMps),
  }));
  const stepSpacing = (plot.right - plot.left) / curve.length;
  const dotDiameter = Math.min(
    Math.max(stepSpacing / 2, DOT_DIAMETER_RANGE.min),
    DOT_DIAMETER_RANGE.max,
  );
  return {
    plot,
    points,
    dotDiameter,
    errorBarsPath: points
      .map((point) => createErrorBarPath(point, plot, dotDiameter * CAP_WIDTH_PER_DOT_DIAMETER))
      .join(''),
    kneePoint: knee.status === 'found' ? points[knee.stepNumber - 1] : undefined,
    band: band && { top: plot.getY(band.upperMps), bottom: plot.getY(band.lowerMps) },
  };
}

/** Spaces the points by setting, because even spacing would bend a curve with uneven steps. */
export function calculateSweepSparklinePoints(curve: readonly CurvePoint[], size: Size): Point[] {
  const points = calculateSparklinePoints(
    curve.map(({ meanMps }) => meanMps),
    size,
  );
  const xScale = scaleLinear(
    [curve[0]?.settingValue ?? 0, curve.at(-1)?.settingValue ?? 0],
    [points[0]?.x ?? 0, points.at(-1)?.x ?? 0],
  );
  return points.map(({ y }, index) => ({ x: xScale(curve[index]?.settingValue ?? 0), y }));
}
