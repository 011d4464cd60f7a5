import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { type DestinationStream, type Logger, pino } from 'pino';

/** SMTP errors name addresses, and PostgreSQL's data exceptions (class 22) quote the value. */
function maskMessage(error: Error): string {
  const isDataException = error instanceof pg.DatabaseError && error.code?.startsWith('22');
  const message = isDataException ? error.message.replace(/".*"/s, '[value]') : error.message;
  return message.replace(/\S+@\S+/g, '[email]');
}

/**
 * Keeps an error's type, code and stack frames. Drizzle's messages contain bound parameters, so a
 * query error is replaced by its cause.
 */
export function serializeError(error: unknown): Record<string, unknown> {
  if (error instanceof DrizzleQueryError) {
    return { ...serializeError(error.cause), query: error.query };
  }
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    message: maskMessage(error),
    stack: error.stack
      ?.replace(error.message, '')
      .split('\n')
      .filter((line) => line.startsWith('    at ')),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
