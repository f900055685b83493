import { buildShotString } from '../../../test/builders';
import { createTestLocalization } from '../../../test/create-test-localization';
import { getShotStringDate, joinDetails } from './descriptions';

const localization = createTestLocalization();

describe('joinDetails', () => {
  test('allows a line break between short parts only after the separator', () => {
    expect(joinDetails(['Hammer 3.75', null, '36 shots']).split(' ')).toEqual([
      'Hammer\u00A03.75\u00A0·',
      '36\u00A0shots',
    ]);
  });

  test('allows line breaks inside a long part', () => {
    expect(joinDetails(['JSB Exact Jumbo Heavy'])).toBe('JSB Exact Jumbo Heavy');
  });
});

describe('getShotStringDate', () => {
  const untitled = buildShotString({
    label: null,
    hammerSetting: null,
    regulatorPressureBar: null,
  });

  test('is null when the title already shows the date', () => {
    expect(getShotStringDate(localization, untitled)).toBeNull();
  });

  test('is the date when the string has a label', () => {
    expect(getShotStringDate(localization, { ...untitled, label: 'Match' })).toBe(
      localization.formatters.formatDate(untitled.createdAt),
    );
  });
});
