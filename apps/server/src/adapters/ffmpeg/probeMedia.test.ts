import { randomUUID } from 'node:crypto';
import { copyFile, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, expect, test } from 'vitest';

import { createFilteredFile, createSpeechFile } from '../../../../../tests/support/mediaFixtures';
import { probeMedia } from './probeMedia';

const { signal } = new AbortController();
const directory = await mkdtemp(join(tmpdir(), 'quotepin-probe-'));
afterAll(() => rm(directory, { recursive: true }));

async function probeBytes(bytes, extension = 'mp3') {
  const path = join(directory, `${randomUUID()}.${extension}`);
  await writeFile(path, bytes);
  return probeMedia(path, signal);
}

test('a text file is unsupported', async () => {
  await expect(probeBytes('Interview notes\n'.repeat(100))).rejects.toMatchObject({
    code: 'unsupported_media',
  });
});

test.each([
  ['concat', 'ffconcat version 1.0\nfile other.aac\n'],
  ['m3u8', '#EXTM3U\n#EXT-X-TARGETDURATION:3\n#EXTINF:3,\nother.aac\n#EXT-X-ENDLIST\n'],
])('a %s playlist does not open the file that it names', async (extension, playlist) => {
  await copyFile(await createSpeechFile(3, 'aac'), join(directory, 'other.aac'));
  await expect(probeBytes(playlist, extension)).rejects.toMatchObject({
    code: 'unsupported_media',
  });
});

test('an M4A that ends before its index is truncated', async () => {
  const bytes = await readFile(await createSpeechFile(6, 'm4a'));
  await expect(probeBytes(bytes.subarray(0, bytes.length / 2))).rejects.toMatchObject({
    code: 'truncated_media',
  });
});

test('a DS2 file is an unsupported dictation format', async () => {
  await expect(probeBytes('\x03ds2'.padEnd(2048, '\0'), 'ds2')).rejects.toMatchObject({
    code: 'unsupported_dictation_format',
  });
});

test('a video without sound has no audio track', async () => {
  const path = await createFilteredFile('color=s=16x16:d=1', 'mp4', ['-c:v', 'mpeg4', '-an']);
  await expect(probeMedia(path, signal)).rejects.toMatchObject({ code: 'no_audio_track' });
});

test('a file whose timestamps pass 10 hours is too long', async () => {
  const path = await createFilteredFile("[0]asetpts='PTS+gte(T,1)*11*3600/TB'", 'mkv', [
    '-c:a',
    'flac',
  ]);
  await expect(probeMedia(path, signal)).rejects.toMatchObject({ code: 'media_too_long' });
});

test('a track in an unknown codec is skipped', async () => {
  const bytes = await readFile(
    await createFilteredFile('[0]asplit', 'mov', ['-c:a:1', 'pcm_alaw'])
  );
  bytes.write('zzzz', bytes.lastIndexOf('alaw'));
  expect((await probeBytes(bytes, 'mov')).audioTracks).toMatchObject([{ streamIndex: 0 }]);
});

test('a video track makes the file a video', async () => {
  expect((await probeMedia(await createSpeechFile(3, 'mp4'), signal)).hasVideo).toBe(true);
});

test('a cover picture does not make the file a video', async () => {
  const path = await createFilteredFile('[0]anull;color=s=16x16:r=1:d=1', 'mp3', ['-c:v', 'mjpeg']);
  expect((await probeMedia(path, signal)).hasVideo).toBe(false);
});
