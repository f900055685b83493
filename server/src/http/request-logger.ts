import type { Request, RequestHandler, Response } from 'express';
import { type Logger, stdSerializers } from 'pino';
import { pinoHttp } from 'pino-http';

/** Logs one line per request, with no header, query, body or client address. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    wrapSerializers: false,
    customLogLevel: (_request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
    serializers: {
      req: (request: Request) => ({ method: request.method, path: request.path }),
      res: (response: Response) => ({ statusCode: response.statusCode }),
      err: (error: Error) => {
        // Other properties of a PostgreSQL error, such as `detail`, can quote row contents.
        const { message, stack } = stdSerializers.err(error);
        return { message, stack };
      },
    },
  });
}
