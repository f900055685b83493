import { z } from 'zod';
import { textSchema, timestampSchema } from './fields.js';

const MAX_ID_TOKEN_LENGTH = 4096;

export const signInRequestSchema = z
  .object({ idToken: textSchema.min(1).max(MAX_ID_TOKEN_LENGTH) })
  .meta({ id: 'SignInRequest' });

export const sessionSchema = z
  .object({ sessionToken: z.string(), userId: z.uuid(), expiresAt: timestampSchema })
  .meta({ id: 'Session' });

export type Session = z.infer<typeof sessionSchema>;
