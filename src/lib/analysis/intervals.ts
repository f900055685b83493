import { mean, quantile } from 'd3-array';
import { chisquare, normal } from 'jstat';
import alea from 'seedrandom/lib/alea';
import { calculateStatistics, type Interval } from './statistics';

const MIN_INTERVAL_SHOT_COUNT = 3;
const LOWER_PROBABILITY = 0.025;
const UPPER_PROBABILITY = 0.975;
const BOOTSTRAP_SAMPLE_COUNT = 1000;
/** Half of the generator's resolution. It replaces a variate of 0, whose normal quantile is −∞. */
const MIN_UNIFORM = 2 ** -33;

/** The chi-square 95% interval of the sample SD. It assumes normal scatter. */
export function calculateStandardDeviationInterval(
  velocitiesMps: readonly number[],
): Interval | null {
  const { shotCount, standardDeviationMps } = calculateStatistics(velocitiesMps);
  if (standardDeviationMps === null || shotCount < MIN_INTERVAL_SHOT_COUNT) return null;
  const degreesOfFreedom = shotCount - 1;
  const sumOfSquares = degreesOfFreedom * standardDeviationMps ** 2;
  return {
    lowerMps: Math.sqrt(sumOfSquares / chisquare.inv(UPPER_PROBABILITY, degreesOfFreedom)),
    upperMps: Math.sqrt(sumOfSquares / chisquare.inv(LOWER_PROBABILITY, degreesOfFreedom)),
  };
}

/**
 * The 95% interval of the expected ES of a string this long, by a parametric bootstrap. Resampling
 * the observed shots could never exceed the observed ES, so the samples are normal variates.
 * Equal seeds give equal results. The cost is 1,000 × n variates: keep it off the per-shot path.
 */
export function calculateExtremeSpreadInterval(
  velocitiesMps: readonly number[],
  seed: string,
): Interval | null {
  const { shotCount, extremeSpreadMps } = calculateStatistics(velocitiesMps);
  if (extremeSpreadMps === null || shotCount < MIN_INTERVAL_SHOT_COUNT) return null;
  const drawUniform = alea(seed);
  const ranges = Array.from({ length: BOOTSTRAP_SAMPLE_COUNT }, () =>
    drawNormalRange(shotCount, drawUniform),
  );
  const scaledSpreadMps = extremeSpreadMps * (mean(ranges) as number);
  return {
    lowerMps: scaledSpreadMps / (quantile(ranges, UPPER_PROBABILITY) as number),
    upperMps: scaledSpreadMps / (quantile(ranges, LOWER_PROBABILITY) as number),
  };
}

/**
 * Draws the range of a standard normal sample by inverse transform sampling. The transform keeps
 * the order of the uniform variates, so only their two extremes need it.
 */
function drawNormalRange(sampleSize: number, drawUniform: () => number): number {
  let min = 1;
  let max = 0;
  for (let count = 0; count < sampleSize; count++) {
    const uniform = drawUniform();
    if (uniform < min) min = uniform;
    if (uniform > max) max = uniform;
  }
  return normal.inv(max, 0, 1) - normal.inv(Math.max(min, MIN_UNIFORM), 0, 1);
}
