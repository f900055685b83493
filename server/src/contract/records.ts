import { z } from 'zod';
import {
  catalogueIdSchema,
  createShotArraySchema,
  labelSchema,
  optionalQuantitySchema,
  recordIdSchema,
  textSchema,
  timestampSchema,
  velocitySchema,
} from './fields.js';

const MAX_NOTES_LENGTH = 2000;
const MIN_SHOTS_PER_STEP = 3;
const MAX_SHOTS_PER_STEP = 20;

const recordFields = {
  id: recordIdSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
};

export const gunSchema = z
  .object({
    ...recordFields,
    catalogueModelId: catalogueIdSchema.nullable(),
    name: labelSchema,
    calibreMm: z.number().positive(),
    regulatorPressureBar: optionalQuantitySchema,
    fillPressureBar: optionalQuantitySchema,
    reservoirVolumeCm3: optionalQuantitySchema,
    energyLimitJoules: optionalQuantitySchema,
    notes: textSchema.max(MAX_NOTES_LENGTH),
  })
  .meta({ id: 'Gun' });

const projectileSchema = z
  .object({
    id: catalogueIdSchema.describe('A catalogue id, or the UUID of a user projectile.'),
    source: z.enum(['catalogue', 'user']),
    maker: labelSchema.nullable(),
    name: labelSchema,
    kind: z.enum(['pellet', 'slug']),
    calibreMm: z.number().positive(),
    weightGr: z.number().positive(),
    ballisticCoefficient: z
      .object({ value: z.number().positive(), dragModel: z.enum(['G1', 'GA']) })
      .nullable(),
  })
  .meta({ id: 'Projectile' });

export const userProjectileSchema = z
  .object({
    ...projectileSchema.shape,
    ...recordFields,
    source: z.literal('user'),
    deletedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'UserProjectile' });

export const sweepSchema = z
  .object({
    ...recordFields,
    gunId: recordIdSchema,
    projectile: projectileSchema,
    parameter: z.enum(['hammer', 'regulator']),
    settingOrder: z.enum(['ascending', 'descending']),
    hammerSetting: labelSchema.nullable(),
    regulatorPressureBar: optionalQuantitySchema,
    shotsPerStep: z.int().min(MIN_SHOTS_PER_STEP).max(MAX_SHOTS_PER_STEP),
    label: labelSchema.nullable(),
  })
  .meta({ id: 'Sweep' });

const shotSchema = z
  .object({
    index: z.int32().min(1),
    velocityMps: velocitySchema,
    source: z.enum(['device', 'manual', 'import']),
    excluded: z.boolean(),
  })
  .meta({ id: 'Shot' });

export const shotStringSchema = z
  .object({
    ...recordFields,
    gunId: recordIdSchema,
    projectile: projectileSchema,
    hammerSetting: labelSchema.nullable(),
    regulatorPressureBar: optionalQuantitySchema,
    startPressureBar: optionalQuantitySchema,
    endPressureBar: optionalQuantitySchema,
    label: labelSchema.nullable(),
    isBest: z.boolean(),
    sweepStep: z.object({ sweepId: recordIdSchema, settingValue: z.number() }).nullable(),
    status: z.enum(['recording', 'finished']),
    shots: createShotArraySchema(shotSchema, 0),
  })
  .meta({ id: 'ShotString' });
