import { buildProjectile, buildShots, buildShotString } from '../../../test/builders';
import { calculateEnergyJoules } from './energy';
import {
  analyseShotString,
  getShotStringStatistics,
  getShotStringVelocities,
} from './shot-string-analysis';

describe('analyseShotString', () => {
  test('leaves an excluded shot out of the velocities and the statistics', () => {
    const shots = buildShots([280, 282, 281, 279, 283], [5]);
    expect(analyseShotString(buildShotString({ shots }))).toMatchObject({
      velocitiesMps: [280, 282, 281, 279],
      statistics: { shotCount: 4, meanMps: 280.5 },
    });
  });

  test('has no energy without an included shot', () => {
    expect(analyseShotString(buildShotString({ shots: [] })).meanEnergyJoules).toBeNull();
  });

  test('returns the same object after a rename', () => {
    const shotString = buildShotString();
    expect(analyseShotString({ ...shotString, label: 'Renamed' })).toBe(
      analyseShotString(shotString),
    );
  });

  test('recalculates the energy after the projectile is corrected', () => {
    const shotString = buildShotString();
    analyseShotString(shotString);
    const corrected = { ...shotString, projectile: buildProjectile({ weightGr: 25 }) };
    expect(analyseShotString(corrected).meanEnergyJoules).toBe(calculateEnergyJoules(281, 25));
  });
});

describe('getShotStringVelocities', () => {
  test('gives the included shots of the plateau for the plateau scope', () => {
    const shots = buildShots([250, 280, 281, 120, 279, 280, 282, 260], [4]);
    expect(getShotStringVelocities(buildShotString({ shots }), 'plateau')).toEqual([
      280, 281, 279, 280, 282,
    ]);
  });

  test('is empty for the plateau scope of a string without a plateau', () => {
    const shots = buildShots([280, 270, 260, 250, 240]);
    expect(getShotStringVelocities(buildShotString({ shots }), 'plateau')).toEqual([]);
  });
});

describe('getShotStringStatistics', () => {
  test('shares its result with the full analysis', () => {
    const shotString = buildShotString();
    expect(getShotStringStatistics(shotString)).toBe(analyseShotString(shotString).statistics);
  });
});
