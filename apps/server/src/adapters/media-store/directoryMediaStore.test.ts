import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, expect, test } from 'vitest';

import {
  createMedia,
  registerMediaStoreContract,
} from '../../../../../tests/support/mediaStoreContract';
import { createDirectoryMediaStore } from './directoryMediaStore';

const directory = await mkdtemp(join(tmpdir(), 'quotepin-media-'));
afterAll(() => rm(directory, { recursive: true }));

registerMediaStoreContract(() => createDirectoryMediaStore(directory));

test('the hash covers a part that another process wrote', async () => {
  const [store, otherStore] = [directory, directory].map(createDirectoryMediaStore);
  const media = createMedia({
    ...store,
    writePart: (key, part, body) =>
      (part.partNumber === 2 ? otherStore : store).writePart(key, part, body),
  });
  await media.writeParts();
  expect(await media.assembleParts()).toBe(media.sha256);
});
