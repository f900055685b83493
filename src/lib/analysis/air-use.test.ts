import { buildProjectile, buildShots, buildShotString } from '../../../test/builders';
import type { ShotString } from '../model/shot-string';
import { convertFromUnit } from '../units/conversion';
import { calculateAirUse, convertToFootPoundsPerCubicInch } from './air-use';
import { calculateVelocityMps } from './energy';

/** Four shots of 20 J for 8 bar. */
function buildMeasuredString(overrides: Partial<ShotString> = {}) {
  return buildShotString({
    projectile: buildProjectile({ weightGr: convertFromUnit(1, 'gram') }),
    shots: buildShots([200, 200, 200, 200]),
    startPressureBar: 200,
    endPressureBar: 192,
    ...overrides,
  });
}

describe('calculateAirUse', () => {
  test('divides the total energy by volume × pressure drop', () => {
    expect(calculateAirUse(buildMeasuredString(), 100)).toEqual({
      pressurePerShotBar: 2,
      efficiencyJoulesPerBarCm3: expect.closeTo(0.1, 9),
    });
  });

  test('counts an excluded shot at the average energy', () => {
    const shots = buildShots([200, 20, 200, 200], [2]);
    expect(calculateAirUse(buildMeasuredString({ shots }), 100)).toEqual(
      calculateAirUse(buildMeasuredString(), 100),
    );
  });

  test('gives only the pressure per shot without a reservoir volume', () => {
    expect(calculateAirUse(buildMeasuredString(), null)).toEqual({
      pressurePerShotBar: 2,
      efficiencyJoulesPerBarCm3: null,
    });
  });

  test('gives no efficiency when every shot is excluded', () => {
    const shots = buildShots([20], [1]);
    expect(
      calculateAirUse(buildMeasuredString({ shots }), 100)?.efficiencyJoulesPerBarCm3,
    ).toBeNull();
  });

  test.each([
    { startPressureBar: null },
    { endPressureBar: null },
    { endPressureBar: 200 },
    { endPressureBar: 210 },
    { shots: [] },
  ])('returns null for %j', (overrides) => {
    expect(calculateAirUse(buildMeasuredString(overrides), 100)).toBeNull();
  });
});

describe('convertToFootPoundsPerCubicInch', () => {
  test('gives 1.16 for forty shots of 30 ft·lb from 250 cm³ and 1000 psi', () => {
    const projectile = buildProjectile();
    const velocityMps = calculateVelocityMps(convertFromUnit(30, 'footPound'), projectile.weightGr);
    const shotString = buildShotString({
      projectile,
      shots: buildShots(Array(40).fill(velocityMps)),
      startPressureBar: convertFromUnit(3000, 'psi'),
      endPressureBar: convertFromUnit(2000, 'psi'),
    });
    const { efficiencyJoulesPerBarCm3 } = calculateAirUse(shotString, 250)!;
    expect(convertToFootPoundsPerCubicInch(efficiencyJoulesPerBarCm3!).toFixed(2)).toBe('1.16');
  });
});
