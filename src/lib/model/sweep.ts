import { z } from 'zod';
import { SHOTS_PER_STEP_RANGE } from './limits';
import { projectileSchema } from './projectile';
import { labelSchema, optionalPressureSchema, recordIdSchema, recordSchema } from './record';

/** The steps, the recording status and the knee are derived from the sweep's shot strings. */
export const sweepSchema = recordSchema.extend({
  gunId: recordIdSchema,
  projectile: projectileSchema,
  parameter: z.enum(['hammer', 'regulator']),
  /** `descending` when a lower number means more hammer tension. */
  settingOrder: z.enum(['ascending', 'descending']),
  /** The fixed value during a regulator sweep; null in a hammer sweep. */
  hammerSetting: labelSchema.nullable(),
  /** The fixed value during a hammer sweep; null in a regulator sweep. */
  regulatorPressureBar: optionalPressureSchema,
  shotsPerStep: z.int().min(SHOTS_PER_STEP_RANGE.min).max(SHOTS_PER_STEP_RANGE.max),
  label: labelSchema.nullable(),
});

export type Sweep = z.infer<typeof sweepSchema>;
export type SweepParameter = Sweep['parameter'];
export type SettingOrder = Sweep['settingOrder'];
