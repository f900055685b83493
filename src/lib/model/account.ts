import { z } from 'zod';

export const accountSchema = z.object({
  status: z.enum(['neverSignedIn', 'signedIn', 'signedOut', 'expired']),
  /** The user that the backup records describe. It outlives a session, to detect another user. */
  userId: z.string().nullable(),
  /** Null until the user has chosen. */
  isSharingEnabled: z.boolean().nullable(),
  restoreStatus: z.enum(['idle', 'pending', 'failed']),
});

export type Account = z.infer<typeof accountSchema>;
