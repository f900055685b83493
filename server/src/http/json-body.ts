import express, { type RequestHandler } from 'express';
import { ApiError } from '../contract/errors.js';

/** A 1,000-shot string with full-precision velocities and the longest texts takes about 100 KB. */
export const MAX_BODY_BYTES = 256 * 1024;

export function createJsonBodyParser(): RequestHandler {
  const parseJson = express.json({ limit: MAX_BODY_BYTES });
  return (request, response, next) => {
    if (request.is('application/json') === false) {
      throw new ApiError('unsupported_media_type', 'Content-Type must be application/json');
    }
    parseJson(request, response, next);
  };
}
