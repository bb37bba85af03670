import { open, stat } from 'node:fs/promises';

import { SAMPLES_PER_MS } from '../../adapters/speech/speechRecognizer';
import type { TimeSpan } from '../../db/tables/transcriptionRuns';
import { getDurationMs } from './timeSpans';

const BYTES_PER_MS = SAMPLES_PER_MS * Int16Array.BYTES_PER_ELEMENT;

export async function readPcmDurationMs(path: string): Promise<number> {
  return Math.floor((await stat(path)).size / BYTES_PER_MS);
}

/** Reads `span` of a mono PCM file. Samples past the end of the file are 0. */
export async function readSamples(path: string, span: TimeSpan): Promise<Int16Array> {
  const samples = new Int16Array(getDurationMs(span) * SAMPLES_PER_MS);
  const handle = await open(path);
  await handle
    .read(samples, 0, samples.byteLength, span.startMs * BYTES_PER_MS)
    .finally(() => handle.close());
  return samples;
}
