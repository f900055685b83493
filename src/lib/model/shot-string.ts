import { z } from 'zod';
import { MAX_SHOTS_PER_STRING } from './limits';
import { projectileSchema } from './projectile';
import { labelSchema, optionalPressureSchema, recordIdSchema, recordSchema } from './record';

const shotSchema = z.object({
  /** Starts at 1, never changes, and identifies the shot within its string. */
  index: z.number().min(1),
  velocityMps: z.number().min(0),
  source: z.enum(['device', 'manual', 'import']),
  excluded: z.boolean(),
  // Only a device shot has the next three fields. They never leave the phone in a backup.
  deviceId: z.string().optional(),
  sequenceNumber: z.number().optional(),
  timestampMs: z.number().optional(),
});

/** A sweep's steps are the shot strings that refer to it. The string's label names the step. */
const sweepStepSchema = z.object({
  sweepId: recordIdSchema,
  /** A number on the hammer's own scale, or a regulator pressure in bar. */
  settingValue: z.number(),
});

export const shotStringSchema = recordSchema.extend({
  gunId: recordIdSchema,
  /** Copied at creation, so that editing a projectile never changes a past energy. */
  projectile: projectileSchema,
  hammerSetting: labelSchema.nullable(),
  regulatorPressureBar: optionalPressureSchema,
  startPressureBar: optionalPressureSchema,
  endPressureBar: optionalPressureSchema,
  label: labelSchema.nullable(),
  isBest: z.boolean(),
  sweepStep: sweepStepSchema.nullable(),
  /** At most one string in the log is recording. */
  status: z.enum(['recording', 'finished']),
  shots: z.array(shotSchema).max(MAX_SHOTS_PER_STRING),
});

export type Shot = z.infer<typeof shotSchema>;
export type SweepStep = z.infer<typeof sweepStepSchema>;
export type ShotString = z.infer<typeof shotStringSchema>;
