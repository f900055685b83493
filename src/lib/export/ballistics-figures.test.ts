import { buildShotString } from '../../../test/builders';
import { UNIT_PRESETS, type Units } from '../model/settings';
import { getBallisticsData } from './ballistics-data';
import { listBallisticsFigures } from './ballistics-figures';

function formatFigures(units: Units) {
  return listBallisticsFigures(getBallisticsData(buildShotString(), 'whole')!, units).map(
    ({ value, fractionDigits, symbol }) => value && `${value.toFixed(fractionDigits)} ${symbol}`,
  );
}

describe('listBallisticsFigures', () => {
  test.each([
    ['metric', ['281.0 m/s', '1.58 m/s', '4.0 m/s', '1.175 g', '5.50 mm', null]],
    ['us', ['921.9 fps', '5.19 fps', '13.1 fps', '18.13 gr', '0.220 in', null]],
  ] as const)('converts the figures to %s units', (preset, expectedFigures) => {
    expect(formatFigures(UNIT_PRESETS[preset])).toEqual(expectedFigures);
  });
});
