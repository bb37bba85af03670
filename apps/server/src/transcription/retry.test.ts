import { afterAll, expect, test, vi } from 'vitest';

import { createSpeechFile } from '../../../../tests/support/mediaFixtures';
import { startTestServer } from '../../../../tests/support/testServer';
import {
  FAILING_RECOGNIZER,
  runTranscriptionJobs,
  uploadMedia,
} from '../../../../tests/support/transcriptionHarness';

const server = await startTestServer({ hasWorker: false });
afterAll(server.stop);
const sentencePath = await createSpeechFile(3, 'wav');

const requestRetry = ({ client, id }) => client.sendRequest('POST', `/files/${id}/retry`);

test('Retry keeps the chunks that were finished before the failure', async () => {
  const upload = await uploadMedia(server, await createSpeechFile(45, 'wav'));
  const recognizeChunk = vi
    .fn(FAILING_RECOGNIZER.recognizeChunk)
    .mockResolvedValueOnce([{ text: 'Checkpoint.', startMs: 0, endMs: 900, confidence: 1 }]);
  await runTranscriptionJobs(server, { recognizeChunk });
  await requestRetry(upload);
  await runTranscriptionJobs(server);
  const { segments } = await upload.getTranscript();
  expect(segments.map(segment => segment.text).join(' ')).toMatch(/^Checkpoint\. The contract/);
});

test('Retry transcribes a file once an engine is set up', async () => {
  const upload = await uploadMedia(server, sentencePath);
  await runTranscriptionJobs(server, { languages: [] });
  await requestRetry(upload);
  await runTranscriptionJobs(server);
  expect(await upload.getFile()).toMatchObject({ status: 'ready', failureCode: null });
});

test('a repeated Retry makes one transcript and one charge', async () => {
  const upload = await uploadMedia(server, sentencePath);
  await runTranscriptionJobs(server, FAILING_RECOGNIZER);
  await Promise.all([requestRetry(upload), requestRetry(upload)]);
  await runTranscriptionJobs(server);
  expect((await upload.getTranscript()).transcript.version).toBe(1);
  expect(await upload.getUsedMinutes()).toBe(1);
});

test('Retry leaves a ready file unchanged', async () => {
  const upload = await uploadMedia(server, sentencePath);
  await runTranscriptionJobs(server);
  const file = await upload.getFile();
  expect((await requestRetry(upload)).body).toEqual({ file });
});

test("Retry of another user's file is a 404", async () => {
  const { id } = await uploadMedia(server, sentencePath);
  expect((await requestRetry({ client: await server.signIn(), id })).status).toBe(404);
});
