import { DrizzleQueryError } from 'drizzle-orm';

/** Returns the message to show to an operator. */
export function getErrorMessage(error: unknown): string {
  // The first has no message of its own, and the second quotes the parameters of its query.
  if (error instanceof AggregateError) return getErrorMessage(error.errors[0]);
  if (error instanceof DrizzleQueryError) return getErrorMessage(error.cause);
  return error instanceof Error ? error.message : String(error);
}
