import { applyKeypadKey } from './keypad-input';

test.each([
  ['appends digits and one decimal mark', ['2', '8', '0', '.', '5'], '280.5'],
  ['ignores a second decimal mark', ['2', '.', '.', '5'], '2.5'],
  ['ignores a leading decimal mark', ['.', '5'], '5'],
  ['ignores a fifth integer digit', ['1', '0', '5', '0', '1'], '1050'],
  ['removes the last character on backspace', ['2', '8', 'backspace'], '2'],
])('%s', (_name, keys, expectedText) => {
  expect(keys.reduce(applyKeypadKey, '')).toBe(expectedText);
});
