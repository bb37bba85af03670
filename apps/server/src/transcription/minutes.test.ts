import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import { afterAll, expect, test, vi } from 'vitest';

import { createFilteredFile, createSpeechFile } from '../../../../tests/support/mediaFixtures';
import { startTestServer } from '../../../../tests/support/testServer';
import {
  FAILING_RECOGNIZER,
  runTranscriptionJobs,
  uploadMedia,
} from '../../../../tests/support/transcriptionHarness';
import { profiles } from '../db/tables/profiles';
import { minuteCharges } from '../db/tables/usage';
import { resumeWaitingFilesJob } from '../jobs/transcriptionJobs';
import { reserveMinutes } from '../usage/usageLedger';
import { sweepWaitingFiles } from './resumeRun';

const server = await startTestServer({ hasWorker: false });
afterAll(server.stop);
const { database, jobQueue, speechRecognizer } = server.dependencies;
const sentencePath = await createSpeechFile(3, 'wav');

const chargeOtherFile = (upload, minutes) =>
  upload.runTransaction(transaction => reserveMinutes(transaction, randomUUID(), minutes));

async function createWaitingFile() {
  const upload = await uploadMedia(server, await createSpeechFile(61, 'wav'));
  await chargeOtherFile(upload, 44);
  await runTranscriptionJobs(server);
  return upload;
}

test('a 300-second MP4 costs 5 minutes', async () => {
  const upload = await uploadMedia(server, await createSpeechFile(300, 'mp4'));
  await runTranscriptionJobs(server);
  expect(await upload.getUsedMinutes()).toBe(5);
});

test('a text file fails and costs nothing', async () => {
  const upload = await uploadMedia(server, import.meta.filename);
  await runTranscriptionJobs(server);
  expect(await upload.getFile()).toMatchObject({
    status: 'failed',
    failureCode: 'unsupported_media',
  });
  expect(await upload.getUsedMinutes()).toBe(0);
});

test('an engine failure refunds the minutes', async () => {
  const upload = await uploadMedia(server, sentencePath);
  await runTranscriptionJobs(server, FAILING_RECOGNIZER);
  expect(await upload.getFile()).toMatchObject({
    status: 'failed',
    failureCode: 'speech_engine_failed',
  });
  expect(await upload.getUsedMinutes()).toBe(0);
});

test.each([
  ['silence', 'anullsrc=d=5', {}],
  ['sound without words', '[0]anull', { recognizeChunk: async () => [] }],
])('%s gives an empty transcript and costs nothing', async (_name, filterGraph, recognizer) => {
  const upload = await uploadMedia(server, await createFilteredFile(filterGraph, 'flac'));
  await runTranscriptionJobs(server, recognizer);
  expect((await upload.getFile()).status).toBe('ready');
  expect((await upload.getTranscript()).segments).toEqual([]);
  expect(await upload.getUsedMinutes()).toBe(0);
});

test('a file that exceeds the remaining minutes waits without a charge', async () => {
  const upload = await createWaitingFile();
  expect(await upload.getFile()).toMatchObject({ status: 'uploaded', isWaitingForMinutes: true });
  expect(await upload.getUsedMinutes()).toBe(44);
});

test('a waiting file continues after an upgrade', async () => {
  const { ownerId, runTransaction, getFile } = await createWaitingFile();
  await database.update(profiles).set({ plan: 'pro' }).where(eq(profiles.id, ownerId));
  await runTransaction(transaction =>
    jobQueue.enqueueJob(transaction, resumeWaitingFilesJob, { ownerId })
  );
  await runTranscriptionJobs(server);
  expect(await getFile()).toMatchObject({ status: 'ready', isWaitingForMinutes: false });
});

test('a waiting file continues in a new month', async () => {
  const upload = await createWaitingFile();
  await database
    .update(minuteCharges)
    .set({ month: '2020-01' })
    .where(eq(minuteCharges.ownerId, upload.ownerId));
  await sweepWaitingFiles(server.dependencies);
  await runTranscriptionJobs(server);
  expect((await upload.getFile()).status).toBe('ready');
  expect(await upload.getUsedMinutes()).toBe(2);
});

test("a waiting file continues after another file's refund", async () => {
  const failingUpload = await uploadMedia(server, sentencePath);
  const waitingUpload = await uploadMedia(server, sentencePath, { client: failingUpload.client });
  await chargeOtherFile(failingUpload, 44);
  const recognizeChunk = vi
    .fn(speechRecognizer.recognizeChunk)
    .mockImplementationOnce(FAILING_RECOGNIZER.recognizeChunk);
  await runTranscriptionJobs(server, { recognizeChunk });
  expect((await waitingUpload.getFile()).status).toBe('ready');
});

test('live minutes never block their own file', async () => {
  const upload = await uploadMedia(server, sentencePath);
  await upload.runTransaction(transaction => reserveMinutes(transaction, upload.id, 1));
  await chargeOtherFile(upload, 44);
  await runTranscriptionJobs(server);
  expect((await upload.getFile()).status).toBe('ready');
});
