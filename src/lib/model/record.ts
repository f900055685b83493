import { z } from 'zod';
import { MAX_LABEL_LENGTH } from './limits';

const MAX_DATE_MS = 8.64e15;

export const recordIdSchema = z.uuid();
/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.int().min(0).max(MAX_DATE_MS);
export const labelSchema = z.string().min(1).max(MAX_LABEL_LENGTH);
export const optionalPressureSchema = z.number().positive().nullable();

/** The fields of every record in the log. */
export const recordSchema = z.object({
  id: recordIdSchema,
  createdAt: timestampSchema,
  /** Strictly increases with every edit. A merge keeps the copy with the greater value. */
  updatedAt: timestampSchema,
  /** Hides the record. Undo resets it to null. */
  deletedAt: timestampSchema.nullable(),
});

export type LogRecord = z.infer<typeof recordSchema>;
