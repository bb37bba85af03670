import { execFileSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';

import { expect, test } from 'vitest';

import { createMediaFile } from '../../../../tests/support/mediaFixtures';
import { runInTemporaryDirectory } from '../adapters/temporaryDirectory';
import { cutClip } from './cutClip';

const SAMPLES_PER_MS = 16;

function decodeClip(clip) {
  return runInTemporaryDirectory(async directory => {
    await writeFile(`${directory}/clip.m4a`, clip);
    const bytes = execFileSync('ffmpeg', [
      '-v',
      'error',
      '-i',
      `${directory}/clip.m4a`,
      '-t',
      '2',
      '-f',
      's16le',
      '-',
    ]);
    return new Int16Array(new Uint8Array(bytes).buffer);
  });
}

test('a clip starts at startMs, not at the previous AAC frame', async () => {
  const toneAt10Seconds = await createMediaFile(
    ['-f', 'lavfi', '-i', 'sine=sample_rate=16000:duration=5,adelay=10s'],
    'm4a'
  );
  const samples = await decodeClip(await cutClip(toneAt10Seconds, 9530));
  const toneStartMs = samples.findIndex(sample => sample > 2000) / SAMPLES_PER_MS;
  expect(toneStartMs).toBeCloseTo(470, -1);
});
