import { buildShots, buildShotString } from '../../../test/builders';
import { convertToUnit } from '../units/conversion';
import { calculateShotChartGeometry, findEnergyLimitY } from './shot-chart-geometry';

const SIZE = { width: 320, height: 200 };
const FILL_MPS = [280, 281, 279, 280, 281, 280, 270, 262];

function calculateGeometry(velocitiesMps: number[], excludedIndexes: number[] = [], factor = 1) {
  const shotString = buildShotString({ shots: buildShots(velocitiesMps, excludedIndexes) });
  return calculateShotChartGeometry(shotString, SIZE, factor);
}

test('has round ticks in the display unit', () => {
  const { plot } = calculateGeometry(FILL_MPS, [], convertToUnit(1, 'fps'));

  expect(plot.yTicks.map((tick) => tick.value)).toEqual([860, 880, 900, 920]);
});

test('pins an excluded shot that is off the scale to the edge', () => {
  const { plot, points } = calculateGeometry([280, 612, 281], [2]);

  expect(points[1]!.y).toBe(plot.top);
});

test('fits the axis to the included shots alone', () => {
  expect(calculateGeometry([280, 612, 281], [2]).plot.yTicks).toEqual(
    calculateGeometry([280, 281]).plot.yTicks,
  );
});

test('ends the band between the last plateau shot and the next shot', () => {
  const { band, points } = calculateGeometry(FILL_MPS);

  expect(band!.x + band!.width).toBeCloseTo((points[5]!.x + points[6]!.x) / 2);
});

test('puts the drop-off marker on the drop-off shot', () => {
  const { dropOff, points } = calculateGeometry(FILL_MPS);

  expect(dropOff).toEqual({ index: 7, x: points[6]!.x });
});

test('centres a single shot vertically', () => {
  const { plot, points } = calculateGeometry([280]);

  expect(points[0]!.y).toBeCloseTo((plot.top + plot.bottom) / 2);
});

test('omits an energy limit that is off the chart', () => {
  expect(findEnergyLimitY(calculateGeometry(FILL_MPS).plot, 7.5, 18.13)).toBeNull();
});
