import type { ErrorRequestHandler, RequestHandler } from 'express';

import { ApiError } from './apiError.js';

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof URIError) {
    return new ApiError({ code: 'invalid_request', message: 'The path has a malformed escape' });
  }
  return new ApiError({ code: 'internal_error', message: 'Unexpected failure' }, { cause: error });
}

export const handleUnknownRoute: RequestHandler = () => {
  throw new ApiError({ code: 'not_found', message: 'No route matches this method and path' });
};

export const handleError: ErrorRequestHandler = (error: unknown, request, response, next) => {
  if (response.headersSent) return next(error);
  const apiError = toApiError(error);
  const { status, body } = apiError;

  // Many clients read the response only after their upload ends, so the rest of it is discarded.
  request.resume();
  if (status >= 500) response.err = apiError;
  if (body.code === 'unauthorized') response.set('WWW-Authenticate', 'Bearer');
  if (body.retryAfterSeconds) response.set('Retry-After', String(body.retryAfterSeconds));
  response.locals.errorCode = body.code;
  response.status(status).json(body);
};
