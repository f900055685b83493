import { z } from 'zod';
import { labelSchema, recordSchema } from './record';

export const ballisticCoefficientSchema = z.object({
  value: z.number().positive(),
  dragModel: z.enum(['G1', 'GA']),
});

/** A catalogue row, or the copy of a projectile that a shot string or sweep keeps. */
export const projectileSchema = z.object({
  /** A catalogue id, or the UUID of a user projectile. */
  id: z.string().min(1).max(200),
  source: z.enum(['catalogue', 'user']),
  maker: labelSchema.nullable(),
  name: labelSchema,
  kind: z.enum(['pellet', 'slug']),
  calibreMm: z.number().positive(),
  weightGr: z.number().positive(),
  ballisticCoefficient: ballisticCoefficientSchema.nullable(),
});

/** A deleted user projectile is never purged, so that a merge carries its deletion. */
export const userProjectileSchema = projectileSchema.extend({
  ...recordSchema.shape,
  source: z.literal('user'),
});

export type BallisticCoefficient = z.infer<typeof ballisticCoefficientSchema>;
export type Projectile = z.infer<typeof projectileSchema>;
export type UserProjectile = z.infer<typeof userProjectileSchema>;
