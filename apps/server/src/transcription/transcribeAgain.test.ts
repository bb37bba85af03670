import { randomUUID } from 'node:crypto';

import { SUBTITLES_ENGINE } from '@quotepin/contracts';
import { afterAll, expect, test } from 'vitest';

import { createSpeechFile } from '../../../../tests/support/mediaFixtures';
import { startTestServer } from '../../../../tests/support/testServer';
import {
  FAILING_RECOGNIZER,
  runTranscriptionJobs,
  uploadMedia,
} from '../../../../tests/support/transcriptionHarness';
import { reserveMinutes } from '../usage/usageLedger';

const server = await startTestServer({ hasWorker: false });
afterAll(server.stop);
const sentencePath = await createSpeechFile(3, 'wav');

const requestTranscription = ({ client, id }, fields) =>
  client.sendRequest('POST', `/files/${id}/transcribe`, { mutationId: randomUUID(), ...fields });

async function createReadyFile(attachedTranscript) {
  const upload = await uploadMedia(server, sentencePath);
  if (attachedTranscript) await upload.seedTranscript(attachedTranscript);
  await runTranscriptionJobs(server);
  return upload;
}

test('it makes a new version without a second charge', async () => {
  const upload = await createReadyFile();
  await requestTranscription(upload);
  await runTranscriptionJobs(server);
  expect((await upload.getTranscript()).transcript.version).toBe(2);
  expect(await upload.getUsedMinutes()).toBe(1);
});

test('it changes the language and the speaker count of a failed file', async () => {
  const upload = await uploadMedia(server, sentencePath, { language: 'cy' });
  await runTranscriptionJobs(server);
  await requestTranscription(upload, { language: 'de', speakerCount: 1 });
  await runTranscriptionJobs(server);
  expect(await upload.getFile()).toMatchObject({
    status: 'ready',
    language: 'de',
    speakerCount: 1,
  });
});

test('a replayed mutationId starts nothing', async () => {
  const upload = await createReadyFile();
  const mutationId = randomUUID();
  await requestTranscription(upload, { mutationId });
  await runTranscriptionJobs(server);
  expect((await requestTranscription(upload, { mutationId })).body.file.status).toBe('ready');
});

test.each([
  ['a failure', FAILING_RECOGNIZER, 'speech_engine_failed'],
  ['a result without words', { recognizeChunk: async () => [] }, null],
])(
  '%s keeps the transcript, its language and its charge',
  async (_name, recognizer, failureCode) => {
    const upload = await createReadyFile();
    const { transcriptId } = await upload.getFile();
    await requestTranscription(upload, { language: 'de' });
    await runTranscriptionJobs(server, recognizer);
    expect(await upload.getFile()).toMatchObject({
      status: 'ready',
      failureCode,
      transcriptId,
      language: 'en',
    });
    expect(await upload.getUsedMinutes()).toBe(1);
  }
);

test.each([
  ['success', 1, {}],
  ['failure', 0, FAILING_RECOGNIZER],
])('on a file with subtitles, a %s costs %i min', async (_name, expectedMinutes, recognizer) => {
  const upload = await createReadyFile({ engine: SUBTITLES_ENGINE });
  await requestTranscription(upload);
  await runTranscriptionJobs(server, recognizer);
  expect(await upload.getUsedMinutes()).toBe(expectedMinutes);
});

test('it is refused for an uncharged file when no minutes are left', async () => {
  const upload = await createReadyFile({ engine: SUBTITLES_ENGINE });
  await upload.runTransaction(transaction => reserveMinutes(transaction, randomUUID(), 45));
  expect((await requestTranscription(upload)).body.error.code).toBe('minutes_exhausted');
});

test('it is refused for a human transcript', async () => {
  const upload = await createReadyFile({ kind: 'human' });
  expect((await requestTranscription(upload)).body.error.code).toBe('invalid_file_status');
});

test('it is refused while a transcription is unfinished', async () => {
  const upload = await uploadMedia(server, sentencePath);
  expect((await requestTranscription(upload)).body.error.code).toBe('invalid_file_status');
});

test("another user's file is a 404", async () => {
  const { id } = await createReadyFile();
  expect((await requestTranscription({ client: await server.signIn(), id })).status).toBe(404);
});
