import { normal } from 'jstat';
import alea from 'seedrandom/lib/alea';
import { matchApproximately, STRING_VECTORS } from '../../../test/analysis-vectors';
import { calculateExtremeSpreadInterval, calculateStandardDeviationInterval } from './intervals';

const VELOCITIES_MPS = [280, 282, 281, 279, 283];

describe('calculateStandardDeviationInterval', () => {
  test.each(STRING_VECTORS)('matches the vector: $name', ({ includedVelocitiesMps, expected }) => {
    expect(calculateStandardDeviationInterval(includedVelocitiesMps)).toEqual(
      matchApproximately(expected.standardDeviationInterval),
    );
  });
});

describe('calculateExtremeSpreadInterval', () => {
  test('returns null for two shots', () => {
    expect(calculateExtremeSpreadInterval([280, 282], 'seed')).toBeNull();
  });

  test('repeats its result for the same seed', () => {
    expect(calculateExtremeSpreadInterval(VELOCITIES_MPS, 'seed')).toEqual(
      calculateExtremeSpreadInterval(VELOCITIES_MPS, 'seed'),
    );
  });

  test('gives another result for another seed', () => {
    expect(calculateExtremeSpreadInterval(VELOCITIES_MPS, 'first')).not.toEqual(
      calculateExtremeSpreadInterval(VELOCITIES_MPS, 'second'),
    );
  });

  test('has zero width for equal velocities', () => {
    expect(calculateExtremeSpreadInterval([280, 280, 280], 'seed')).toEqual({
      lowerMps: 0,
      upperMps: 0,
    });
  });

  test('covers the expected ES in about 95% of simulated strings', () => {
    // The control-chart constant d₂: the expected range of five standard normal variates.
    const expectedSpreadMps = 2.326;
    const trialCount = 300;
    const drawUniform = alea('coverage');
    const intervals = Array.from({ length: trialCount }, (_, trial) => {
      const velocitiesMps = Array.from({ length: 5 }, () => normal.inv(drawUniform(), 280, 1));
      return calculateExtremeSpreadInterval(velocitiesMps, String(trial))!;
    });
    const coveringCount = intervals.filter(
      ({ lowerMps, upperMps }) => lowerMps <= expectedSpreadMps && expectedSpreadMps <= upperMps,
    ).length;
    expect(Math.abs(coveringCount / trialCount - 0.95)).toBeLessThan(0.03);
  });
});
