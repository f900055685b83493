import { parseDecimal } from './parse-decimal';

const FPS_RANGE = { min: 98, max: 1476 };

test.each([
  ['280.5', 280.5],
  ['280,5', 280.5],
  [' 280 ', 280],
  ['280.', 280],
  ['1,050', 1050],
  ['1.050', 1050],
  ['1 050', 1050],
  ['1,050.5', 1050.5],
  ['1.050,5', 1050.5],
  ['280,125', 280.125],
])('reads %j as %d', (text, value) => {
  expect(parseDecimal(text, FPS_RANGE)).toEqual({ status: 'parsed', value });
});

test.each(['abc', '1e3', '2..5', '1,05,0', '28 0', '-', '.', '1,050,5'])('rejects %j', (text) => {
  expect(parseDecimal(text, FPS_RANGE)).toEqual({ status: 'invalid' });
});

test('names both readings when both are in range', () => {
  expect(parseDecimal('1,250', { min: 0, max: 2000 })).toEqual({
    status: 'ambiguous',
    decimalValue: 1.25,
    groupedValue: 1250,
  });
});

test('reads a typographic minus sign', () => {
  expect(parseDecimal('−1,5', { min: -5, max: 5 })).toEqual({ status: 'parsed', value: -1.5 });
});

test.each(['98', '1476'])('accepts the limit %s', (text) => {
  expect(parseDecimal(text, FPS_RANGE).status).toBe('parsed');
});

test('reports a value outside the range', () => {
  expect(parseDecimal('97.9', FPS_RANGE).status).toBe('outOfRange');
});
