import { buildShots } from '../../../test/builders';
import { findLikelyMisreadIndexes } from './misread';

describe('findLikelyMisreadIndexes', () => {
  test.each([
    { name: 'flags an isolated low shot', velocitiesMps: [280, 281, 240, 279, 280], expected: [3] },
    {
      name: 'flags an isolated high shot',
      velocitiesMps: [280, 281, 300, 279, 280],
      expected: [3],
    },
    { name: 'flags the middle of three shots', velocitiesMps: [280, 240, 281], expected: [2] },
    {
      name: 'flags a shot just over 3% away',
      velocitiesMps: [280, 280, 288.5, 280, 280],
      expected: [3],
    },
    {
      name: 'accepts a shot exactly 3% away',
      velocitiesMps: [280, 280, 288.4, 280, 280],
      expected: [],
    },
    {
      name: 'lets the neighbours differ by exactly 1.5%',
      velocitiesMps: [280, 240, 284.2],
      expected: [2],
    },
    {
      name: 'accepts a shot whose neighbours disagree',
      velocitiesMps: [280, 240, 284.3],
      expected: [],
    },
    { name: 'accepts a drop-off', velocitiesMps: [280, 280, 280, 268, 255, 240], expected: [] },
    {
      name: 'accepts the first and last shots',
      velocitiesMps: [240, 280, 280, 280, 240],
      expected: [],
    },
    {
      name: 'uses four shots near the start',
      velocitiesMps: [280, 270, 280, 270, 270],
      expected: [3],
    },
  ])('$name', ({ velocitiesMps, expected }) => {
    expect(findLikelyMisreadIndexes(buildShots(velocitiesMps))).toEqual(expected);
  });

  test('does not flag a shot that is already excluded', () => {
    expect(findLikelyMisreadIndexes(buildShots([280, 281, 240, 279, 280], [3]))).toEqual([]);
  });

  test('skips an excluded shot when it looks for neighbours', () => {
    expect(findLikelyMisreadIndexes(buildShots([280, 20, 240, 279, 280], [2]))).toEqual([3]);
  });
});
