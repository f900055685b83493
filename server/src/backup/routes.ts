import { Router } from 'express';
import type { Knex } from 'knex';
import {
  backupQuerySchema,
  stringParametersSchema,
  stringUploadSchema,
} from '../contract/backup.js';
import { ApiError } from '../contract/errors.js';
import { createJsonBodyParser } from '../http/json-body.js';
import { parseInput } from '../http/parse-input.js';
import { getBackupPage } from './page-query.js';
import { deleteString, saveStringUpload } from './string-queries.js';

/** Does not need `requireSession`: `saveStringUpload` verifies the session in its own query. */
export function createUploadRouter(database: Knex): Router {
  const router = Router();

  router.put('/strings/:id', createJsonBodyParser(), async (request, response) => {
    const { id } = parseInput(stringParametersSchema, request.params);
    const upload = parseInput(stringUploadSchema, request.body);
    if (id !== upload.shotString.id) {
      const message = `Path id ${id} differs from shotString.id ${upload.shotString.id}`;
      throw new ApiError('id_mismatch', message);
    }
    await saveStringUpload(database, response.locals.sessionToken, upload);
    response.status(204).end();
  });

  return router;
}

export function createBackupRouter(database: Knex): Router {
  const router = Router();

  router.delete('/strings/:id', async (request, response) => {
    const { id } = parseInput(stringParametersSchema, request.params);
    await deleteString(database, response.locals.userId, id);
    response.status(204).end();
  });

  router.get('/backup', async (request, response) => {
    const { cursor } = parseInput(backupQuerySchema, request.query);
    response.json(await getBackupPage(database, response.locals.userId, cursor ?? null));
  });

  return router;
}
