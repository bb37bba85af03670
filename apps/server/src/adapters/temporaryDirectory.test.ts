import { existsSync } from 'node:fs';
import { utimes } from 'node:fs/promises';

import { expect, test } from 'vitest';

import { runInTemporaryDirectory } from './temporaryDirectory';

test('the directory is removed when the operation ends', async () => {
  expect(existsSync(await runInTemporaryDirectory(async directory => directory))).toBe(false);
});

test.each([
  ['keeps a directory in use', new Date(), true],
  ['removes a directory that is older than any job', new Date(0), false],
])('the next operation %s', async (_name, modifiedAt, expectedToExist) => {
  await runInTemporaryDirectory(async directory => {
    await utimes(directory, modifiedAt, modifiedAt);
    await runInTemporaryDirectory(async () => {});
    expect(existsSync(directory)).toBe(expectedToExist);
  });
});
