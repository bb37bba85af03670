import { sql } from 'drizzle-orm';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';

import { createFilteredFile, createSpeechFile } from '../../../../tests/support/mediaFixtures';
import { startTestServer } from '../../../../tests/support/testServer';
import { runTranscriptionJobs, uploadMedia } from '../../../../tests/support/transcriptionHarness';
import { decodeLongMediaJob, decodeMediaJob, transcribeChunkJob } from '../jobs/transcriptionJobs';
import { purgeFile } from '../purge/purgeFile';
import { startWorker } from '../startWorker';
import { decodeMedia } from './decodeMedia';
import { createTranscriptionJobHandlers } from './jobHandlers';

const server = await startTestServer({ hasWorker: false });
afterAll(server.stop);
const { dependencies } = server;
const { database, jobQueue, mediaStore, speechRecognizer } = dependencies;
const { signal } = new AbortController();
const sentencePath = await createSpeechFile(3, 'wav');

/** Takes a job from its queue, as a worker does, and never completes it. */
const fetchJob = async definition => (await jobQueue.consumer.fetch(definition.name))[0];

test('a long file moves to its own decode queue, with a longer timeout', async () => {
  const path = await createFilteredFile("[0]asetpts='PTS+gte(T,1)*3600/TB'", 'mkv', [
    '-c:a',
    'flac',
  ]);
  const upload = await uploadMedia(server, path, { durationSec: 5 });
  const firstJob = await fetchJob(decodeMediaJob);
  await decodeMedia(dependencies, firstJob.data, signal);
  const secondJob = await fetchJob(decodeLongMediaJob);
  expect(secondJob.data.fileId).toBe(upload.id);
  expect(secondJob.expireInSeconds / firstJob.expireInSeconds).toBeGreaterThan(2);
});

test("a short file's chunk precedes the remaining chunks of an earlier long file", async () => {
  await uploadMedia(server, await createSpeechFile(120, 'wav'), { language: 'en' });
  await uploadMedia(server, sentencePath, { language: 'de' });
  const recognizeChunk = vi.fn(speechRecognizer.recognizeChunk);
  await runTranscriptionJobs(server, { recognizeChunk });
  const languages = recognizeChunk.mock.calls.map(([, options]) => options.language);
  expect(languages.slice(0, 4)).toEqual(['en', 'de', 'en', 'en']);
});

test('a decode job that runs twice makes one transcript and one charge', async () => {
  const upload = await uploadMedia(server, sentencePath);
  await decodeMedia(dependencies, { ownerId: upload.ownerId, fileId: upload.id }, signal);
  await runTranscriptionJobs(server);
  expect((await upload.getTranscript()).transcript).toMatchObject({ version: 1, segmentCount: 1 });
  expect(await upload.getUsedMinutes()).toBe(1);
});

test('a file that is purged during its decode ends the job and leaves no media', async () => {
  const upload = await uploadMedia(server, sentencePath);
  async function writeObject(key, sourcePath) {
    await upload.runTransaction(transaction => purgeFile(jobQueue, transaction, upload));
    await mediaStore.writeObject(key, sourcePath);
  }
  const handler = createTranscriptionJobHandlers({
    ...dependencies,
    mediaStore: { ...mediaStore, writeObject },
  }).find(({ definition }) => definition === decodeMediaJob);
  await handler.runJob((await fetchJob(decodeMediaJob)).data, signal);
  expect(upload.listStoredNames()).toEqual([]);
});

test("another worker finishes a killed worker's chunk after its timeout", async () => {
  const upload = await uploadMedia(server, sentencePath);
  await decodeMedia(dependencies, (await fetchJob(decodeMediaJob)).data, signal);
  const { id } = await fetchJob(transcribeChunkJob);
  await database.execute(
    sql`update pgboss.job set started_on = now() - expire_in where id = ${id}`
  );
  onTestFinished(startWorker(dependencies).stop);
  expect((await upload.client.waitForTranscription(upload.id)).status).toBe('ready');
  expect(await upload.getUsedMinutes()).toBe(1);
});
