import { z } from 'zod';

export const API_ERRORS = {
  invalid_request: { status: 400, description: 'The path, headers or body fail validation.' },
  wrong_code: { status: 400, description: 'The code differs from the one last sent.' },
  expired_code: {
    status: 400,
    description: 'No usable code: none was sent, or it expired, was used or has no attempts left.',
  },
  hash_mismatch: { status: 400, description: 'The SHA-256 of the body differs from the path.' },
  unauthorized: { status: 401, description: 'The token is missing, unknown or expired.' },
  quota_exceeded: { status: 403, description: 'The account would exceed `limitBytes`.' },
  not_found: { status: 404, description: 'The account has no such resource.' },
  missing_blobs: { status: 409, description: 'The account lacks the blobs in `missingHashes`.' },
  too_large: { status: 413, description: 'The body exceeds `limitBytes`.' },
  rate_limited: { status: 429, description: 'A daily limit resets in `retryAfterSeconds`.' },
  internal_error: { status: 500, description: 'An unexpected failure; the log has the cause.' },
  mail_unavailable: { status: 503, description: 'The SMTP server did not accept the mail.' },
  database_unavailable: { status: 503, description: 'The database does not answer.' },
} as const;

export type ErrorCode = keyof typeof API_ERRORS;

export const errorBodySchema = z
  .object({
    code: z.enum(Object.keys(API_ERRORS) as ErrorCode[]).meta({ id: 'ErrorCode' }),
    message: z.string().meta({ description: 'For developers. Clients branch on `code`.' }),
    limitBytes: z.int().optional(),
    missingHashes: z.array(z.string()).optional(),
    retryAfterSeconds: z.int().optional(),
  })
  .meta({ id: 'ErrorBody' });

type ErrorBody = z.infer<typeof errorBodySchema>;

/** A failure that the client is told about. `body` is the response; `cause` is only logged. */
export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly body: ErrorBody,
    options?: ErrorOptions,
  ) {
    super(body.message, options);
    this.name = 'ApiError';
    this.status = API_ERRORS[body.code].status;
  }
}
