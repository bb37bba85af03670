/** Line breaks, terminal escapes and bidirectional overrides. */
const UNPRINTABLE_PATTERN = /[\s\p{Control}\p{Format}]+/gu;

/** Returns `text` as one line that cannot control the terminal. */
export function formatLine(text: string): string {
  return text.replace(UNPRINTABLE_PATTERN, ' ').trim();
}

/** `console.table` escapes the control characters of each value. */
export function printTable(rows: object[], emptyMessage: string): void {
  if (rows.length === 0) console.log(emptyMessage);
  else console.table(rows);
}
