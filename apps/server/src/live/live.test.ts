import { randomUUID } from 'node:crypto';

import { afterAll, expect, onTestFinished, test, vi } from 'vitest';

import { loadSpeechFrames } from '../../../../tests/support/adtsFrames';
import { createStartMessage, startLiveClient } from '../../../../tests/support/liveClient';
import { startTestServer } from '../../../../tests/support/testServer';
import { waitUntil } from '../../../../tests/support/waitUntil';
import { createRepeatingStream } from '../adapters/speech/recognitionStream';
import { runOwnerTransaction } from '../db/ownerTransaction';
import { getUsage, reserveMinutes } from '../usage/usageLedger';

const SENTENCE = 'The contract was signed on the third of March.';

const server = await startTestServer();
const { database, speechRecognizer } = server.dependencies;
const cutSpeech = await loadSpeechFrames(9);
afterAll(server.stop);

const startLive = (client, fields = {}) =>
  startLiveClient(server.url, createStartMessage(client.accessToken, fields));
const listStartTimesSec = segments => segments.map(({ startMs }) => Math.round(startMs / 1000));
const getUsedMinutes = async client => (await getUsage(database, client.profile.id)).machineMinutes;
const fetchTranscript = (client, fileId) => client.fetchJson('GET', `/files/${fileId}/transcript`);

async function streamSpeech(client, durationSec, fields = {}) {
  const live = await startLive(client, fields);
  live.socket.send(cutSpeech(0, durationSec));
  return { fileId: live.fileId, segments: await live.finish() };
}

test('an open utterance gives partial words', async () => {
  const live = await startLive(await server.signIn());
  live.socket.send(cutSpeech(0, 2));
  await expect
    .poll(() => live.messages)
    .toContainEqual(expect.objectContaining({ type: 'partial', text: SENTENCE }));
  await live.finish();
});

test('a pause in the recording ends the open utterance', async () => {
  const live = await startLive(await server.signIn());
  live.socket.send(cutSpeech(0, 2));
  await expect.poll(() => live.messages.map(message => message.type)).toContain('final');
  await live.finish();
});

test('each utterance gives a final segment at its time in the recording', async () => {
  const { segments } = await streamSpeech(await server.signIn(), 9, { startMs: 60_000 });
  expect(listStartTimesSec(segments)).toEqual([60, 63, 66]);
});

test('audio can start inside a frame', async () => {
  const live = await startLive(await server.signIn());
  live.socket.send(cutSpeech(0, 6).subarray(101));
  expect(listStartTimesSec(await live.finish())).toEqual([0, 3]);
});

test('the final words are the live draft of a local file', async () => {
  const client = await server.signIn();
  const { fileId } = await streamSpeech(client, 6);
  expect((await client.fetchJson('GET', `/files/${fileId}`)).file).toMatchObject({
    status: 'local',
    liveDraft: true,
  });
  expect(await fetchTranscript(client, fileId)).toMatchObject({
    transcript: { segmentCount: 2 },
    segments: [
      { index: 0, text: SENTENCE },
      { index: 1, text: SENTENCE },
    ],
  });
});

test('search finds every segment of the draft', async () => {
  const client = await server.signIn();
  await streamSpeech(client, 6);
  const { results } = await client.fetchJson('GET', '/search?q=contract');
  expect(listStartTimesSec(results[0].hits)).toEqual([0, 3]);
});

test('a later socket extends the draft, and cannot put it out of time order', async () => {
  const client = await server.signIn();
  const { fileId } = await streamSpeech(client, 3);
  await streamSpeech(client, 3, { fileId, startMs: 20_000 });
  await streamSpeech(client, 3, { fileId, startMs: 10_000 });
  expect(listStartTimesSec((await fetchTranscript(client, fileId)).segments)).toEqual([0, 20]);
});

test('the charge comes from decoded audio, not from the start time', async () => {
  const client = await server.signIn();
  await streamSpeech(client, 3, { startMs: 600_000 });
  expect(await getUsedMinutes(client)).toBe(1);
});

test('the charge adds up over the sockets of a file', async () => {
  const client = await server.signIn();
  const fileId = randomUUID();
  for (let count = 0; count < 7; count++) await streamSpeech(client, 9, { fileId });
  expect(await getUsedMinutes(client)).toBe(2);
});

test('a socket without audio costs nothing', async () => {
  const client = await server.signIn();
  await (await startLive(client)).finish();
  expect(await getUsedMinutes(client)).toBe(0);
});

test('a user without minutes is refused at the start', async () => {
  const client = await server.signIn();
  await runOwnerTransaction(database, client.profile.id, transaction =>
    reserveMinutes(transaction, randomUUID(), 45)
  );
  expect((await (await startLive(client)).closed).errorCode).toBe('minutes_exhausted');
});

test('an open socket cannot change the final transcript', async () => {
  const client = await server.signIn();
  const live = await startLive(client);
  await client.uploadFile(cutSpeech(0, 3), { id: live.fileId });
  await client.waitForTranscription(live.fileId);
  const finalTranscript = await fetchTranscript(client, live.fileId);
  live.socket.send(cutSpeech(0, 6));
  expect((await live.closed).errorCode).toBe('invalid_file_status');
  expect(await fetchTranscript(client, live.fileId)).toEqual(finalTranscript);
});

test('a server that falls behind skips ahead and says so', async () => {
  const slowStream = createRepeatingStream(
    () => new Promise(resolve => setTimeout(resolve, 500, []))
  );
  vi.spyOn(speechRecognizer, 'createRecognitionStream').mockReturnValueOnce(slowStream);
  const live = await startLive(await server.signIn());
  onTestFinished(() => live.socket.terminate());
  for (let count = 0; count < 10; count++) live.socket.send(cutSpeech(0, 9));
  const skipped = await waitUntil(() => live.messages.find(message => message.type === 'skipped'));
  expect(skipped.endMs - skipped.startMs).toBeGreaterThanOrEqual(10_000);
});

test('an engine failure closes the socket, and its message stays out of the log', async () => {
  const failingStream = createRepeatingStream(() => Promise.reject(new Error(SENTENCE)));
  vi.spyOn(speechRecognizer, 'createRecognitionStream').mockReturnValueOnce(failingStream);
  const live = await startLive(await server.signIn());
  live.socket.send(cutSpeech(0, 3));
  expect((await live.closed).errorCode).toBe('internal_error');
  expect(server.logLines.join()).not.toContain(SENTENCE);
});
