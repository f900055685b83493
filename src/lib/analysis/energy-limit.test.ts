import { buildProjectile, buildShots, buildShotString } from '../../../test/builders';
import { convertFromUnit } from '../units/conversion';
import { calculateEnergyJoules } from './energy';
import { findEnergyLimitExceedance } from './energy-limit';

const WEIGHT_GR = 8.44;
const LIMIT_JOULES = convertFromUnit(12, 'footPound');

function buildStringInFps(velocitiesFps: number[], excludedIndexes: number[] = []) {
  return buildShotString({
    projectile: buildProjectile({ weightGr: WEIGHT_GR }),
    shots: buildShots(
      velocitiesFps.map((velocityFps) => convertFromUnit(velocityFps, 'fps')),
      excludedIndexes,
    ),
  });
}

describe('findEnergyLimitExceedance', () => {
  test('reports the shots above the limit and the highest energy', () => {
    expect(findEnergyLimitExceedance(buildStringInFps([799, 805, 801]), LIMIT_JOULES)).toEqual({
      shotIndexes: [2, 3],
      maxEnergyJoules: calculateEnergyJoules(convertFromUnit(805, 'fps'), WEIGHT_GR),
    });
  });

  test('reports a shot whose energy would round to the limit', () => {
    const exceedance = findEnergyLimitExceedance(buildStringInFps([800.3]), LIMIT_JOULES);
    expect(exceedance?.shotIndexes).toEqual([1]);
  });

  test('accepts a shot exactly at the limit', () => {
    const limitJoules = calculateEnergyJoules(convertFromUnit(800, 'fps'), WEIGHT_GR);
    expect(findEnergyLimitExceedance(buildStringInFps([800]), limitJoules)).toBeNull();
  });

  test('ignores an excluded shot', () => {
    expect(findEnergyLimitExceedance(buildStringInFps([799, 900], [2]), LIMIT_JOULES)).toBeNull();
  });

  test('returns null for a gun without a limit', () => {
    expect(findEnergyLimitExceedance(buildStringInFps([900]), null)).toBeNull();
  });
});
