import { createHash, type Hash } from 'node:crypto';
import { createReadStream } from 'node:fs';

import type { UploadPart } from '@quotepin/core';

const READ_SIZE_BYTES = 1024 * 1024;
const IDLE_TIMEOUT_MS = 10 * 60_000;

/** The hash of the first `sizeBytes` of a file. */
interface PrefixHash {
  hash: Hash;
  sizeBytes: number;
}

interface Upload {
  prefix: Promise<PrefixHash>;
  /** Where `prefix` ends once its queued reads have finished. */
  endBytes: number;
  partSizesByOffset: Map<number, number>;
  idleTimer: NodeJS.Timeout;
}

/**
 * Hashes the written parts of a file while later parts arrive, so that little is left to read at
 * the end. It is only a cache: what another process wrote is read by `finishHash`.
 */
export interface PartsHasher {
  addPart(key: string, path: string, part: UploadPart): void;
  /** Returns the SHA-256 of the whole file in hex. */
  finishHash(key: string, path: string): Promise<string>;
  discardHash(key: string): void;
}

function createEmptyPrefix(): PrefixHash {
  return { hash: createHash('sha256'), sizeBytes: 0 };
}

async function extendPrefix(
  { hash, sizeBytes }: PrefixHash,
  path: string,
  endBytes: number
): Promise<PrefixHash> {
  const options = { start: sizeBytes, end: endBytes - 1, highWaterMark: READ_SIZE_BYTES };
  for await (const chunk of createReadStream(path, options)) hash.update(chunk);
  return { hash, sizeBytes: endBytes };
}

export function createPartsHasher(): PartsHasher {
  const uploads = new Map<string, Upload>();

  function discardHash(key: string): void {
    clearTimeout(uploads.get(key)?.idleTimer);
    uploads.delete(key);
  }

  function createUpload(key: string): Upload {
    return {
      prefix: Promise.resolve(createEmptyPrefix()),
      endBytes: 0,
      partSizesByOffset: new Map(),
      idleTimer: setTimeout(discardHash, IDLE_TIMEOUT_MS, key).unref(),
    };
  }

  return {
    addPart(key, path, { offsetBytes, sizeBytes }) {
      const isRewrite = uploads.get(key)?.partSizesByOffset.has(offsetBytes);
      if (isRewrite) discardHash(key);
      const upload = uploads.get(key) ?? createUpload(key);
      uploads.set(key, upload);
      upload.idleTimer.refresh();
      upload.partSizesByOffset.set(offsetBytes, sizeBytes);
      while (upload.partSizesByOffset.has(upload.endBytes)) {
        const endBytes = upload.endBytes + Number(upload.partSizesByOffset.get(upload.endBytes));
        upload.endBytes = endBytes;
        upload.prefix = upload.prefix
          .then(prefix => extendPrefix(prefix, path, endBytes))
          .catch(createEmptyPrefix);
      }
    },
    async finishHash(key, path) {
      const prefix = uploads.get(key)?.prefix ?? createEmptyPrefix();
      discardHash(key);
      return (await extendPrefix(await prefix, path, Infinity)).hash.digest('hex');
    },
    discardHash,
  };
}
