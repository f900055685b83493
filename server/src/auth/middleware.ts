import type { NextFunction, Request, RequestHandler, Response } from 'express';
import type { Knex } from 'knex';
import { createInvalidSessionError, findSessionUserId } from './queries.js';

declare module 'express-serve-static-core' {
  interface Locals {
    /** Set by `requireBearerToken`, which does not verify it. */
    sessionToken: string;
    /** Set by `requireSession`. */
    userId: string;
  }
}

const BEARER_TOKEN_PATTERN = /^Bearer (\S+)$/i;

export function requireBearerToken(request: Request, response: Response, next: NextFunction): void {
  const sessionToken = request.get('Authorization')?.match(BEARER_TOKEN_PATTERN)?.[1];
  if (sessionToken === undefined) {
    throw createInvalidSessionError();
  }
  response.locals.sessionToken = sessionToken;
  next();
}

/** Must be mounted after `requireBearerToken`. */
export function requireSession(database: Knex): RequestHandler {
  return async (_request, response, next) => {
    const userId = await findSessionUserId(database, response.locals.sessionToken);
    if (userId === undefined) {
      throw createInvalidSessionError();
    }
    response.locals.userId = userId;
    next();
  };
}
