import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import { getPartCount, getUploadPart } from '@quotepin/core';
import { range } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';

import {
  getFilePrefix,
  getOriginalKey,
  getOwnerPrefix,
} from '../../apps/server/src/adapters/media-store/mediaKeys';
import type { MediaStore } from '../../apps/server/src/adapters/media-store/mediaStore';

const PART_SIZE_BYTES = 512 * 1024;
/** More than two parts of an S3 multipart upload. */
const LARGE_SIZE_BYTES = 11 * 1024 * 1024;

function hashBytes(bytes: Uint8Array) {
  return createHash('sha256').update(bytes).digest('hex');
}

/** Random bytes under a new key. The default size is three parts. */
export function createMedia(store: MediaStore, sizeBytes = PART_SIZE_BYTES * 2 + 100) {
  const file = { ownerId: randomUUID(), id: randomUUID() };
  const key = getOriginalKey(file);
  const bytes = randomBytes(sizeBytes);
  const layout = { sizeBytes, partSizeBytes: PART_SIZE_BYTES };
  return {
    file,
    key,
    bytes,
    layout,
    sha256: hashBytes(bytes),
    async writeParts(partNumbers = range(1, getPartCount(layout) + 1), sourceBytes = bytes) {
      for (const part of partNumbers.map(partNumber => getUploadPart(layout, partNumber))) {
        const body = sourceBytes.subarray(part.offsetBytes, part.offsetBytes + part.sizeBytes);
        await store.writePart(key, part, Readable.from(body));
      }
    },
    async writeObject(objectKey = key) {
      const directory = await mkdtemp(join(tmpdir(), 'quotepin-source-'));
      onTestFinished(() => rm(directory, { recursive: true }));
      await writeFile(join(directory, 'source'), bytes);
      await store.writeObject(objectKey, join(directory, 'source'));
    },
    assembleParts: () => store.assembleParts(key, layout),
    hashObject: async (objectKey = key) =>
      hashBytes(await buffer(await store.readObject(objectKey))),
  };
}

function registerPartTests(getStore: () => MediaStore) {
  test('parts written out of order assemble to the original bytes', async () => {
    const media = createMedia(getStore());
    await media.writeParts([3, 1, 2]);
    expect(await media.assembleParts()).toBe(media.sha256);
    expect(await media.hashObject()).toBe(media.sha256);
  });

  test('small parts assemble to a large object', async () => {
    const media = createMedia(getStore(), LARGE_SIZE_BYTES);
    await media.writeParts();
    expect(await media.assembleParts()).toBe(media.sha256);
    expect(await media.hashObject()).toBe(media.sha256);
  });

  test('a part whose body fails rejects with the error of the body', async () => {
    const { key, layout } = createMedia(getStore());
    const error = new Error('Connection lost');
    async function* readFailingBody() {
      yield randomBytes(100);
      throw error;
    }
    await expect(
      getStore().writePart(key, getUploadPart(layout, 1), readFailingBody())
    ).rejects.toBe(error);
  });

  test('parts written again after an assembly replace the object', async () => {
    const media = createMedia(getStore());
    await media.writeParts([1, 2, 3], randomBytes(media.bytes.length));
    await media.assembleParts();
    await media.writeParts();
    expect(await media.assembleParts()).toBe(media.sha256);
    expect(await media.hashObject()).toBe(media.sha256);
  });

  test('a duplicate part between two assemblies leaves the object intact', async () => {
    const media = createMedia(getStore());
    await media.writeParts();
    await media.assembleParts();
    await media.writeParts([3]);
    await media.assembleParts();
    expect(await media.hashObject()).toBe(media.sha256);
  });

  test('an assembly without the last part rejects', async () => {
    const media = createMedia(getStore());
    await media.writeParts([1, 2]);
    await expect(media.assembleParts()).rejects.toThrow();
  });

  test('deleteParts deletes the parts', async () => {
    const media = createMedia(getStore());
    await media.writeParts();
    await getStore().deleteParts(media.key);
    await expect(media.assembleParts()).rejects.toThrow();
  });

  test('an assembly repeated after deleteParts finds the assembled object', async () => {
    const media = createMedia(getStore());
    await media.writeParts();
    await media.assembleParts();
    await getStore().deleteParts(media.key);
    expect(await media.assembleParts()).toBe(media.sha256);
  });
}

function registerObjectTests(getStore: () => MediaStore) {
  test.for([0, LARGE_SIZE_BYTES])('a file of %i bytes is stored unchanged', async sizeBytes => {
    const media = createMedia(getStore(), sizeBytes);
    await media.writeObject();
    expect(await media.hashObject()).toBe(media.sha256);
  });

  test('a byte range includes both of its ends', async () => {
    const media = createMedia(getStore());
    await media.writeObject();
    const stream = await getStore().readObject(media.key, { start: 10, end: 19 });
    expect(await buffer(stream)).toEqual(media.bytes.subarray(10, 20));
  });

  test('readObjectByPath passes a path that holds the object', async () => {
    const media = createMedia(getStore());
    await media.writeObject();
    expect(hashBytes(await getStore().readObjectByPath(media.key, path => readFile(path)))).toBe(
      media.sha256
    );
  });

  test('readObject rejects for a missing object', async () => {
    await expect(getStore().readObject(createMedia(getStore()).key)).rejects.toThrow();
  });
}

function registerDeletionTests(getStore: () => MediaStore) {
  test("deleteObjects deletes the objects under an owner's prefix", async () => {
    const media = createMedia(getStore());
    await media.writeObject();
    await getStore().deleteObjects(getOwnerPrefix(media.file.ownerId));
    await expect(media.hashObject()).rejects.toThrow();
  });

  test('deleteObjects deletes parts', async () => {
    const media = createMedia(getStore());
    await media.writeParts();
    await getStore().deleteObjects(getFilePrefix(media.file));
    await expect(media.assembleParts()).rejects.toThrow();
  });

  test("deleteObjects keeps the owner's other files", async () => {
    const media = createMedia(getStore());
    const otherKey = getOriginalKey({ ...media.file, id: randomUUID() });
    await media.writeObject(otherKey);
    await getStore().deleteObjects(getFilePrefix(media.file));
    expect(await media.hashObject(otherKey)).toBe(media.sha256);
  });
}

/** Registers the tests that every MediaStore must pass. */
export function registerMediaStoreContract(getStore: () => MediaStore): void {
  registerPartTests(getStore);
  registerObjectTests(getStore);
  registerDeletionTests(getStore);
}
