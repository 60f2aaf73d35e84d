import { z } from 'zod';

/** Failures with a message of their own under `errors` in the translations. */
const ERROR_CODES = [
  'unknown',
  'storageFull',
  'notFound',
  'offline',
  'timeout',
  'unreachable',
  'server',
  'unauthorized',
  'rateLimited',
  'quotaExceeded',
  'serverNotConfigured',
  'snapshotNewer',
  'snapshotDamaged',
] as const;

export type ErrorCode = (typeof ERROR_CODES)[number];

const codedErrorSchema = z.object({ code: z.enum(ERROR_CODES) });

export class AppError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'AppError';
  }
}

// SQLite's SQLITE_FULL message, and the file system's ENOSPC messages on Android and iOS.
const STORAGE_FULL_PATTERN = /disk is full|No space left|enough space/i;

function isStorageFullError(error: unknown): boolean {
  return (
    error instanceof Error &&
    (STORAGE_FULL_PATTERN.test(error.message) || isStorageFullError(error.cause))
  );
}

/** Accepts an AppError, its serialized form from an endpoint, or any other thrown value. */
export function getErrorCode(error: unknown): ErrorCode {
  const codedError = codedErrorSchema.safeParse(error);
  if (codedError.success) return codedError.data.code;
  return isStorageFullError(error) ? 'storageFull' : 'unknown';
}
