import { DrizzleQueryError } from 'drizzle-orm';

/** Line breaks, terminal escapes and bidirectional overrides. */
const UNPRINTABLE_PATTERN = /[\s\p{Control}\p{Format}]+/gu;

/** Returns `text` as one line that cannot control the terminal. */
export function formatLine(text: string): string {
  return text.replace(UNPRINTABLE_PATTERN, ' ').trim();
}

export function getErrorMessage(error: unknown): string {
  // The first has no message of its own, and the second quotes the parameters of its query.
  if (error instanceof AggregateError) return getErrorMessage(error.errors[0]);
  if (error instanceof DrizzleQueryError) return getErrorMessage(error.cause);
  return error instanceof Error ? error.message : String(error);
}

/** `console.table` escapes the control characters of each value. */
export function printTable(rows: object[], emptyMessage: string): void {
  if (rows.length === 0) console.log(emptyMessage);
  else console.table(rows);
}
