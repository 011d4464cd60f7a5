import { DrizzleQueryError } from 'drizzle-orm';
import { type DestinationStream, type Logger, pino } from 'pino';

/**
 * Keeps an error's type, code and stack frames. Drizzle's messages contain bound parameters and
 * SMTP's contain addresses, so a query error is replaced by its cause and addresses are masked.
 */
export function serializeError(error: unknown): Record<string, unknown> {
  if (error instanceof DrizzleQueryError) {
    return { ...serializeError(error.cause), query: error.query };
  }
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    message: error.message.replace(/\S+@\S+/g, '[email]'),
    stack: error.stack?.split('\n').filter((line) => line.trimStart().startsWith('at ')),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
