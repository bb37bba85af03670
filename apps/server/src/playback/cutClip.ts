import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { CLIP_DURATION_MS } from '@quotepin/contracts';

import { runFfmpeg } from '../adapters/ffmpeg/runFfmpeg';
import { runInTemporaryDirectory } from '../adapters/temporaryDirectory';

const CLIP_TIMEOUT_MS = 30_000;

/** Copies CLIP_DURATION_MS of the playback copy without encoding. An MP4 edit list makes the start exact. */
export function cutClip(playbackPath: string, startMs: number): Promise<Buffer<ArrayBuffer>> {
  return runInTemporaryDirectory(async directory => {
    const clipPath = join(directory, 'clip.m4a');
    await runFfmpeg({
      inputPath: playbackPath,
      inputArguments: ['-ss', `${startMs}ms`],
      outputArguments: ['-t', `${CLIP_DURATION_MS}ms`, '-c', 'copy', clipPath],
      signal: AbortSignal.timeout(CLIP_TIMEOUT_MS),
    });
    return readFile(clipPath);
  });
}
