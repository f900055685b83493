import { buildShotString } from '../../../test/builders';
import { calculateExtremeSpreadInterval } from './intervals';
import { getShotStringIntervals } from './shot-string-intervals';

describe('getShotStringIntervals', () => {
  test('seeds the ES interval with the id of the string', () => {
    const shotString = buildShotString();
    const velocitiesMps = shotString.shots.map((shot) => shot.velocityMps);
    expect(getShotStringIntervals(shotString).extremeSpread).toEqual(
      calculateExtremeSpreadInterval(velocitiesMps, shotString.id),
    );
  });

  test('returns the same object after a rename', () => {
    const shotString = buildShotString();
    expect(getShotStringIntervals({ ...shotString, label: 'Renamed' })).toBe(
      getShotStringIntervals(shotString),
    );
  });
});
