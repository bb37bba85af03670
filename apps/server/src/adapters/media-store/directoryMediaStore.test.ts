import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll } from 'vitest';

import { registerMediaStoreContract } from '../../../../../tests/support/mediaStoreContract';
import { createDirectoryMediaStore } from './directoryMediaStore';

const directory = await mkdtemp(join(tmpdir(), 'quotepin-media-'));
afterAll(() => rm(directory, { recursive: true }));

registerMediaStoreContract(() => createDirectoryMediaStore(directory));
