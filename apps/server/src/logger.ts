import { type DestinationStream, type Logger, pino } from 'pino';

export type { Logger };

/** An error whose message holds no user content, and is therefore written to the log. */
export class LoggableError extends Error {}

interface SerializedError {
  type: string;
  code?: unknown;
  message?: string;
  stackFrames?: string[];
  cause?: SerializedError;
}

/**
 * Omits the message of every error but a LoggableError: database drivers and parsers quote their
 * input there, and that input can be transcript text.
 */
function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    message: error instanceof LoggableError ? error.message : undefined,
    stackFrames: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).*/gm) ?? undefined,
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Log an error under the `error` key, with a constant message: `logger.error({ error }, '…')`. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
