import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Knex } from 'knex';
import type { Logger } from 'pino';
import type { VerifyGoogleIdToken } from './auth/google-id-token.js';
import { requireBearerToken, requireSession } from './auth/middleware.js';
import { createAccountRouter, createSignInRouter } from './auth/routes.js';
import { createBackupRouter, createUploadRouter } from './backup/routes.js';
import { createCommunityRouter } from './community/routes.js';
import type { ServerConfig } from './config.js';
import { ApiError } from './contract/errors.js';
import { handleError } from './http/handle-error.js';
import { createRateLimiter } from './http/rate-limiter.js';
import { createRequestLogger } from './http/request-logger.js';

export interface Dependencies {
  database: Knex;
  verifyGoogleIdToken: VerifyGoogleIdToken;
  logger: Logger;
  config: ServerConfig;
}

export function createApp({
  database,
  verifyGoogleIdToken,
  logger,
  config,
}: Dependencies): Express {
  const app = express();
  app.set('trust proxy', config.TRUSTED_PROXY_COUNT);
  app.disable('etag');

  app.use(createRequestLogger(logger));
  app.use(helmet());
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });
  app.use(createRateLimiter(config.REQUESTS_PER_MINUTE));

  app.get('/health', async (_request, response) => {
    try {
      await database.raw('SELECT 1');
    } catch (error) {
      throw new ApiError('service_unavailable', 'Cannot reach the database', { cause: error });
    }
    response.json({ status: 'ok' });
  });
  app.use(createSignInRouter(database, verifyGoogleIdToken, config));

  app.use(requireBearerToken);
  app.use(createUploadRouter(database));

  app.use(requireSession(database));
  app.use(createBackupRouter(database));
  app.use(createCommunityRouter(database));
  app.use(createAccountRouter(database));

  app.use((request) => {
    throw new ApiError('not_found', `No route for ${request.method} ${request.path}`);
  });
  app.use(handleError);
  return app;
}
