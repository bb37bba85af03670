import { windowed } from 'es-toolkit';

import { getSquaredDistance, type Mfcc } from './mfcc';
import { listFrames, type SpeechWindow } from './speechWindows';

const SEQUENCE_FRAME_COUNT = 8;
const SEQUENCE_STEP_FRAME_COUNT = 4;
/** A copy is offset by at most half a frame step, so it is nearer than the next frame is. */
const MAX_COPY_DISTANCE_RATIO = 0.6;

/** Compares `sequence` with `frames` from `offset` on. Stops early once the sum exceeds `limit`. */
function getSequenceDistance(
  sequence: Mfcc[],
  frames: Mfcc[],
  offset: number,
  limit: number
): number {
  let total = 0;
  for (let index = 0; index < sequence.length && total <= limit; index++) {
    const first = sequence[index];
    const second = frames[offset + index];
    total += first && second ? getSquaredDistance(first, second) : Infinity;
  }
  return total;
}

function containsCopy(frames: Mfcc[], sequence: Mfcc[]): boolean {
  const oneStepDistance = getSequenceDistance(sequence.slice(1), sequence, 0, Infinity);
  const limit = MAX_COPY_DISTANCE_RATIO * oneStepDistance;
  return frames.some((_, offset) => getSequenceDistance(sequence, frames, offset, limit) <= limit);
}

/**
 * Drops each window that repeats earlier audio, such as a looped announcement. The copies would be
 * each other's nearest neighbors, and so form a cluster of their own.
 */
export function dropRepeatedWindows<Window extends SpeechWindow>(
  windows: Window[],
  earlierWindows: SpeechWindow[] = []
): Window[] {
  const uniqueWindows: Window[] = [];
  const uniqueFrames = listFrames(earlierWindows);
  for (const window of windows) {
    const length = Math.min(SEQUENCE_FRAME_COUNT, window.frames.length);
    const sequences = windowed(window.frames, length, SEQUENCE_STEP_FRAME_COUNT);
    if (sequences.some(sequence => containsCopy(uniqueFrames, sequence))) continue;
    uniqueWindows.push(window);
    uniqueFrames.push(...window.frames);
  }
  return uniqueWindows;
}
