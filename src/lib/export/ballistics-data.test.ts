import { buildShots, buildShotString } from '../../../test/builders';
import { getBallisticsData } from './ballistics-data';

describe('getBallisticsData', () => {
  test('ignores excluded shots', () => {
    const shotString = buildShotString({ shots: buildShots([280, 282, 281, 279, 283], [5]) });
    expect(getBallisticsData(shotString, 'whole')).toMatchObject({
      shotCount: 4,
      muzzleVelocityMps: 280.5,
    });
  });

  test('ignores the shots after the drop-off in the plateau scope', () => {
    const shotString = buildShotString({ shots: buildShots([280, 282, 281, 279, 283, 260, 250]) });
    expect(getBallisticsData(shotString, 'plateau')).toMatchObject({
      shotCount: 5,
      muzzleVelocityMps: 281,
    });
  });

  test('returns null for the plateau of a string without one', () => {
    expect(getBallisticsData(buildShotString({ shots: buildShots([280]) }), 'plateau')).toBeNull();
  });
});
