import type { Readable } from 'node:stream';

export interface ArchiveEntry {
  name: string;
  input: string | Readable;
  /** The length of a stream, in bytes. */
  size?: number;
}

export function formatJson(value: unknown): string {
  return `${JSON.stringify(value, null, 2)}\n`;
}
