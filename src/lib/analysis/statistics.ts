import { deviation, mean } from 'd3-array';

export interface Interval {
  lowerMps: number;
  upperMps: number;
}

export interface Statistics {
  shotCount: number;
  /** Null without a shot. */
  meanMps: number | null;
  /** The sample SD (n − 1). Null with fewer than two shots. */
  standardDeviationMps: number | null;
  /** Null with fewer than two shots. */
  extremeSpreadMps: number | null;
}

export function calculateStatistics(velocitiesMps: readonly number[]): Statistics {
  const shotCount = velocitiesMps.length;
  return {
    shotCount,
    meanMps: mean(velocitiesMps) ?? null,
    standardDeviationMps: deviation(velocitiesMps) ?? null,
    extremeSpreadMps:
      shotCount < 2 ? null : Math.max(...velocitiesMps) - Math.min(...velocitiesMps),
  };
}
