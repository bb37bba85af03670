import { readFile } from 'node:fs/promises';

import { expect, test } from 'vitest';

import { MEDIA_DEFECTS } from '../../../../../tests/support/mediaDefects';
import { createFilteredFile, createSpeechFile } from '../../../../../tests/support/mediaFixtures';
import { probeMedia } from '../../adapters/ffmpeg/probeMedia';
import { runInTemporaryDirectory } from '../../adapters/temporaryDirectory';
import { decodeAudio, writePlaybackCopy } from './decodeAudio';
import { writeChunks } from './writeChunks';

const { signal } = new AbortController();

function readAudio(path, inspectAudio) {
  return runInTemporaryDirectory(async directory =>
    inspectAudio(await decodeAudio(await probeMedia(path, signal), directory, signal))
  );
}

async function summarizeAudio({ groups, directory, durationSec }) {
  const chunks = await writeChunks(groups, `${directory}/chunks.pcm`, signal);
  const spans = chunks.flatMap(chunk => chunk.spans);
  return { durationSec, speechStartsSec: spans.map(span => Math.round(span.startMs / 1000)) };
}

test.each(MEDIA_DEFECTS)(
  'a file with $name keeps its timeline',
  async ({ createFile, durationSec, sentences }) => {
    expect(await readAudio(await createFile(), summarizeAudio)).toEqual({
      durationSec,
      speechStartsSec: sentences.map(([, startSec]) => startSec),
    });
  }
);

test.each([
  ['silence', 'anullsrc=d=20'],
  ['white noise', 'anoisesrc=d=20:c=white:seed=1'],
  ['rumble', 'anoisesrc=d=20:c=brown:seed=1'],
  ['mains hum', 'sine=f=60:d=20'],
])('%s has no speech', async (_name, filterGraph) => {
  const summary = await readAudio(await createFilteredFile(filterGraph, 'wav'), summarizeAudio);
  expect(summary.speechStartsSec).toEqual([]);
});

test('a file shorter than half a second lasts 1 s', async () => {
  const summary = await readAudio(await createSpeechFile(0.01, 'wav'), summarizeAudio);
  expect(summary.durationSec).toBe(1);
});

test('the playback copy holds every track, also one with channels in opposite phase', async () => {
  const path = await createFilteredFile('[0]pan=stereo|c0=c0|c1=-1*c0;[1]adelay=5s', 'mp4');
  const summary = await readAudio(path, async audio =>
    readAudio(await writePlaybackCopy(audio, signal), summarizeAudio)
  );
  expect(summary).toEqual({ durationSec: 8, speechStartsSec: [0, 5] });
});

test('the playback copy has its index before its audio', async () => {
  const bytes = await readAudio(await createSpeechFile(3, 'wav'), async audio =>
    readFile(await writePlaybackCopy(audio, signal))
  );
  expect(bytes.toString('latin1')).toMatch(/moov.*mdat/s);
});
