import { buildGun, buildSweep, buildSweepSteps } from '../../../test/builders';
import { buildCurve } from '../analysis/knee';
import { analyseSweep } from '../analysis/sweep-analysis';
import type { SettingOrder } from '../model/sweep';
import { calculateSweepChartGeometry, calculateSweepSparklinePoints } from './sweep-chart-geometry';

function calculateGeometry(meansMps: number[], settingOrder: SettingOrder = 'ascending') {
  const sweep = buildSweep({ settingOrder });
  const analysis = analyseSweep(sweep, buildSweepSteps(sweep, meansMps), buildGun());
  const factors = { velocityFactor: 1, settingFactor: 1 };
  return calculateSweepChartGeometry(analysis, { width: 320, height: 200 }, factors);
}

test('puts the lowest number on the right when it means the most tension', () => {
  const { plot } = calculateGeometry([279, 265, 250], 'descending');

  expect(plot.getX(1)).toBeGreaterThan(plot.getX(3));
});

test('has no tick between whole-number settings', () => {
  const { plot } = calculateGeometry([250, 265]);

  expect(plot.xTicks.map(({ value }) => value)).toEqual([1, 2]);
});

test('centres a single step', () => {
  const { plot, points } = calculateGeometry([250]);

  expect(points[0]?.x).toBeCloseTo((plot.left + plot.right) / 2);
});

test('has neither marker nor band without a knee', () => {
  expect(calculateGeometry([250, 262, 274, 286])).toMatchObject({
    kneePoint: undefined,
    band: null,
  });
});

test('fits a band that lies below every step', () => {
  const { plot, band } = calculateGeometry([274, 278, 279.5, 280]);

  expect(band?.bottom).toBeLessThan(plot.bottom);
});

test('spaces the points of a sparkline by setting', () => {
  const steps = [0, 1, 4].map((settingValue) => ({ settingValue, velocitiesMps: [250] }));

  const points = calculateSweepSparklinePoints(buildCurve(steps, 'ascending'), {
    width: 108,
    height: 40,
  });

  expect(points.map(({ x }) => x)).toEqual([4, 29, 104]);
});
