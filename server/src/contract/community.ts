import { z } from 'zod';
import {
  catalogueIdSchema,
  createShotArraySchema,
  recordIdSchema,
  velocitySchema,
} from './fields.js';

const MIN_CONTRIBUTED_SHOTS = 5;

export const contributionSchema = z
  .object({
    stringId: recordIdSchema,
    projectileId: catalogueIdSchema,
    velocitiesMps: createShotArraySchema(velocitySchema, MIN_CONTRIBUTED_SHOTS),
  })
  .meta({ id: 'Contribution' });

export const contributionParametersSchema = z.object({ stringId: recordIdSchema });
export const projectileParametersSchema = z.object({ id: catalogueIdSchema });

export const communityFigureSchema = z
  .object({
    meanStandardDeviationMps: z
      .number()
      .nullable()
      .describe("The mean of each contributor's mean SD. Null without contributions."),
    stringCount: z.int().min(0),
    contributorCount: z.int().min(0),
  })
  .meta({ id: 'CommunityFigure' });

export type Contribution = z.infer<typeof contributionSchema>;
export type CommunityFigure = z.infer<typeof communityFigureSchema>;
