import { existsSync } from 'node:fs';

import { afterAll, expect, onTestFinished, test } from 'vitest';

import { createSpeechFile } from '../../../../tests/support/mediaFixtures';
import { startTestServer } from '../../../../tests/support/testServer';
import { startTestPhone } from '../../../../tests/support/testSession';
import { waitUntil } from '../../../../tests/support/waitUntil';
import { listLibraryFiles } from '../storage/fileQueries';
import { trashFileOperation } from '../trash/operations';
import { purgeFile } from '../trash/purgeFile';

const server = await startTestServer({ hasWorker: false });
afterAll(server.stop);
const threePartPath = await createSpeechFile(40, 'wav');

async function startPhone() {
  const client = await server.signIn();
  const phone = await startTestPhone(server.url, client.profile.email);
  onTestFinished(phone.stop);
  return { client, phone, network: phone.device.network };
}

const listSentParts = network =>
  network.sentRequests.filter(request => request.startsWith('PUT')).map(request => request.at(-1));
const waitForFailedItem = phone =>
  waitUntil(() => phone.session.queue.items.getState().find(item => item.state === 'failed'));
const fetchStatus = async (client, fileId) =>
  (await client.fetchJson('GET', `/files/${fileId}`)).file.status;
const hasLocalAudio = (phone, fileId) =>
  existsSync(phone.session.storage.resolveUri(`${fileId}.wav`));

async function purgeOnServer(client, fileId) {
  await client.fetchJson('DELETE', `/files/${fileId}`);
  await client.fetchJson('POST', `/files/${fileId}/purge`);
}

test('an upload that fails at part 2 resumes without sending part 1 again', async () => {
  const { phone, network } = await startPhone();
  server.failOnPart(2);
  await phone.importFile(threePartPath);
  await phone.waitForSync();
  expect(listSentParts(network).sort()).toEqual(['1', '2', '2', '3']);
});

test('an upload resumes after a restart', async () => {
  const { phone, network } = await startPhone();
  network.injectFaults(request => (request.endsWith('/parts/3') ? 'stall' : undefined));
  const fileId = await phone.importFile(threePartPath);
  await waitUntil(() => phone.session.status.getState().uploadProgress[fileId] > 0.8);
  network.injectFaults(() => undefined);
  await phone.restartApp();
  await phone.waitForSync();
  expect(listSentParts(network).filter(part => part !== '3')).toEqual(['1', '2']);
});

test('an upload fails after 6 attempts and keeps its audio', async () => {
  const { phone, network } = await startPhone();
  network.injectFaults(request => (request.startsWith('PUT') ? 'loseRequest' : undefined));
  const fileId = await phone.importFile(threePartPath);
  expect((await waitForFailedItem(phone)).attempts).toBe(6);
  expect(hasLocalAudio(phone, fileId)).toBe(true);
});

test('each accepted part resets the attempt count', async () => {
  const { client, phone, network } = await startPhone();
  let putCount = 0;
  network.injectFaults(request =>
    request.startsWith('PUT') && ++putCount % 5 !== 0 ? 'loseRequest' : undefined
  );
  const fileId = await phone.importFile(threePartPath);
  await phone.waitForSync();
  expect(await fetchStatus(client, fileId)).toBe('uploaded');
});

test('a reconnect queues a failed upload again', async () => {
  const { client, phone, network } = await startPhone();
  network.injectFaults(request => (request.startsWith('PUT') ? 'loseRequest' : undefined));
  const fileId = await phone.importFile(threePartPath);
  await waitForFailedItem(phone);
  network.injectFaults(() => undefined);
  network.setConnected(false);
  network.setConnected(true);
  await phone.waitForSync();
  expect(await fetchStatus(client, fileId)).toBe('uploaded');
});

test('a failed upload does not block another file', async () => {
  const { client, phone, network } = await startPhone();
  network.injectFaults(request => (request.startsWith('PUT') ? 'loseRequest' : undefined));
  await phone.importFile(threePartPath);
  await waitForFailedItem(phone);
  network.injectFaults(() => undefined);
  const secondFileId = await phone.importFile(threePartPath);
  await expect.poll(() => fetchStatus(client, secondFileId)).toBe('uploaded');
});

test('a file that is deleted before its upload starts is not uploaded', async () => {
  const { client, phone, network } = await startPhone();
  network.setConnected(false);
  const fileId = await phone.importFile(threePartPath);
  await phone.session.queue.enqueue(trashFileOperation, {
    fileId,
    deletedAt: new Date().toISOString(),
  });
  network.setConnected(true);
  const laterFileId = await phone.importFile(threePartPath);
  await expect.poll(() => fetchStatus(client, laterFileId)).toBe('uploaded');
  expect((await client.sendRequest('GET', `/files/${fileId}`)).status).toBe(404);
});

test('an incomplete upload that another device purges is uploaded under a new id', async () => {
  const { client, phone, network } = await startPhone();
  network.injectFaults(request => (request.endsWith('/parts/2') ? 'loseRequest' : undefined));
  const fileId = await phone.importFile(threePartPath);
  await waitForFailedItem(phone);
  await purgeOnServer(client, fileId);
  await phone.session.pull.refresh();
  network.injectFaults(() => undefined);
  await phone.restartApp();
  await phone.waitForSync();

  const sha256 = await phone.device.fileSystem.hashFile(threePartPath);
  expect(await phone.session.database.read(listLibraryFiles)).toMatchObject([
    { status: 'uploaded', sha256 },
  ]);
});

test("a tombstone deletes an uploaded file's audio from the phone", async () => {
  const { client, phone } = await startPhone();
  const fileId = await phone.importFile(threePartPath);
  await phone.waitForSync();
  await purgeOnServer(client, fileId);
  await expect.poll(() => hasLocalAudio(phone, fileId)).toBe(false);
});

test('Delete now cancels a failed upload and purges its parts on the server', async () => {
  const { client, phone, network } = await startPhone();
  network.injectFaults(request => (request.endsWith('/parts/2') ? 'loseRequest' : undefined));
  const fileId = await phone.importFile(threePartPath);
  await waitForFailedItem(phone);
  await purgeFile(phone.session, fileId);
  await phone.waitForSync();
  expect((await client.sendRequest('GET', `/files/${fileId}`)).status).toBe(404);
});
