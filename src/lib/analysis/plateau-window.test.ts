import fc from 'fast-check';
import { findPlateauExhaustively } from '../../../test/exhaustive-plateau';
import { findPlateauWindow } from './plateau-window';

const createTenthsArbitrary = (min: number, max: number) =>
  fc.integer({ min: min * 10, max: max * 10 }).map((tenths) => tenths / 10);

const VELOCITY_ARBITRARIES = {
  'scatter as wide as the band': createTenthsArbitrary(275, 285),
  'repeated values on the limits of the band': fc.constantFrom(275.8, 276, 280, 283, 284.2),
  'two clusters': fc.oneof(createTenthsArbitrary(276, 277), createTenthsArbitrary(283, 284)),
  'zeros and outliers': fc.oneof(
    { arbitrary: createTenthsArbitrary(277, 283), weight: 12 },
    { arbitrary: fc.constantFrom(0, 120, 450), weight: 1 },
  ),
};

describe('findPlateauWindow', () => {
  test.each(Object.entries(VELOCITY_ARBITRARIES))(
    'equals an exhaustive search for %s',
    (_, velocity) => {
      fc.assert(
        fc.property(fc.array(velocity, { maxLength: 40, size: 'max' }), (velocitiesMps) => {
          expect(findPlateauWindow(velocitiesMps)).toEqual(findPlateauExhaustively(velocitiesMps));
        }),
        { seed: 1, numRuns: 300 },
      );
    },
  );

  test('equals an exhaustive search for a random walk', () => {
    const changes = fc.array(createTenthsArbitrary(-3, 2), { maxLength: 50, size: 'max' });
    fc.assert(
      fc.property(changes, (changesMps) => {
        let velocityMps = 280;
        const velocitiesMps = changesMps.map((changeMps) => (velocityMps += changeMps));
        expect(findPlateauWindow(velocitiesMps)).toEqual(findPlateauExhaustively(velocitiesMps));
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
