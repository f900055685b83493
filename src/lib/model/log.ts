import { z } from 'zod';
import { gunSchema } from './gun';
import { userProjectileSchema } from './projectile';
import { shotStringSchema } from './shot-string';
import { sweepSchema } from './sweep';

/** A set of log records, as a log file or a restore delivers it. */
export const logSchema = z.object({
  guns: z.array(gunSchema),
  userProjectiles: z.array(userProjectileSchema),
  sweeps: z.array(sweepSchema),
  shotStrings: z.array(shotStringSchema),
});

export type Log = z.infer<typeof logSchema>;
