import fc from 'fast-check';
import { SWEEP_VECTORS } from '../../../test/analysis-vectors';
import type { SettingOrder } from '../model/sweep';
import { convertToUnit } from '../units/conversion';
import { buildCurve, findKnee, type StepSample } from './knee';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };

function buildSteps(meansMps: number[], scatterMps = 0.5): StepSample[] {
  return meansMps.map((meanMps, offset) => ({
    settingValue: offset + 1,
    velocitiesMps: [meanMps - scatterMps, meanMps, meanMps + scatterMps],
  }));
}

// Few distinct values make ties and gains exactly on the threshold frequent.
const stepsArbitrary = fc.array(
  fc.record({
    settingValue: fc.integer({ min: 1, max: 12 }),
    velocitiesMps: fc.array(fc.integer({ min: 270, max: 280 }), { maxLength: 3 }),
  }),
  { minLength: 4, maxLength: 12 },
);
const settingOrderArbitrary = fc.constantFrom('ascending' as const, 'descending' as const);

function findStepsKnee(steps: readonly StepSample[], settingOrder: SettingOrder) {
  return findKnee(buildCurve(steps, settingOrder));
}

describe('findKnee', () => {
  test.each(SWEEP_VECTORS)('matches the vector: $name', ({ steps, settingOrder, expected }) => {
    expect(findStepsKnee(steps, settingOrder)).toMatchObject(expected);
  });

  test('pools steps with an equal setting', () => {
    const steps = [
      ...buildSteps([250, 265, 275, 277, 279]),
      { settingValue: 4, velocitiesMps: [279, 279, 279] },
    ];
    expect(findStepsKnee(steps, 'ascending')).toMatchObject({ stepNumber: 4, meanMps: 278 });
  });

  test.each([
    { meansMps: [250, 265, 275, 278, 279], scatterMps: 0.5, expected: [] },
    { meansMps: [250, 265, 275, 278], scatterMps: 0.5, expected: ['lastStep'] },
    { meansMps: [250, 254, 254, 254], scatterMps: 5, expected: ['withinNoise'] },
    { meansMps: [250, 254, 258, 258], scatterMps: 5, expected: ['lastStep', 'withinNoise'] },
  ])(
    'gives the provisional reasons $expected for $meansMps',
    ({ meansMps, scatterMps, expected }) => {
      expect(findStepsKnee(buildSteps(meansMps, scatterMps), 'ascending')).toMatchObject({
        provisionalReasons: expected,
      });
    },
  );

  test('does not mistake the rounding error of equal means for a rise', () => {
    const steps = [1, 7, 3, 9, 6].map((shotCount, settingValue) => ({
      settingValue,
      velocitiesMps: Array(shotCount).fill(280.1),
    }));
    expect(findStepsKnee(steps, 'ascending')).toEqual({ status: 'notRising' });
  });

  test('gives the same result for any firing order', () => {
    const permutations = stepsArbitrary.chain((steps) =>
      fc.tuple(fc.constant(steps), fc.shuffledSubarray(steps, { minLength: steps.length })),
    );
    fc.assert(
      fc.property(permutations, settingOrderArbitrary, ([steps, shuffledSteps], settingOrder) => {
        expect(findStepsKnee(shuffledSteps, settingOrder)).toEqual(
          findStepsKnee(steps, settingOrder),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('gives the same result in psi as in bar', () => {
    const convertToPsi = <Item extends { settingValue: number }>(item: Item) => ({
      ...item,
      settingValue: convertToUnit(item.settingValue, 'psi'),
    });
    fc.assert(
      fc.property(stepsArbitrary, settingOrderArbitrary, (steps, settingOrder) => {
        const knee = findStepsKnee(steps, settingOrder);
        expect(findStepsKnee(steps.map(convertToPsi), settingOrder)).toEqual(
          knee.status === 'found' ? convertToPsi(knee) : knee,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('finds no knee on a straight line', () => {
    const settings = fc.uniqueArray(fc.integer({ min: -100, max: 100 }), { minLength: 4 });
    const slopes = fc.integer({ min: -100, max: 100 }).map((hundredths) => hundredths / 100);
    fc.assert(
      fc.property(settings, slopes, (settingValues, slope) => {
        const steps = settingValues.map((settingValue) => ({
          settingValue,
          velocitiesMps: [250 + slope * settingValue],
        }));
        expect(findStepsKnee(steps, 'ascending').status).toBe(
          slope > 0 ? 'stillRising' : 'notRising',
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});
