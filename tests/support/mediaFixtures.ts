// Jest loads this module as CommonJS, so it uses neither import.meta nor server code.
import { execFile } from 'node:child_process';
import { createHash, randomUUID } from 'node:crypto';
import { mkdir, readFile, rename } from 'node:fs/promises';
import { tmpdir, userInfo } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';

/** "The contract was signed on the third of March.", synthesised with flite. */
export const CONTRACT_CLIP_PATH = resolve('tests/fixtures/contract-sentence.flac');
/** "The police arrived at the house after midnight.", in another flite voice. */
const POLICE_CLIP_PATH = resolve('tests/fixtures/police-sentence.flac');

const FIXTURE_DIRECTORY = join(tmpdir(), `quotepin-fixtures-${userInfo().uid}`);
const CLIP_SAMPLE_RATE_HZ = 16_000;
const SENTENCE_PERIOD_SEC = 3;

const AAC_ARGUMENTS = ['-c:a', 'aac', '-aac_coder', 'fast', '-b:a', '48k'];
const VIDEO_ARGUMENTS = ['-f', 'lavfi', '-i', 'color=size=16x16:rate=1', '-c:v', 'mpeg4'];
const ENCODER_ARGUMENTS = {
  wav: [],
  mp3: ['-b:a', '48k'],
  aac: AAC_ARGUMENTS,
  m4a: AAC_ARGUMENTS,
  mp4: [...VIDEO_ARGUMENTS, ...AAC_ARGUMENTS],
};

/**
 * Runs ffmpeg with `ffmpegArguments` and returns the temporary path of its output. Equal arguments
 * share one path, so test runs do not accumulate files. Copy the file to change or delete it.
 */
export async function createMediaFile(
  ffmpegArguments: string[],
  extension: string
): Promise<string> {
  const name = createHash('sha256').update(JSON.stringify(ffmpegArguments)).digest('hex');
  const path = join(FIXTURE_DIRECTORY, `${name.slice(0, 16)}.${extension}`);
  const partialPath = join(FIXTURE_DIRECTORY, `${randomUUID()}.${extension}`);
  await mkdir(FIXTURE_DIRECTORY, { recursive: true });
  await promisify(execFile)('ffmpeg', ['-v', 'error', ...ffmpegArguments, partialPath]);
  await rename(partialPath, path);
  return path;
}

/** Creates a file in which the contract sentence starts every 3 s. `aac` is ADTS; `mp4` has video. */
export function createSpeechFile(
  durationSec: number,
  extension: keyof typeof ENCODER_ARGUMENTS
): Promise<string> {
  const periodSampleCount = SENTENCE_PERIOD_SEC * CLIP_SAMPLE_RATE_HZ;
  const filter = `apad=whole_len=${periodSampleCount},aloop=loop=-1:size=${periodSampleCount},asetpts=N/SR/TB`;
  return createMediaFile(
    [
      '-i',
      CONTRACT_CLIP_PATH,
      ...ENCODER_ARGUMENTS[extension],
      '-af',
      filter,
      '-t',
      `${durationSec}`,
    ],
    extension
  );
}

/** Renders an ffmpeg filter graph in which `[0]` is the contract clip and `[1]` the police clip. */
export function createFilteredFile(
  filterGraph: string,
  extension: string,
  outputArguments: string[] = []
): Promise<string> {
  const inputArguments = ['-i', CONTRACT_CLIP_PATH, '-i', POLICE_CLIP_PATH];
  return createMediaFile(
    [...inputArguments, '-filter_complex', filterGraph, ...outputArguments],
    extension
  );
}

export async function createFilteredSamples(filterGraph: string): Promise<Int16Array> {
  const bytes = await readFile(await createFilteredFile(filterGraph, 'pcm', ['-f', 's16le']));
  return new Int16Array(new Uint8Array(bytes).buffer);
}
