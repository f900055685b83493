import { Router } from 'express';
import type { Knex } from 'knex';
import type { ServerConfig } from '../config.js';
import { signInRequestSchema } from '../contract/auth.js';
import { ApiError } from '../contract/errors.js';
import { createJsonBodyParser } from '../http/json-body.js';
import { parseInput } from '../http/parse-input.js';
import { createRateLimiter } from '../http/rate-limiter.js';
import type { VerifyGoogleIdToken } from './google-id-token.js';
import { createSession, deleteExpiredSessions, deleteSession, deleteUser } from './queries.js';

export function createSignInRouter(
  database: Knex,
  verifyGoogleIdToken: VerifyGoogleIdToken,
  config: ServerConfig,
): Router {
  const router = Router();
  const rateLimiter = createRateLimiter(config.SIGN_INS_PER_MINUTE);

  router.post('/auth/google', rateLimiter, createJsonBodyParser(), async (request, response) => {
    const { idToken } = parseInput(signInRequestSchema, request.body);
    const googleSubject = await verifyGoogleIdToken(idToken);
    if (googleSubject === null) {
      throw new ApiError('invalid_id_token', 'idToken is not a valid Google ID token for this app');
    }
    await deleteExpiredSessions(database);
    response.json(await createSession(database, googleSubject, config.SESSION_LIFETIME_DAYS));
  });

  return router;
}

export function createAccountRouter(database: Knex): Router {
  const router = Router();

  router.delete('/auth/session', async (_request, response) => {
    await deleteSession(database, response.locals.sessionToken);
    response.status(204).end();
  });

  router.delete('/account', async (_request, response) => {
    await deleteUser(database, response.locals.userId);
    response.status(204).end();
  });

  return router;
}
