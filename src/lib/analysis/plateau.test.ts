import { matchApproximately, STRING_VECTORS } from '../../../test/analysis-vectors';
import { buildShots } from '../../../test/builders';
import { findPlateau } from './plateau';

describe('findPlateau', () => {
  test.each(STRING_VECTORS)('matches the vector: $name', ({ shots, expected }) => {
    expect(findPlateau(shots)).toEqual(
      expected.plateau && expect.objectContaining(expected.plateau),
    );
  });

  test('gives the median, mean and SD of the plateau alone', () => {
    expect(findPlateau(buildShots([250, 280, 280, 280, 281, 284, 250]))).toMatchObject(
      matchApproximately({
        medianMps: 280,
        meanMps: 281,
        standardDeviationMps: Math.sqrt(3),
      }) as object,
    );
  });

  test('centres the band on the median', () => {
    expect(findPlateau(buildShots([280, 280, 280, 281, 284]))?.band).toEqual(
      matchApproximately({ lowerMps: 275.8, upperMps: 284.2 }),
    );
  });

  test('skips a single low shot when it looks for the drop-off', () => {
    const shots = buildShots([280, 281, 279, 280, 280, 260, 280, 265, 255]);
    expect(findPlateau(shots)?.dropOffIndex).toBe(8);
  });
});
