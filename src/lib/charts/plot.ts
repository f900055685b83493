import { extent } from 'd3-array';
import { scaleLinear } from 'd3-scale';

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface Tick {
  /** In the display unit. */
  value: number;
  position: number;
}

/** The drawing area of a chart whose vertical axis is velocity. */
export interface Plot {
  left: number;
  right: number;
  top: number;
  bottom: number;
  xTicks: Tick[];
  yTicks: Tick[];
  getX(value: number): number;
  /** A velocity outside the axis is pinned to the nearest edge. */
  getY(velocityMps: number): number;
  isVelocityVisible(velocityMps: number): boolean;
}

export interface HorizontalAxis {
  domain: [number, number];
  tickValues: number[];
}

interface PlotOptions {
  size: Size;
  horizontalAxis: HorizontalAxis;
  /** The velocities that the vertical axis has to fit. */
  velocitiesMps: readonly number[];
  /** Display value = m/s × factor. Ticks are round in the display unit. */
  velocityFactor: number;
}

const MARGIN = { left: 36, right: 8, top: 10, bottom: 24 };
const AXIS_PADDING_RATIO = 0.1;
/** Stops the noise of a tight string from filling the chart. */
const MIN_SPAN_MPS = 4;
const POINTS_PER_Y_TICK = 44;
const POINTS_PER_SHOT_TICK = 44;
const MIN_SHOT_AXIS_LENGTH = 8;

export function createPlot({
  size,
  horizontalAxis,
  velocitiesMps,
  velocityFactor,
}: PlotOptions): Plot {
  const { left, top } = MARGIN;
  const right = size.width - MARGIN.right;
  const bottom = size.height - MARGIN.bottom;
  const [minMps = 0, maxMps = 0] = extent(velocitiesMps);
  const halfSpanMps = Math.max(maxMps - minMps, MIN_SPAN_MPS) * (0.5 + AXIS_PADDING_RATIO);
  const centerMps = (minMps + maxMps) / 2;
  const xScale = scaleLinear(horizontalAxis.domain, [left, right]);
  const yScale = scaleLinear(
    [(centerMps - halfSpanMps) * velocityFactor, (centerMps + halfSpanMps) * velocityFactor],
    [bottom, top],
  ).clamp(true);
  const yTickValues = yScale
    .ticks(Math.max(4, Math.round((bottom - top) / POINTS_PER_Y_TICK)))
    .filter(Number.isInteger);
  return {
    left,
    right,
    top,
    bottom,
    xTicks: horizontalAxis.tickValues.map((value) => ({
      value,
      position: Math.round(xScale(value)),
    })),
    yTicks: yTickValues.map((value) => ({ value, position: Math.round(yScale(value)) })),
    getX: xScale,
    getY: (velocityMps) => yScale(velocityMps * velocityFactor),
    isVelocityVisible: (velocityMps) => Math.abs(velocityMps - centerMps) <= halfSpanMps,
  };
}

/** An axis of shot numbers: 1, then round numbers as far apart as `width` requires. */
export function createShotAxis(lastIndex: number, width: number): HorizontalAxis {
  const length = Math.max(lastIndex, MIN_SHOT_AXIS_LENGTH);
  const padding = Math.max(0.5, length * 0.02);
  const roundValues = scaleLinear([0, length], [0, 1])
    .ticks(Math.floor(width / POINTS_PER_SHOT_TICK))
    .filter((value) => Number.isInteger(value) && value > 1);
  return { domain: [1 - padding, length + padding], tickValues: [1, ...roundValues] };
}
