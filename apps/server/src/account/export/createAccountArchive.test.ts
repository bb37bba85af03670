import { randomBytes, randomUUID } from 'node:crypto';
import { PassThrough, Readable } from 'node:stream';

import { strFromU8, unzipSync } from 'fflate';
import { afterAll, afterEach, expect, test, vi } from 'vitest';

import { createCannedAnalyzer } from '../../../../../dev/server/stand-ins/cannedAnalyzer';
import { buildSegments, seedReadyFile } from '../../../../../tests/support/seedReadyFile';
import { startTestServer } from '../../../../../tests/support/testServer';
import { waitUntil } from '../../../../../tests/support/waitUntil';
import { runOwnerTransaction } from '../../db/ownerTransaction';
import { replaceTranscript } from '../../transcripts/replaceTranscript';

const server = await startTestServer({ adapters: { transcriptAnalyzer: createCannedAnalyzer() } });
afterAll(server.stop);
afterEach(vi.restoreAllMocks);
const { database, mediaStore } = server.dependencies;

const WAV_SIGNATURE = Buffer.from('RIFF\0\0\0\0WAVE');

const downloadArchive = async client => unzipSync(await client.fetchJson('GET', '/account/export'));
const parseJson = bytes => JSON.parse(strFromU8(bytes));
const seedFile = async (client, fields) =>
  (await seedReadyFile(database, client.profile.id, ['We met in Łódź.'], fields)).file;

test("an empty account's archive has its Profile and nothing of another user", async () => {
  await seedFile(await server.signIn());
  const client = await server.signIn();
  const archive = await downloadArchive(client);
  expect(Object.keys(archive)).toEqual(['account.json']);
  expect(parseJson(archive['account.json']).profile).toEqual(client.profile);
});

test("account.json has the user's templates and review orders", async () => {
  const client = await server.signIn();
  const order = { id: randomUUID(), fileId: (await seedFile(client)).id };
  await client.fetchJson('POST', '/review-orders', order);
  await client.fetchJson('PUT', `/templates/${randomUUID()}`, {
    mutationId: randomUUID(),
    field: 'Legal',
    name: 'Timeline',
    description: '',
    prompt: '',
    sections: [{ heading: 'Dates', factKind: 'chronology' }],
  });
  expect(parseJson((await downloadArchive(client))['account.json'])).toMatchObject({
    templates: [{ name: 'Timeline' }],
    reviewOrders: [order],
  });
});

test('an original keeps its bytes and gets the extension of its format', async () => {
  const client = await server.signIn();
  const bytes = Buffer.concat([WAV_SIGNATURE, randomBytes(200_000)]);
  await client.uploadFile(bytes);
  expect(bytes.equals((await downloadArchive(client))['recordings/1-Interview.wav'])).toBe(true);
});

test('equal, unsafe and trashed titles get distinct, safe names', async () => {
  const client = await server.signIn();
  await seedFile(client, { title: '../東京' });
  await seedFile(client, { title: '../東京' });
  await seedFile(client, { deletedAt: new Date().toISOString() });
  expect(Object.keys(await downloadArchive(client)).filter(name => name.endsWith('.srt'))).toEqual([
    'recordings/1-東京.srt',
    'recordings/2-東京.srt',
    'trash/3-Interview.srt',
  ]);
});

test('the text has the current transcript, and the JSON has every version', async () => {
  const client = await server.signIn();
  const { id } = await seedFile(client);
  await runOwnerTransaction(database, client.profile.id, transaction =>
    replaceTranscript(transaction, id, {
      kind: 'human',
      engine: 'review',
      providerJobId: randomUUID(),
      confidence: 1,
      segments: buildSegments(['We met in Lyon.']),
    })
  );
  const archive = await downloadArchive(client);
  const { transcripts } = parseJson(archive['recordings/1-Interview.json']);
  expect(strFromU8(archive['recordings/1-Interview.txt'])).toContain('We met in Lyon.');
  expect(transcripts.map(({ segments }) => segments[0].text)).toEqual([
    'We met in Łódź.',
    'We met in Lyon.',
  ]);
});

test('an analysis is exported with its quotes', async () => {
  const client = await server.signIn();
  const id = randomUUID();
  await client.fetchJson('POST', '/analyses', {
    id,
    mode: 'summary',
    fileIds: [(await seedFile(client)).id],
  });
  const { quote } = await waitUntil(
    async () => (await client.fetchJson('GET', `/analyses/${id}`)).citations[0]
  );
  expect(strFromU8((await downloadArchive(client))['analyses/1-summary.txt'])).toContain(
    `[1] “${quote}”`
  );
});

test('an unreadable original fails the download', async () => {
  const client = await server.signIn();
  await seedFile(client, { storageKey: 'missing', sizeBytes: 1 });
  vi.spyOn(console, 'error').mockReturnValue();
  await expect(client.sendRequest('GET', '/account/export')).rejects.toThrow('terminated');
});

test('a cancelled download closes the original that it was reading', async () => {
  const client = await server.signIn();
  await seedFile(client, { storageKey: 'endless', sizeBytes: 1_000_000 });
  const original = new PassThrough();
  const readObject = vi
    .spyOn(mediaStore, 'readObject')
    .mockResolvedValueOnce(Readable.from([WAV_SIGNATURE]))
    .mockResolvedValueOnce(original);
  const response = await fetch(`${server.url}/account/export`, {
    headers: { Authorization: `Bearer ${client.accessToken}` },
  });
  await waitUntil(() => readObject.mock.calls.length === 2);
  await response.body.cancel();
  await expect.poll(() => original.destroyed).toBe(true);
});
