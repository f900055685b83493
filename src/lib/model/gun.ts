import { z } from 'zod';
import { MAX_NOTES_LENGTH } from './limits';
import { labelSchema, optionalPressureSchema, recordSchema } from './record';

export const gunSchema = recordSchema.extend({
  catalogueModelId: z.string().min(1).max(200).nullable(),
  name: labelSchema,
  calibreMm: z.number().positive(),
  regulatorPressureBar: optionalPressureSchema,
  fillPressureBar: optionalPressureSchema,
  reservoirVolumeCm3: z.number().positive().nullable().default(null),
  energyLimitJoules: z.number().positive().nullable().default(null),
  notes: z.string().max(MAX_NOTES_LENGTH),
});

export type Gun = z.infer<typeof gunSchema>;
