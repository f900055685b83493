import type { RequestHandler } from 'express';
import type { Knex } from 'knex';
import { createInvalidSessionError, findSessionUserId } from './queries.js';

declare module 'express-serve-static-core' {
  /** Set for every handler that is mounted after `requireSession`. */
  interface Locals {
    userId: string;
    sessionToken: string;
  }
}

const BEARER_TOKEN_PATTERN = /^Bearer (\S+)$/i;

export function requireSession(database: Knex): RequestHandler {
  return async (request, response, next) => {
    const sessionToken = request.get('Authorization')?.match(BEARER_TOKEN_PATTERN)?.[1];
    if (sessionToken === undefined) {
      throw createInvalidSessionError();
    }
    const userId = await findSessionUserId(database, sessionToken);
    if (userId === undefined) {
      throw createInvalidSessionError();
    }
    response.locals.userId = userId;
    response.locals.sessionToken = sessionToken;
    next();
  };
}
