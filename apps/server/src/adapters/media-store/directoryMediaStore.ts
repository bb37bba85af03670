import { createHash, randomUUID } from 'node:crypto';
import { constants, createReadStream, existsSync } from 'node:fs';
import { copyFile, mkdir, open, rename, rm } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { pipeline } from 'node:stream/promises';

import type { MediaStore } from './mediaStore';

const STREAM_BUFFER_BYTES = 1024 * 1024;

async function createParentDirectory(path: string): Promise<void> {
  await mkdir(dirname(path), { recursive: true, mode: 0o700 });
}

async function flushToDisk(path: string): Promise<void> {
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}

async function hashFile(path: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(path, { highWaterMark: STREAM_BUFFER_BYTES }), hash);
  return hash.digest('hex');
}

/** Parts are written at their offsets in one file, so assembling them copies nothing. */
export function createDirectoryMediaStore(rootDirectory: string): MediaStore {
  const getPath = (key: string): string => resolve(rootDirectory, key);
  const getPartsPath = (key: string): string => `${getPath(key)}.parts`;

  return {
    async writePart(key, part, body) {
      const path = getPartsPath(key);
      await createParentDirectory(path);
      const handle = await open(path, constants.O_WRONLY | constants.O_CREAT);
      await pipeline(
        body,
        handle.createWriteStream({ start: part.offsetBytes, highWaterMark: STREAM_BUFFER_BYTES })
      );
    },

    async assembleParts(key) {
      const path = getPath(key);
      await rename(getPartsPath(key), path).catch((error: NodeJS.ErrnoException) => {
        const isAlreadyAssembled = error.code === 'ENOENT' && existsSync(path);
        if (!isAlreadyAssembled) throw error;
      });
      const [sha256] = await Promise.all([
        hashFile(path),
        flushToDisk(path),
        flushToDisk(dirname(path)),
      ]);
      return sha256;
    },

    deleteParts: key => rm(getPartsPath(key), { force: true }),

    async writeObject(key, sourcePath) {
      const temporaryPath = `${getPath(key)}.${randomUUID()}`;
      await createParentDirectory(temporaryPath);
      try {
        await copyFile(sourcePath, temporaryPath);
        await flushToDisk(temporaryPath);
        await rename(temporaryPath, getPath(key));
      } finally {
        await rm(temporaryPath, { force: true });
      }
    },

    async readObject(key, range) {
      const handle = await open(getPath(key));
      return handle.createReadStream(range);
    },

    readObjectByPath: (key, readPath) => readPath(getPath(key)),

    deleteObjects: prefix => rm(getPath(prefix), { recursive: true, force: true }),
  };
}
