import type { ZodType } from 'zod';

import type { components } from '@/adapters/api.generated';

type ErrorBody = components['schemas']['ErrorBody'];

export interface InMemoryRequest {
  /** Upper case. */
  method: string;
  path: string;
  /** Names in lower case. */
  headers: Record<string, string | undefined>;
  body: Uint8Array;
}

export interface InMemoryResponse {
  status: number;
  headers: Record<string, string>;
  body: Uint8Array;
}

const STATUS_BY_ERROR_CODE: Record<ErrorBody['code'], number> = {
  invalid_request: 400,
  wrong_code: 400,
  expired_code: 400,
  hash_mismatch: 400,
  unauthorized: 401,
  quota_exceeded: 403,
  not_found: 404,
  missing_blobs: 409,
  too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  mail_unavailable: 503,
  database_unavailable: 503,
};

export function createEmptyResponse(): InMemoryResponse {
  return { status: 204, headers: {}, body: new Uint8Array() };
}

export function createJsonResponse(status: number, value: unknown): InMemoryResponse {
  const body = Buffer.from(JSON.stringify(value));
  return { status, headers: { 'content-type': 'application/json' }, body };
}

export function createErrorResponse(
  code: ErrorBody['code'],
  details: Partial<Omit<ErrorBody, 'code'>> = {},
): InMemoryResponse {
  return createJsonResponse(STATUS_BY_ERROR_CODE[code], { code, message: code, ...details });
}

/** Thrown by a route to answer with an error response. */
export class RouteError extends Error {
  readonly response: InMemoryResponse;

  constructor(...parameters: Parameters<typeof createErrorResponse>) {
    super(parameters[0]);
    this.response = createErrorResponse(...parameters);
  }
}

export function parseJsonBody<Body>(request: InMemoryRequest, schema: ZodType<Body>): Body {
  try {
    return schema.parse(JSON.parse(Buffer.from(request.body).toString()));
  } catch (error) {
    throw new RouteError('invalid_request', { message: String(error) });
  }
}
