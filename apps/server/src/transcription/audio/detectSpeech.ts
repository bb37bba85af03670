import type { TimeSpan } from '../../db/tables/transcriptionRuns';
import { FRAME_DURATION_MS } from './frameLevels';

/** Speech falls to the noise floor at least once in this time; a steady sound does not. */
const NOISE_WINDOW_FRAME_COUNT = 2000 / FRAME_DURATION_MS;
const MIN_LEVEL_ABOVE_NOISE_DB = 5;
/** Shorter than any syllable, longer than a click. */
const MIN_SYLLABLE_FRAME_COUNT = 80 / FRAME_DURATION_MS;
/** Keeps the weak consonants around the detected syllables. */
const PADDING_MS = 400;

/**
 * Takes the higher of the minimum levels before and after the frame, so that the start or the end
 * of a steady noise does not count as speech.
 */
function getNoiseFloor(levels: Uint8Array, frameIndex: number): number {
  let minimumBefore = Infinity;
  let minimumAfter = Infinity;
  for (let distance = 0; distance <= NOISE_WINDOW_FRAME_COUNT; distance++) {
    const levelBefore = levels[frameIndex - distance];
    const levelAfter = levels[frameIndex + distance];
    // A recording can start or end inside a word, so the other side replaces a missing frame.
    minimumBefore = Math.min(minimumBefore, levelBefore ?? levelAfter ?? Infinity);
    minimumAfter = Math.min(minimumAfter, levelAfter ?? levelBefore ?? Infinity);
  }
  return Math.max(minimumBefore, minimumAfter);
}

/**
 * Returns the padded spans in which the level rises above the local noise floor. The threshold is
 * relative, so a quiet speaker is detected and a loud steady noise is not.
 */
export function detectSpeech(levels: Uint8Array): TimeSpan[] {
  const spans: TimeSpan[] = [];
  const durationMs = levels.length * FRAME_DURATION_MS;
  let activeFrameCount = 0;
  levels.forEach((level, frameIndex) => {
    const isActive = level >= getNoiseFloor(levels, frameIndex) + MIN_LEVEL_ABOVE_NOISE_DB;
    activeFrameCount = isActive ? activeFrameCount + 1 : 0;
    if (activeFrameCount < MIN_SYLLABLE_FRAME_COUNT) return;

    const frameEndMs = (frameIndex + 1) * FRAME_DURATION_MS;
    const startMs = Math.max(0, frameEndMs - activeFrameCount * FRAME_DURATION_MS - PADDING_MS);
    const endMs = Math.min(durationMs, frameEndMs + PADDING_MS);
    const lastSpan = spans.at(-1);
    if (lastSpan && startMs <= lastSpan.endMs) lastSpan.endMs = endMs;
    else spans.push({ startMs, endMs });
  });
  return spans;
}
