import { convertFromUnit, convertToUnit } from '../units/conversion';
import { calculateEnergyJoules, calculateVelocityMps } from './energy';

describe('calculateEnergyJoules', () => {
  test('gives 20 J for one gram at 200 m/s', () => {
    expect(calculateEnergyJoules(200, convertFromUnit(1, 'gram'))).toBeCloseTo(20, 9);
  });

  test.each([
    [799, '11.96'],
    [801, '12.02'],
  ])('converts 8.44 gr at %d fps to %s ft·lb', (velocityFps, expected) => {
    const energyJoules = calculateEnergyJoules(convertFromUnit(velocityFps, 'fps'), 8.44);
    expect(convertToUnit(energyJoules, 'footPound').toFixed(2)).toBe(expected);
  });
});

describe('calculateVelocityMps', () => {
  test('inverts calculateEnergyJoules', () => {
    expect(calculateVelocityMps(calculateEnergyJoules(281.3, 18.13), 18.13)).toBeCloseTo(281.3, 9);
  });
});
