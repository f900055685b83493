import { z } from 'zod';

const MAX_DATE_MS = 8.64e15;
const MAX_LABEL_LENGTH = 60;
const MAX_ID_LENGTH = 200;
const MAX_SHOTS_PER_STRING = 1000;

/** PostgreSQL text cannot represent NUL or an unpaired surrogate. */
export const textSchema = z.string().refine((text) => !text.includes('\0') && text.isWellFormed(), {
  error: 'Text must not contain NUL or an unpaired surrogate',
});

export const labelSchema = textSchema.min(1).max(MAX_LABEL_LENGTH);
export const catalogueIdSchema = textSchema.min(1).max(MAX_ID_LENGTH);
export const recordIdSchema = z.uuid();
export const timestampSchema = z
  .int()
  .min(0)
  .max(MAX_DATE_MS)
  .describe('Milliseconds since the Unix epoch.');
export const optionalQuantitySchema = z.number().positive().nullable();
export const velocitySchema = z.number().min(0);

/**
 * Returns the schema of an array with one item per shot. zod validates every item before it checks
 * the length, so an oversized array is first truncated to one item above the limit.
 */
export function createShotArraySchema<Item>(
  itemSchema: z.ZodType<Item>,
  minLength: number,
): z.ZodType<Item[]> {
  return z.preprocess(
    (value) => (Array.isArray(value) ? value.slice(0, MAX_SHOTS_PER_STRING + 1) : value),
    z.array(itemSchema).min(minLength).max(MAX_SHOTS_PER_STRING),
  );
}
