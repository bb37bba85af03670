import { SUBTITLES_ENGINE } from '@quotepin/contracts';
import { eq } from 'drizzle-orm';
import { afterAll, expect, test, vi } from 'vitest';

import { createFilteredFile, createSpeechFile } from '../../../../tests/support/mediaFixtures';
import { startTestServer } from '../../../../tests/support/testServer';
import { runTranscriptionJobs, uploadMedia } from '../../../../tests/support/transcriptionHarness';
import { profiles } from '../db/tables/profiles';
import { transcriptionChunks } from '../db/tables/transcriptionRuns';

const server = await startTestServer({ hasWorker: false });
afterAll(server.stop);
const { database, speechRecognizer } = server.dependencies;
const sentencePath = await createSpeechFile(3, 'wav');

test('GET /speech-engine names the engine and its languages', async () => {
  const client = await server.signIn();
  expect(await client.fetchJson('GET', '/speech-engine')).toEqual({
    engine: 'canned',
    languages: speechRecognizer.languages,
  });
});

test('an upload becomes ready, with the duration and the type of its media', async () => {
  const upload = await uploadMedia(server, sentencePath, { durationSec: 900, mediaType: 'video' });
  await runTranscriptionJobs(server);
  expect(await upload.getFile()).toMatchObject({
    status: 'ready',
    progress: 1,
    durationSec: 3,
    mediaType: 'audio',
  });
});

test('the transcript holds the recognized words', async () => {
  const upload = await uploadMedia(server, sentencePath);
  await runTranscriptionJobs(server);
  expect(await upload.getTranscript()).toMatchObject({
    transcript: { kind: 'machine', engine: 'canned', version: 1 },
    segments: [
      {
        speaker: 'Speaker 1',
        text: 'The contract was signed on the third of March.',
        lowConfidenceWordIdx: [6],
      },
    ],
  });
});

test('word times count the silence that the engine never received', async () => {
  const upload = await uploadMedia(server, await createFilteredFile('[0]adelay=40s', 'flac'));
  await runTranscriptionJobs(server);
  const [segment] = (await upload.getTranscript()).segments;
  expect(segment.words[0].startMs / 1000).toBeCloseTo(40, 0);
});

test("the engine receives the file's language and the owner's vocabulary", async () => {
  const { ownerId } = await uploadMedia(server, sentencePath, { language: 'pt-BR' });
  await database
    .update(profiles)
    .set({ vocabulary: ['Okafor'] })
    .where(eq(profiles.id, ownerId));
  const recognizeChunk = vi.fn(speechRecognizer.recognizeChunk);
  await runTranscriptionJobs(server, { recognizeChunk });
  expect(recognizeChunk.mock.lastCall[1]).toMatchObject({
    language: 'pt-BR',
    vocabulary: ['Okafor'],
  });
});

test('progress rises with each finished chunk', async () => {
  const upload = await uploadMedia(server, await createSpeechFile(90, 'wav'));
  const progressValues = [];
  await runTranscriptionJobs(server, {
    async recognizeChunk() {
      progressValues.push((await upload.getFile()).progress);
      return [];
    },
  });
  const stepCount = progressValues.length + 1;
  expect(progressValues.slice(0, 3)).toEqual([
    0,
    expect.closeTo(1 / stepCount),
    expect.closeTo(2 / stepCount),
  ]);
});

test('a ready file keeps no chunk audio and no chunk text', async () => {
  const upload = await uploadMedia(server, sentencePath);
  await runTranscriptionJobs(server);
  expect(upload.listStoredNames()).toEqual(['original', 'playback.m4a']);
  expect(await database.$count(transcriptionChunks)).toBe(0);
});

test.each([
  ['unsupported_language', ['de']],
  ['no_speech_engine', []],
])('a file that fails with %s still plays', async (failureCode, languages) => {
  const upload = await uploadMedia(server, sentencePath);
  await runTranscriptionJobs(server, { languages });
  const playbackBytes = await upload.client.fetchJson('GET', `/files/${upload.id}/playback`);
  expect(await upload.getFile()).toMatchObject({
    status: 'failed',
    failureCode,
    playbackSizeBytes: playbackBytes.length,
  });
});

test('a file with subtitles becomes ready without an engine or minutes', async () => {
  const upload = await uploadMedia(server, sentencePath);
  await upload.seedTranscript({ engine: SUBTITLES_ENGINE });
  await runTranscriptionJobs(server, { languages: [] });
  expect(await upload.getFile()).toMatchObject({
    status: 'ready',
    durationSec: 3,
    playbackSizeBytes: expect.any(Number),
  });
  expect(await upload.getUsedMinutes()).toBe(0);
});

test('the final transcript replaces a live draft', async () => {
  const upload = await uploadMedia(server, sentencePath);
  await upload.seedTranscript({ isLiveDraft: true });
  await runTranscriptionJobs(server);
  expect((await upload.getFile()).liveDraft).toBe(false);
  expect((await upload.getTranscript()).segments[0].text).toContain('contract');
});
