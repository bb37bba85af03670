import { clamp, minBy, range } from 'es-toolkit';

import type { TimeSpan } from '../../db/tables/transcriptionRuns';
import { FRAME_DURATION_MS, getMeanLevel } from './frameLevels';
import { getDurationMs, getMidpointMs } from './timeSpans';

const MAX_CHUNK_DURATION_MS = 30_000;
/** Half of a pause that is longer than the closure of a stop consonant. */
const PAUSE_RADIUS_MS = 160;

/** Cuts a span that exceeds a chunk at the quietest pause in the second half of each chunk. */
function splitAtPauses(span: TimeSpan, levels: Uint8Array): TimeSpan[] {
  const parts: TimeSpan[] = [];
  let { startMs } = span;
  while (span.endMs - startMs > MAX_CHUNK_DURATION_MS) {
    const latestCutMs = startMs + MAX_CHUNK_DURATION_MS;
    const candidates = range(startMs + MAX_CHUNK_DURATION_MS / 2, latestCutMs, FRAME_DURATION_MS);
    const getPauseLevel = (timeMs: number): number =>
      getMeanLevel(levels, { startMs: timeMs - PAUSE_RADIUS_MS, endMs: timeMs + PAUSE_RADIUS_MS });
    const endMs = minBy(candidates, getPauseLevel) ?? latestCutMs;
    parts.push({ startMs, endMs });
    startMs = endMs;
  }
  return [...parts, { startMs, endMs: span.endMs }];
}

/** Packs `speechSpans`, in order, into chunks of at most 30 s. Returns the spans of each chunk. */
export function packChunks(speechSpans: TimeSpan[], levels: Uint8Array): TimeSpan[][] {
  const chunks: TimeSpan[][] = [];
  let remainingMs = 0;
  for (const span of speechSpans.flatMap(speechSpan => splitAtPauses(speechSpan, levels))) {
    if (getDurationMs(span) > remainingMs) {
      chunks.push([]);
      remainingMs = MAX_CHUNK_DURATION_MS;
    }
    chunks.at(-1)?.push(span);
    remainingMs -= getDurationMs(span);
  }
  return chunks;
}

/**
 * Converts a word's times in a chunk to times in the recording. The word is confined to the span
 * that holds its midpoint, so it never extends across removed silence.
 */
export function mapToRecording(word: TimeSpan, spans: TimeSpan[]): TimeSpan {
  const midpointMs = getMidpointMs(word);
  let spanOffsetMs = 0;
  for (const span of spans) {
    if (midpointMs < spanOffsetMs + getDurationMs(span) || span === spans.at(-1)) {
      const mapTime = (timeMs: number): number =>
        clamp(Math.round(span.startMs + timeMs - spanOffsetMs), span.startMs, span.endMs);
      return { startMs: mapTime(word.startMs), endMs: mapTime(word.endMs) };
    }
    spanOffsetMs += getDurationMs(span);
  }
  throw new RangeError('spans must not be empty');
}
