import { UNIT_PRESETS } from '../model/settings';
import { createFormatters } from './formatters';

const metric = createFormatters('en', UNIT_PRESETS.metric);
const us = createFormatters('en', UNIT_PRESETS.us);

test.each([
  ['velocity', 280, '280.0 m/s', '918.6 fps'],
  ['standardDeviation', 1.5811, '1.58 m/s', '5.19 fps'],
  ['pressure', 125, '125 bar', '1813 psi'],
  ['mass', 18.13, '1.175 g', '18.13 gr'],
  ['energy', 46.05, '46.1 J', '34.0 ft·lb'],
] as const)('formats %s in both unit systems', (quantity, storedValue, metricText, usText) => {
  expect(
    [metric, us].map((formatters) => formatters.formatQuantity(quantity, storedValue)),
  ).toEqual([metricText, usText].map((text) => text.replace(' ', '\u00A0')));
});

test('changes one unit without changing the others', () => {
  const { quantities } = createFormatters('en', { ...UNIT_PRESETS.metric, pressure: 'psi' });

  expect([quantities.pressure.symbol, quantities.velocity.symbol]).toEqual(['psi', 'm/s']);
});

test("uses the language's decimal mark", () => {
  expect(createFormatters('fi', UNIT_PRESETS.us).formatValue('velocity', 320)).toBe('1049,9');
});

test('shows a dash without a unit for a missing value', () => {
  expect(metric.formatQuantity('velocity', null)).toBe('—');
});

test.each([
  [1.74, '+1.7'],
  [-12, '−12.0'],
  [0.04, '0.0'],
  [-0.04, '0.0'],
])('formats the difference %d as %s', (differenceMps, text) => {
  expect(metric.formatDifference('velocity', differenceMps)).toBe(text);
});

test('names a head size by its nominal inch calibre', () => {
  expect(metric.formatCalibre(5.52)).toBe('5.52\u00A0mm\u00A0(.22)');
});
