import { randomUUID } from 'node:crypto';
import { constants } from 'node:fs';
import { copyFile, link, mkdir, open, rename, rm, stat } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { pipeline } from 'node:stream/promises';

import { LoggableError } from '../../logger';
import type { MediaStore } from './mediaStore';
import { createPartsHasher } from './partsHasher';

async function createParentDirectory(path: string): Promise<void> {
  await mkdir(dirname(path), { recursive: true, mode: 0o700 });
}

async function flushToDisk(path: string): Promise<void> {
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}

/** Replaces `path` atomically and durably with the file that `createFile` creates. */
async function replaceFile(
  path: string,
  createFile: (temporaryPath: string) => Promise<void>
): Promise<void> {
  const temporaryPath = `${path}.${randomUUID()}`;
  try {
    await createFile(temporaryPath);
    await flushToDisk(temporaryPath);
    await rename(temporaryPath, path);
    await flushToDisk(dirname(path));
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

async function requireFileSize(path: string, expectedBytes: number): Promise<void> {
  const { size } = await stat(path);
  if (size !== expectedBytes) {
    throw new LoggableError(`The assembled parts have ${size} bytes, expected ${expectedBytes}`);
  }
}

/** Parts are written at their offsets in one file, so assembling them copies nothing. */
export function createDirectoryMediaStore(rootDirectory: string): MediaStore {
  const getPath = (key: string): string => resolve(rootDirectory, key);
  const getPartsPath = (key: string): string => `${getPath(key)}.parts`;
  const hasher = createPartsHasher();

  return {
    async writePart(key, part, body) {
      const path = getPartsPath(key);
      await createParentDirectory(path);
      const handle = await open(path, constants.O_WRONLY | constants.O_CREAT);
      await pipeline(
        body,
        handle.createWriteStream({ start: part.offsetBytes, highWaterMark: part.sizeBytes })
      );
      hasher.addPart(key, path, part);
      // The client never sends an acknowledged part again, so it must survive a power failure.
      await flushToDisk(path);
    },

    async assembleParts(key, layout) {
      const path = getPath(key);
      try {
        // After a rename, a duplicate part would start a new parts file that lacks the others.
        await replaceFile(path, temporaryPath => link(getPartsPath(key), temporaryPath));
      } catch (error) {
        // A concurrent call can have assembled the object and deleted its parts.
        if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
      }
      await requireFileSize(path, layout.sizeBytes);
      return hasher.finishHash(key, path);
    },

    async deleteParts(key) {
      hasher.discardHash(key);
      await rm(getPartsPath(key), { force: true });
    },

    async writeObject(key, sourcePath) {
      await createParentDirectory(getPath(key));
      await replaceFile(getPath(key), temporaryPath => copyFile(sourcePath, temporaryPath));
    },

    async readObject(key, range) {
      const handle = await open(getPath(key));
      return handle.createReadStream(range);
    },

    readObjectByPath: (key, readPath) => readPath(getPath(key)),

    deleteObjects: prefix => rm(getPath(prefix), { recursive: true, force: true }),
  };
}
