import { buildGun } from '../../../test/builders';
import { findCatalogueModel } from '../catalogue/catalogue';
import { UNIT_PRESETS } from '../model/settings';
import { createFormatters } from '../units/formatters';
import { applyCatalogueModel, createGunDraft, getGunFormValues } from './gun-form';

const formatters = createFormatters('de', UNIT_PRESETS.metric);

describe('createGunDraft', () => {
  test('leaves the calibre open for a model that is made in several', () => {
    expect(createGunDraft({ catalogueModelId: 'fx-impact-m3' })).toMatchObject({
      catalogueModelId: 'fx-impact-m3',
      name: 'FX Impact M3',
      calibreMm: null,
    });
  });

  test('takes a typed name without a model', () => {
    expect(createGunDraft({ name: 'Workshop special' })).toMatchObject({
      catalogueModelId: null,
      name: 'Workshop special',
    });
  });
});

describe('applyCatalogueModel', () => {
  function getCalibreText(calibreMm: number, modelId: string) {
    const values = getGunFormValues(formatters, buildGun({ calibreMm }));
    return applyCatalogueModel(formatters, values, findCatalogueModel(modelId)!).calibreMm;
  }

  test('keeps a calibre in which the model is made', () => {
    expect(getCalibreText(5.5, 'air-arms-s510-xs')).toBe('5,5');
  });

  test('clears a calibre in which the model is not made', () => {
    expect(getCalibreText(9, 'air-arms-s510-xs')).toBe('');
  });

  test('selects the only calibre of a model', () => {
    expect(getCalibreText(9, 'air-arms-ftp-900')).toBe('4,5');
  });
});
