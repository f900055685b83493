import { z } from 'zod';
import type { Localization } from '../i18n/localization';
import {
  BALLISTIC_COEFFICIENT_RANGE,
  CALIBRE_RANGE_MM,
  PROJECTILE_WEIGHT_RANGE_GR,
} from '../model/limits';
import { ballisticCoefficientSchema, type Projectile, projectileSchema } from '../model/projectile';
import type { UserProjectileFields } from '../store/user-projectile-thunks';
import {
  createOptionalLabelSchema,
  createOptionalQuantitySchema,
  createRequiredLabelSchema,
  createRequiredQuantitySchema,
  type QuantityFieldOptions,
} from './field-schemas';

export interface ProjectileFormValues {
  name: string;
  maker: string;
  kind: Projectile['kind'];
  calibre: string;
  weight: string;
  ballisticCoefficient: string;
  dragModel: 'G1' | 'GA';
}

export const PROJECTILE_QUANTITY_FIELDS = {
  calibre: { quantity: 'calibre', range: CALIBRE_RANGE_MM },
  weight: { quantity: 'mass', range: PROJECTILE_WEIGHT_RANGE_GR },
  ballisticCoefficient: { quantity: 'ballisticCoefficient', range: BALLISTIC_COEFFICIENT_RANGE },
} satisfies Record<string, QuantityFieldOptions>;

export function getProjectileFormValues(
  { formatters }: Localization,
  initialFields: Partial<UserProjectileFields>,
): ProjectileFormValues {
  const { name, maker, kind, calibreMm, weightGr, ballisticCoefficient } = initialFields;
  return {
    name: name ?? '',
    maker: maker ?? '',
    kind: kind ?? 'pellet',
    calibre: formatters.formatInput('calibre', calibreMm ?? null),
    weight: formatters.formatInput('mass', weightGr ?? null),
    ballisticCoefficient: formatters.formatInput(
      'ballisticCoefficient',
      ballisticCoefficient?.value ?? null,
    ),
    dragModel: ballisticCoefficient?.dragModel ?? 'G1',
  };
}

export function createProjectileFormSchema(
  localization: Localization,
  initialFields: Partial<UserProjectileFields>,
): z.ZodType<UserProjectileFields, ProjectileFormValues> {
  return z
    .object({
      name: createRequiredLabelSchema(localization),
      maker: createOptionalLabelSchema(localization),
      kind: projectileSchema.shape.kind,
      calibre: createRequiredQuantitySchema(localization, {
        ...PROJECTILE_QUANTITY_FIELDS.calibre,
        storedValue: initialFields.calibreMm,
      }),
      weight: createRequiredQuantitySchema(localization, {
        ...PROJECTILE_QUANTITY_FIELDS.weight,
        storedValue: initialFields.weightGr,
      }),
      ballisticCoefficient: createOptionalQuantitySchema(localization, {
        ...PROJECTILE_QUANTITY_FIELDS.ballisticCoefficient,
        storedValue: initialFields.ballisticCoefficient?.value,
      }),
      dragModel: ballisticCoefficientSchema.shape.dragModel,
    })
    .transform(({ name, maker, kind, calibre, weight, ballisticCoefficient, dragModel }) => ({
      name,
      maker,
      kind,
      calibreMm: calibre,
      weightGr: weight,
      ballisticCoefficient:
        ballisticCoefficient === null ? null : { value: ballisticCoefficient, dragModel },
    }));
}
