import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { copyFile, mkdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';

import type { FileSystem } from '../../apps/mobile/src/native/fileSystem';

export interface NodeFileSystem extends FileSystem {
  /** What `getFreeBytes` reports. */
  freeBytes: number;
}

export function createNodeFileSystem(rootDirectory: string): NodeFileSystem {
  return {
    freeBytes: 64e9,
    documentDirectory: `${rootDirectory}/documents`,
    cacheDirectory: `${rootDirectory}/cache`,
    async createDirectory(path) {
      await mkdir(path, { recursive: true });
    },
    getFileSize: async path => (existsSync(path) ? (await stat(path)).size : null),
    async getFreeBytes() {
      return this.freeBytes;
    },
    hashFile: async path =>
      createHash('sha256')
        .update(await readFile(path))
        .digest('hex'),
    readRange: (path, offsetBytes, sizeBytes) =>
      buffer(createReadStream(path, { start: offsetBytes, end: offsetBytes + sizeBytes - 1 })),
    readText: path => readFile(path, 'utf8'),
    writeFile,
    copyFile,
    moveFile: rename,
    deletePath: path => rm(path, { recursive: true, force: true }),
  };
}
