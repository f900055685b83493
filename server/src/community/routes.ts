import { Router } from 'express';
import type { Knex } from 'knex';
import {
  contributionParametersSchema,
  contributionSchema,
  projectileParametersSchema,
} from '../contract/community.js';
import { createJsonBodyParser } from '../http/json-body.js';
import { parseInput } from '../http/parse-input.js';
import { deleteContribution, getCommunityFigure, saveContribution } from './queries.js';

export function createCommunityRouter(database: Knex): Router {
  const router = Router();

  router.post('/community/contributions', createJsonBodyParser(), async (request, response) => {
    const contribution = parseInput(contributionSchema, request.body);
    await saveContribution(database, response.locals.userId, contribution);
    response.status(204).end();
  });

  router.delete('/community/contributions/:stringId', async (request, response) => {
    const { stringId } = parseInput(contributionParametersSchema, request.params);
    await deleteContribution(database, response.locals.userId, stringId);
    response.status(204).end();
  });

  router.get('/community/projectiles/:id', async (request, response) => {
    const { id } = parseInput(projectileParametersSchema, request.params);
    response.json(await getCommunityFigure(database, id));
  });

  return router;
}
