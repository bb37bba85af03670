import { afterAll, expect, test } from 'vitest';

import { createFilteredFile, createSpeechFile } from '../../../../tests/support/mediaFixtures';
import { startTestServer } from '../../../../tests/support/testServer';
import { runTranscriptionJobs, uploadMedia } from '../../../../tests/support/transcriptionHarness';

const server = await startTestServer({ hasWorker: false });
afterAll(server.stop);

// Each file has one voice, so only its channels or the engine can separate speakers.
const ALTERNATING_CHANNELS = '[0]pan=stereo|c0=c0|c1=c0,adelay=0|2600';

async function listSpeakers(path, { speakerCount, recognizer } = {}) {
  const upload = await uploadMedia(server, path, { speakerCount });
  await runTranscriptionJobs(server, recognizer);
  return (await upload.getTranscript()).segments.map(segment => segment.speaker);
}

const bleedPath = await createFilteredFile(
  `${ALTERNATING_CHANNELS},pan=stereo|c0=c0+0.2*c1|c1=c1+0.2*c0`,
  'wav'
);

test.each([
  ['tracks', '[0]anull;[0]adelay=3s'],
  ['channels', ALTERNATING_CHANNELS],
])('separate %s give separate speakers', async (_name, filterGraph) => {
  expect(await listSpeakers(await createFilteredFile(filterGraph, 'mp4'))).toEqual([
    'Speaker 1',
    'Speaker 2',
  ]);
});

test('with bleed, the louder microphone gives the speaker', async () => {
  expect(await listSpeakers(bleedPath)).toEqual(['Speaker 1', 'Speaker 2']);
});

test("the user's speaker count overrides the microphones", async () => {
  expect(await listSpeakers(bleedPath, { speakerCount: 1 })).toEqual(['Speaker 1']);
});

test('one voice on both channels is one speaker', async () => {
  const path = await createFilteredFile('[0]pan=stereo|c0=c0|c1=0.3*c0', 'm4a');
  expect(await listSpeakers(path)).toEqual(['Speaker 1']);
});

test("the engine's own labels give the speakers", async () => {
  const words = ['B', 'A', 'B'].map((speaker, index) => ({
    text: 'yes',
    startMs: index * 500,
    endMs: (index + 1) * 500,
    confidence: 1,
    speaker,
  }));
  const recognizer = { recognizeChunk: async () => words };
  expect(await listSpeakers(await createSpeechFile(3, 'wav'), { recognizer })).toEqual([
    'Speaker 1',
    'Speaker 2',
    'Speaker 1',
  ]);
});
