import { buildGun, buildProjectile, buildShotString } from '../../../test/builders';
import { getBallisticsData } from './ballistics-data';
import { createBallisticsFile } from './ballistics-file';

describe('createBallisticsFile', () => {
  test('writes the version 1 format', () => {
    const projectile = buildProjectile({ ballisticCoefficient: { value: 0.03, dragModel: 'GA' } });
    const shotString = buildShotString({ projectile });
    const data = getBallisticsData(shotString, 'whole')!;

    expect(JSON.parse(createBallisticsFile(data, shotString, buildGun()).content)).toEqual({
      format: 'kneepoint-ballistics',
      version: 1,
      gun: 'Test rifle',
      label: null,
      recordedAt: '2027-01-09T12:00:00.000Z',
      scope: 'whole',
      shotCount: 5,
      muzzleVelocityMps: 281,
      standardDeviationMps: expect.closeTo(1.58),
      // √(10 / 11.143) and √(10 / 0.4844), from the chi-square quantiles at 4 degrees of freedom.
      standardDeviationInterval95: {
        lowerMps: expect.closeTo(0.947),
        upperMps: expect.closeTo(4.543),
      },
      extremeSpreadMps: 4,
      extremeSpreadInterval95: { lowerMps: expect.any(Number), upperMps: expect.any(Number) },
      projectile: {
        maker: 'JSB',
        name: 'Exact Jumbo Heavy',
        kind: 'pellet',
        calibreMm: 5.5,
        weightGr: 18.13,
        ballisticCoefficientLbPerIn2: 0.03,
        dragModel: 'GA',
      },
    });
  });
});
