import { z } from 'zod';
import { recordIdSchema, timestampSchema } from './record';

/** Proves that a purged record was deleted. A record's absence alone proves nothing. */
export const tombstoneSchema = z.object({
  id: recordIdSchema,
  recordType: z.enum(['gun', 'sweep', 'shotString']),
  deletedAt: timestampSchema,
});

export type Tombstone = z.infer<typeof tombstoneSchema>;
