import type { Request } from 'express';
import getRawBody, { type RawBodyError } from 'raw-body';
import type { ZodType } from 'zod';

import { ApiError } from './apiError.js';

const DEFAULT_JSON_LIMIT_BYTES = 16 * 1024;

const utf8Decoder = new TextDecoder('utf-8', { fatal: true });

export function validateInput<Output>(schema: ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const problems = result.error.issues.map(
    ({ path, message }) => `${path.join('.') || 'body'}: ${message}`,
  );
  throw new ApiError({ code: 'invalid_request', message: problems.join('; ') });
}

/**
 * Refuses a body as soon as its Content-Length or its received bytes exceed `limitBytes`. Express's
 * own parsers wait for the end of the upload before they report that.
 */
export async function readBody(request: Request, limitBytes: number): Promise<Buffer> {
  try {
    return await getRawBody(request, { length: request.get('Content-Length'), limit: limitBytes });
  } catch (error) {
    if ((error as RawBodyError).type !== 'entity.too.large') {
      throw new ApiError({ code: 'invalid_request', message: 'The body is incomplete' });
    }
    const message = `The body exceeds the limit of ${limitBytes} bytes`;
    throw new ApiError({ code: 'too_large', message, limitBytes });
  }
}

function decodeJson(bytes: Buffer): { text: string; value: unknown } {
  try {
    const text = utf8Decoder.decode(bytes);
    return { text, value: JSON.parse(text) };
  } catch {
    throw new ApiError({ code: 'invalid_request', message: 'The body is not JSON in UTF-8' });
  }
}

/** Returns the validated body and its source text. */
export async function readJsonBody<Body>(
  request: Request,
  schema: ZodType<Body>,
  limitBytes = DEFAULT_JSON_LIMIT_BYTES,
): Promise<{ body: Body; text: string }> {
  if (!request.is('application/json')) {
    const message = 'Expected a body with Content-Type application/json';
    throw new ApiError({ code: 'invalid_request', message });
  }
  const { text, value } = decodeJson(await readBody(request, limitBytes));
  return { body: validateInput(schema, value), text };
}
