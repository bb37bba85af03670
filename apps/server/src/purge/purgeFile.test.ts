import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

import { eq, sql } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';

import { seedReadyFile } from '../../../../tests/support/seedReadyFile';
import { startTestServer } from '../../../../tests/support/testServer';
import { files, uploadParts } from '../db/tables/files';
import { clearAbandonedUploads } from './clearAbandonedUploads';
import { purgeExpiredTrash } from './purgeExpiredTrash';

const server = await startTestServer();
afterAll(server.stop);
const { config, database } = server.dependencies;

const subtractDays = dayCount => sql`now() - make_interval(days => ${dayCount})`;
const getMediaDirectory = file => join(config.MEDIA_DIRECTORY, file.ownerId, file.id);

async function purgeThroughApi(client, fileId) {
  await client.fetchJson('DELETE', `/files/${fileId}`);
  await client.fetchJson('POST', `/files/${fileId}/purge`);
}

test.each([
  [29, 200],
  [31, 404],
])('after %i days in the trash, the file has HTTP status %i', async (dayCount, expectedStatus) => {
  const client = await server.signIn();
  const { file } = await seedReadyFile(database, client.profile.id, ['Yes.'], {
    deletedAt: subtractDays(dayCount),
  });
  await purgeExpiredTrash(server.dependencies);
  expect((await client.sendRequest('GET', `/files/${file.id}`)).status).toBe(expectedStatus);
});

test('a purged file syncs as a tombstone and nothing else', async () => {
  const client = await server.signIn();
  const { file } = await seedReadyFile(database, client.profile.id, ['Yes.']);
  await purgeThroughApi(client, file.id);
  const { changes } = await client.fetchJson('GET', '/sync');
  expect(changes).toEqual({
    tombstones: [{ id: file.id, entity: 'files', changeSequence: expect.any(Number) }],
  });
});

test('a purge deletes the media', async () => {
  const client = await server.signIn();
  const file = await client.uploadFile(Buffer.from('bytes'));
  await purgeThroughApi(client, file.id);
  await expect.poll(() => existsSync(getMediaDirectory(file))).toBe(false);
});

test('a replayed POST /files does not restore a purged file', async () => {
  const client = await server.signIn();
  const file = await client.uploadFile(Buffer.from('bytes'));
  await purgeThroughApi(client, file.id);
  expect((await client.startUpload({ id: file.id, sizeBytes: file.sizeBytes })).status).toBe(404);
});

test('a file outside the trash cannot be purged', async () => {
  const client = await server.signIn();
  const { file } = await seedReadyFile(database, client.profile.id, ['Yes.']);
  expect((await client.sendRequest('POST', `/files/${file.id}/purge`)).body.error.code).toBe(
    'invalid_file_status'
  );
});

test('a replayed delete does not undo a later restore', async () => {
  const client = await server.signIn();
  const { file } = await seedReadyFile(database, client.profile.id, ['Yes.']);
  const deletePath = `/files/${file.id}?mutationId=${randomUUID()}`;
  await client.fetchJson('DELETE', deletePath);
  await client.fetchJson('POST', `/files/${file.id}/restore`);
  expect((await client.fetchJson('DELETE', deletePath)).file.deletedAt).toBeNull();
});

test.each([
  [6, ['original.parts']],
  [8, []],
])('an upload that has been idle for %i days keeps %j', async (dayCount, expectedFileNames) => {
  const client = await server.signIn();
  const { file } = (await client.startUpload({ sizeBytes: 5 })).body;
  await client.fetchJson('PUT', `/files/${file.id}/parts/1`, Buffer.from('bytes'));
  await database
    .update(files)
    .set({ updatedAt: subtractDays(20) })
    .where(eq(files.id, file.id));
  await database
    .update(uploadParts)
    .set({ receivedAt: subtractDays(dayCount) })
    .where(eq(uploadParts.fileId, file.id));
  await clearAbandonedUploads(server.dependencies);
  expect(readdirSync(getMediaDirectory(file))).toEqual(expectedFileNames);
});
