import { afterAll, expect, test } from 'vitest';

import { seedReadyFile } from '../../../../tests/support/seedReadyFile';
import { startTestServer } from '../../../../tests/support/testServer';
import { waitUntil } from '../../../../tests/support/waitUntil';
import { runOwnerTransaction } from '../db/ownerTransaction';
import { updateFile } from '../files/fileRows';
import { SYNC_PAGE_ROW_COUNT } from './readChanges';

const server = await startTestServer();
afterAll(server.stop);
const { database } = server.dependencies;

const fetchPage = (client, cursor = '', waitSec = 0) =>
  client.fetchJson('GET', `/sync?cursor=${cursor}&waitSec=${waitSec}`);

async function fetchAllPages(client, cursor) {
  const pages = [await fetchPage(client, cursor)];
  while (pages.at(-1).hasMore) pages.push(await fetchPage(client, pages.at(-1).cursor));
  return pages;
}

async function signInWithFile(segmentCount = 1) {
  const client = await server.signIn();
  return {
    client,
    ...(await seedReadyFile(database, client.profile.id, Array(segmentCount).fill('Yes.'))),
  };
}

test('a transaction larger than a page is delivered once, in bounded pages', async () => {
  const { client, segments } = await signInWithFile(SYNC_PAGE_ROW_COUNT * 2);
  const pages = await fetchAllPages(client);
  const deliveredIds = pages.flatMap(page => page.changes.segments.map(segment => segment.id));
  expect(pages).toHaveLength(3);
  expect(deliveredIds.toSorted()).toEqual(segments.map(segment => segment.id).toSorted());
});

test('the first page holds every file before any later segment', async () => {
  const { client } = await signInWithFile(SYNC_PAGE_ROW_COUNT);
  await seedReadyFile(database, client.profile.id, ['No.']);
  expect((await fetchPage(client)).changes.files).toHaveLength(2);
});

test('a change made between two pages is delivered', async () => {
  const { client, file } = await signInWithFile(SYNC_PAGE_ROW_COUNT);
  const { cursor } = await fetchPage(client);
  await client.fetchJson('DELETE', `/files/${file.id}`);
  const pages = await fetchAllPages(client, cursor);
  expect(pages.at(-1).changes.files).toMatchObject([
    { id: file.id, deletedAt: expect.any(String) },
  ]);
});

test('a waiting request returns the next change', async () => {
  const { client, file } = await signInWithFile();
  const waitingPage = fetchPage(client, (await fetchPage(client)).cursor, 25);
  await client.fetchJson('DELETE', `/files/${file.id}`);
  expect((await waitingPage).changes).toMatchObject({ files: [{ id: file.id }] });
});

test('a transaction that commits late is not skipped', async () => {
  const { client, file: firstFile } = await signInWithFile();
  const ownerId = client.profile.id;
  const { file: secondFile } = await seedReadyFile(database, ownerId, ['No.']);
  let commitLateWrite;
  const lateWrite = runOwnerTransaction(database, ownerId, async transaction => {
    await updateFile(transaction, firstFile.id, { title: 'Late' });
    await new Promise(resolve => (commitLateWrite = resolve));
  });
  await waitUntil(() => commitLateWrite);
  const secondWrite = runOwnerTransaction(database, ownerId, transaction =>
    updateFile(transaction, secondFile.id, { title: 'Second' })
  );

  const { cursor } = await fetchPage(client);
  commitLateWrite();
  await Promise.all([lateWrite, secondWrite]);

  const { changes } = await fetchPage(client, cursor);
  expect(changes.files.map(file => file.title)).toEqual(['Late', 'Second']);
});

test("another user's rows are not delivered", async () => {
  await signInWithFile();
  expect((await fetchPage(await server.signIn())).changes).toEqual({});
});
