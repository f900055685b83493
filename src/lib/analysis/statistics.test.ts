import { matchApproximately, STRING_VECTORS } from '../../../test/analysis-vectors';
import { calculateStatistics } from './statistics';

describe('calculateStatistics', () => {
  test.each(STRING_VECTORS)('matches the vector: $name', ({ includedVelocitiesMps, expected }) => {
    expect(calculateStatistics(includedVelocitiesMps)).toEqual(
      matchApproximately(expected.statistics),
    );
  });

  test('gives an SD of exactly 0 for equal velocities', () => {
    expect(calculateStatistics(Array(7).fill(280.1)).standardDeviationMps).toBe(0);
  });
});
