import { randomUUID } from 'node:crypto';

import type { Request, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

import { serializeError } from '../logger.js';

/** Logs the route pattern of each request, and never its URL, headers or body. */
export function createRequestLogger(logger: Logger) {
  return pinoHttp<Request, Response>({
    logger,
    genReqId: (_request, response) => {
      const requestId = randomUUID();
      response.set('X-Request-Id', requestId);
      return requestId;
    },
    customLogLevel: (_request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
    wrapSerializers: false,
    serializers: {
      err: serializeError,
      req: ({ id, method }: Request) => ({ id, method }),
      res: ({ req, statusCode, locals }: Response) => ({
        route: (req.route as { path: string } | undefined)?.path,
        statusCode,
        errorCode: locals.errorCode as string | undefined,
      }),
    },
  });
}
