import { matchApproximately } from '../../../test/analysis-vectors';
import type { SettingOrder } from '../model/sweep';
import { buildCurve } from './knee';
import { calculateTuningBand } from './tuning-band';

function calculateBand(meansMps: number[], settingOrder: SettingOrder = 'ascending') {
  const steps = meansMps.map((meanMps, offset) => ({
    settingValue: offset + 1,
    velocitiesMps: [meanMps],
  }));
  return calculateTuningBand(buildCurve(steps, settingOrder));
}

describe('calculateTuningBand', () => {
  test('interpolates the settings that reach 95% and 97% of the highest mean', () => {
    expect(calculateBand([260, 280, 300, 298])).toEqual(
      matchApproximately({
        lowerMps: 285,
        upperMps: 291,
        lowerSettingValue: 2.25,
        upperSettingValue: 2.55,
      }),
    );
  });

  test('interpolates towards lower numbers in a descending sweep', () => {
    expect(calculateBand([298, 300, 280, 260], 'descending').lowerSettingValue).toBeCloseTo(2.75);
  });

  test('does not extrapolate below the first step', () => {
    expect(calculateBand([288, 298, 300, 300])).toMatchObject({
      lowerSettingValue: null,
      upperSettingValue: expect.closeTo(1.3),
    });
  });

  test('gives the first setting when its mean is exactly on the limit', () => {
    expect(calculateBand([285, 298, 300, 300]).lowerSettingValue).toBe(1);
  });
});
