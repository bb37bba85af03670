import { del, get, keys, set } from 'idb-keyval';

import type { FileSystem } from '../../apps/mobile/src/native/fileSystem';

// Each file is a Blob in IndexedDB under its path, so directories need not exist.

export async function readBlob(path: string): Promise<Blob> {
  const blob = await get<Blob>(path);
  if (!blob) throw new Error(`No file at ${path}`);
  return blob;
}

export function writeBlob(path: string, blob: Blob): Promise<void> {
  return set(path, blob);
}

export const browserFileSystem: FileSystem = {
  documentDirectory: '/documents',
  cacheDirectory: '/cache',
  createDirectory: async () => undefined,
  getFileSize: async path => (await get<Blob>(path))?.size ?? null,
  async getFreeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  async hashFile(path) {
    const digest = await crypto.subtle.digest(
      'SHA-256',
      await (await readBlob(path)).arrayBuffer()
    );
    return Array.from(new Uint8Array(digest), byte => byte.toString(16).padStart(2, '0')).join('');
  },
  async readRange(path, offsetBytes, sizeBytes) {
    const range = (await readBlob(path)).slice(offsetBytes, offsetBytes + sizeBytes);
    return new Uint8Array(await range.arrayBuffer());
  },
  readText: async path => (await readBlob(path)).text(),
  writeFile(path, content, encoding) {
    const data =
      encoding === 'utf8'
        ? content
        : Uint8Array.from(atob(content), character => character.charCodeAt(0));
    return writeBlob(path, new Blob([data]));
  },
  copyFile: async (sourcePath, destinationPath) =>
    writeBlob(destinationPath, await readBlob(sourcePath)),
  async moveFile(sourcePath, destinationPath) {
    await browserFileSystem.copyFile(sourcePath, destinationPath);
    await del(sourcePath);
  },
  async deletePath(path) {
    for (const key of await keys<string>()) {
      if (key === path || key.startsWith(`${path}/`)) await del(key);
    }
  },
};
