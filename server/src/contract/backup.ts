import { z } from 'zod';
import { recordIdSchema } from './fields.js';
import { gunSchema, shotStringSchema, sweepSchema, userProjectileSchema } from './records.js';

export const stringParametersSchema = z.object({ id: recordIdSchema });

export const stringUploadSchema = z
  .object({
    shotString: shotStringSchema,
    gun: gunSchema,
    sweep: z.union([sweepSchema, z.null()]),
    userProjectile: z.union([userProjectileSchema, z.null()]),
  })
  .refine(({ shotString, gun }) => gun.id === shotString.gunId, {
    path: ['gun', 'id'],
    error: 'Must equal shotString.gunId',
  })
  .refine(({ shotString, sweep }) => sweep?.id === shotString.sweepStep?.sweepId, {
    path: ['sweep'],
    error: 'Must be the sweep that shotString.sweepStep refers to',
  })
  .refine(({ gun, sweep }) => sweep === null || sweep.gunId === gun.id, {
    path: ['sweep', 'gunId'],
    error: 'Must equal gun.id',
  })
  .refine(
    ({ shotString, userProjectile }) =>
      userProjectile === null || userProjectile.id === shotString.projectile.id,
    { path: ['userProjectile', 'id'], error: 'Must equal shotString.projectile.id' },
  )
  .meta({ id: 'StringUpload' });

export const backupQuerySchema = z.object({
  cursor: recordIdSchema.optional().describe('The nextCursor of the previous page.'),
});

export const backupPageSchema = z
  .object({
    guns: z.array(gunSchema),
    userProjectiles: z.array(userProjectileSchema),
    sweeps: z.array(sweepSchema),
    shotStrings: z.array(shotStringSchema),
    nextCursor: z.string().nullable().describe('Null on the last page.'),
  })
  .meta({ id: 'BackupPage' });

export type StringUpload = z.infer<typeof stringUploadSchema>;
export type BackupPage = z.infer<typeof backupPageSchema>;
