import { z } from 'zod';
import { recordIdSchema, timestampSchema } from './record';

/** The `updatedAt` of each record in an upload, or 0 where the upload has no such record. */
const revisionSchema = z.object({
  shotString: timestampSchema,
  gun: timestampSchema,
  sweep: timestampSchema,
  userProjectile: timestampSchema,
});

const contributionStateSchema = z.object({
  /** The `updatedAt` of the string when its contribution was last sent, withdrawn or rejected. */
  checkedUpdatedAt: timestampSchema.nullable(),
  /** Identifies the contribution that the server holds. Null if it holds none. */
  fingerprint: z.string().nullable(),
  isRejected: z.boolean(),
  /** True from disabling sharing until the server confirms that it holds no contribution. */
  isCancelled: z.boolean().default(false),
});

/** What the server has answered about one string. `id` is the string's id. */
export const backupRecordSchema = z.object({
  id: recordIdSchema,
  acknowledgedRevision: revisionSchema.nullable(),
  acknowledgedAt: timestampSchema.nullable(),
  rejectedRevision: revisionSchema.nullable(),
  /** `acknowledged` when the server has a tombstone, whichever phone deleted the string. */
  deletionStatus: z.enum(['acknowledged', 'rejected']).nullable(),
  /** Null unless the string was finished on this phone while sharing was enabled. */
  contribution: contributionStateSchema.nullable(),
});

export type Revision = z.infer<typeof revisionSchema>;
export type ContributionState = z.infer<typeof contributionStateSchema>;
export type BackupRecord = z.infer<typeof backupRecordSchema>;
