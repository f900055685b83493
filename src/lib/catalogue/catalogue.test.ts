import { z } from 'zod';
import {
  BALLISTIC_COEFFICIENT_RANGE,
  isInRange,
  MAX_LABEL_LENGTH,
  PROJECTILE_WEIGHT_RANGE_GR,
} from '../model/limits';
import { projectileSchema } from '../model/projectile';
import { NOMINAL_CALIBRES } from '../units/calibre';
import {
  CATALOGUE_MODELS,
  CATALOGUE_PROJECTILES,
  findCatalogueModel,
  findCatalogueProjectile,
} from './catalogue';
import provenance from './provenance.json';

const idSchema = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/);
const calibreSchema = z.literal(NOMINAL_CALIBRES.map(({ calibreMm }) => calibreMm));
const ids = [...CATALOGUE_MODELS, ...CATALOGUE_PROJECTILES].map(({ id }) => id);

describe('catalogue', () => {
  test('holds 156 models and 331 projectiles', () => {
    expect([CATALOGUE_MODELS.length, CATALOGUE_PROJECTILES.length]).toEqual([156, 331]);
  });

  test('gives every row a unique id', () => {
    expect(new Set(ids).size).toBe(ids.length);
  });

  test('holds only valid models', () => {
    const schema = z
      .strictObject({
        id: idSchema,
        maker: z.string().min(1),
        model: z.string().min(1),
        calibresMm: z.array(calibreSchema).min(1),
      })
      .refine(({ maker, model }) => `${maker} ${model}`.length <= MAX_LABEL_LENGTH);
    expect(CATALOGUE_MODELS.filter((row) => !schema.safeParse(row).success)).toEqual([]);
  });

  test('holds only valid projectiles', () => {
    const schema = z
      .strictObject({
        ...projectileSchema.shape,
        id: idSchema,
        source: z.literal('catalogue'),
        calibreMm: calibreSchema,
      })
      .refine(({ weightGr }) => isInRange(weightGr, PROJECTILE_WEIGHT_RANGE_GR))
      .refine(
        ({ ballisticCoefficient }) =>
          !ballisticCoefficient ||
          isInRange(ballisticCoefficient.value, BALLISTIC_COEFFICIENT_RANGE),
      );
    expect(CATALOGUE_PROJECTILES.filter((row) => !schema.safeParse(row).success)).toEqual([]);
  });

  test('records a source for every row', () => {
    expect(provenance.filter((row) => row.source).map(({ id }) => id)).toEqual(ids);
  });

  test('records a source for every ballistic coefficient', () => {
    const sourcedRows = provenance.filter((row) => row.ballisticCoefficientSource);
    const rowsWithValue = CATALOGUE_PROJECTILES.filter((row) => row.ballisticCoefficient);
    expect(sourcedRows.map(({ id }) => id)).toEqual(rowsWithValue.map(({ id }) => id));
  });

  test('finds a model by id', () => {
    expect(findCatalogueModel('agt-uragan')?.model).toBe('Uragan');
  });

  test('finds a projectile by id', () => {
    expect(findCatalogueProjectile('jsb-exact-jumbo-heavy-5p5mm-18p13gr')?.weightGr).toBe(18.13);
  });
});
