import type { ResponseConfig, RouteConfig } from '@asteasolutions/zod-to-openapi';
import type { ZodType } from 'zod';

import { API_ERRORS, errorBodySchema, type ErrorCode } from './apiError.js';

export const BEARER_SCHEME_NAME = 'bearerToken';

export function describeJson(description: string, schema: ZodType) {
  return { description, content: { 'application/json': { schema } } };
}

export function describeJsonBody(schema: ZodType) {
  return { required: true, content: { 'application/json': { schema } } };
}

function describeErrors(errorCodes: ErrorCode[]): Record<number, ResponseConfig> {
  const statuses = new Set(errorCodes.map((code) => API_ERRORS[code].status));
  return Object.fromEntries(
    [...statuses].map((status) => {
      const description = errorCodes
        .filter((code) => API_ERRORS[code].status === status)
        .map((code) => `\`${code}\`: ${API_ERRORS[code].description}`)
        .join(' ');
      return [status, describeJson(description, errorBodySchema)];
    }),
  );
}

/** Adds the responses for `errorCodes`, and for the errors that the route's inputs imply. */
export function describePublicRoute(route: RouteConfig, errorCodes: ErrorCode[] = []): RouteConfig {
  const allErrorCodes: ErrorCode[] = [...errorCodes, 'internal_error'];
  if (route.request) allErrorCodes.push('invalid_request');
  if (route.request?.body) allErrorCodes.push('too_large');
  return { ...route, responses: { ...route.responses, ...describeErrors(allErrorCodes) } };
}

export function describeAuthenticatedRoute(
  route: RouteConfig,
  errorCodes: ErrorCode[] = [],
): RouteConfig {
  return describePublicRoute({ ...route, security: [{ [BEARER_SCHEME_NAME]: [] }] }, [
    ...errorCodes,
    'unauthorized',
  ]);
}
