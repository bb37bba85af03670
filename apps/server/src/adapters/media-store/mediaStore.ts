import type { Readable } from 'node:stream';

import type { UploadLayout, UploadPart } from '@quotepin/core';

/** Inclusive at both ends, as in an HTTP Range header. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Keys and prefixes come from `mediaKeys.ts`, and never contain a user's text. */
export interface MediaStore {
  /** Stores one part of the future object `key`. Parts can arrive in any order and be repeated. */
  writePart(key: string, part: UploadPart, body: AsyncIterable<Uint8Array>): Promise<void>;
  /**
   * Makes the parts durable as the object `key` and returns its SHA-256 in hex. Safe to repeat
   * until `deleteParts`.
   */
  assembleParts(key: string, layout: UploadLayout): Promise<string>;
  /** Deletes the parts of `key`. An assembled object stays. */
  deleteParts(key: string): Promise<void>;
  /** Stores the local file `sourcePath`. A reader sees the whole object or none of it. */
  writeObject(key: string, sourcePath: string): Promise<void>;
  readObject(key: string, range?: ByteRange): Promise<Readable>;
  /** Calls `readPath` with a local path that holds the object until the call ends. */
  readObjectByPath<T>(key: string, readPath: (path: string) => Promise<T>): Promise<T>;
  /** Deletes every object and part under `prefix`. */
  deleteObjects(prefix: string): Promise<void>;
}
