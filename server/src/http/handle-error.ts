import type { NextFunction, Request, Response } from 'express';
import { z } from 'zod';
import { ApiError, STATUS_BY_ERROR_CODE } from '../contract/errors.js';
import { MAX_BODY_BYTES } from './json-body.js';

/** The errors that Express's router and body parser raise for a malformed request. */
const clientErrorSchema = z.object({
  status: z.int().min(400).max(499),
  message: z.string(),
  type: z.string().optional(),
});

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const clientError = clientErrorSchema.safeParse(error).data;
  if (clientError === undefined) {
    return new ApiError('internal_error', 'Unexpected server error', { cause: error });
  }
  switch (clientError.type) {
    case 'entity.parse.failed':
      return new ApiError('invalid_json', 'The body is not a valid JSON object');
    case 'entity.too.large':
      return new ApiError('body_too_large', `The body exceeds ${MAX_BODY_BYTES} bytes`);
    case 'charset.unsupported':
    case 'encoding.unsupported':
      return new ApiError('unsupported_media_type', clientError.message);
    default:
      return new ApiError('invalid_request', clientError.message);
  }
}

export function handleError(
  error: unknown,
  _request: Request,
  response: Response,
  _next: NextFunction,
): void {
  const apiError = convertToApiError(error);
  const status = STATUS_BY_ERROR_CODE[apiError.code];
  if (status >= 500) {
    // The request logger writes this error in the request's log line.
    response.err = apiError;
  }
  if (status === 401) {
    response.set('WWW-Authenticate', 'Bearer');
  }
  response.status(status).json({ error: { code: apiError.code, message: apiError.message } });
}
