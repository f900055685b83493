import { z } from 'zod';
import { gunSchema } from '../model/gun';
import { userProjectileSchema } from '../model/projectile';
import { shotStringSchema } from '../model/shot-string';
import { sweepSchema } from '../model/sweep';

/** The server holds no deleted gun, sweep or string, so it omits their `deletedAt`. */
const liveFields = { deletedAt: z.null().default(null) };

export const backupPageSchema = z.object({
  guns: z.array(gunSchema.extend(liveFields)),
  userProjectiles: z.array(userProjectileSchema),
  sweeps: z.array(sweepSchema.extend(liveFields)),
  shotStrings: z.array(shotStringSchema.extend(liveFields)),
  nextCursor: z.string().nullable(),
});
