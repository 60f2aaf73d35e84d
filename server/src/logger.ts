import { type DestinationStream, type Logger, pino } from 'pino';

type LibraryError = Error &
  Partial<Record<'code' | 'params' | 'query' | 'constraint' | 'errno' | 'responseCode', unknown>>;

/**
 * Drizzle quotes query parameters in its messages, PostgreSQL quotes values, and SMTP servers quote
 * recipients. Their errors, which carry `params` or `code`, are logged without the message.
 */
export function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { message, stack, cause, code, params, query, constraint, errno, responseCode } =
    error as LibraryError;
  return {
    type: error.constructor.name,
    message: code === undefined && params === undefined ? message : undefined,
    code,
    query,
    constraint,
    errno,
    responseCode,
    stack: stack?.replace(message, '').match(/(?<=^ {4})at .*$/gm),
    cause: cause === undefined ? undefined : serializeError(cause),
  };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino(
    { level, timestamp: pino.stdTimeFunctions.isoTime, serializers: { err: serializeError } },
    destination,
  );
}
