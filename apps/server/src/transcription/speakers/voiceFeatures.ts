import { range } from 'es-toolkit';

import { SAMPLES_PER_MS } from '../../adapters/speech/speechRecognizer';
import {
  flagForegroundFrames,
  FRAME_SAMPLE_COUNT,
  isVoiced,
  splitFrames,
} from '../../adapters/speech/voicing';
import type { TimeSpan } from '../../db/tables/transcriptionRuns';
import { COEFFICIENT_COUNT, computeMfcc, type Mfcc } from './mfcc';

/** Overlapping frames would cost time and storage, and add little about the speaker. */
const FRAME_STEP_MS = 40;
/** The encoding stores a word's frame count in one byte. */
const MAX_WORD_FRAME_COUNT = 255;

interface SpeechFrame {
  centerMs: number;
  mfcc: Mfcc;
}

/** Returns the foreground frames in or beside voiced sound. Noise would cluster as a speaker. */
export function computeSpeechFrames(samples: Int16Array): SpeechFrame[] {
  const frames = splitFrames(samples, FRAME_STEP_MS);
  const foregroundFlags = flagForegroundFrames(frames);
  const voicedFlags = frames.map((frame, index) => foregroundFlags[index] && isVoiced(frame));
  return frames.flatMap((frame, index) => {
    const isNearVoicedFrame =
      voicedFlags[index - 1] || voicedFlags[index] || voicedFlags[index + 1];
    if (!foregroundFlags[index] || !isNearVoicedFrame) return [];
    const centerMs = index * FRAME_STEP_MS + FRAME_SAMPLE_COUNT / SAMPLES_PER_MS / 2;
    return { centerMs, mfcc: computeMfcc(frame) };
  });
}

/**
 * Summarizes the voices of one chunk. The times of `words` are relative to the first sample.
 * The result holds the frame count of each word, then the MFCCs of all those frames.
 */
export function extractVoiceFeatures(samples: Int16Array, words: TimeSpan[]): Uint8Array {
  const frames = computeSpeechFrames(samples);
  const framesByWord = words.map(({ startMs, endMs }) =>
    frames
      .filter(({ centerMs }) => startMs <= centerMs && centerMs < endMs)
      .slice(0, MAX_WORD_FRAME_COUNT)
  );
  return Buffer.concat([
    Uint8Array.from(framesByWord, wordFrames => wordFrames.length),
    ...framesByWord.flat().map(({ mfcc }) => new Uint8Array(mfcc)),
  ]);
}

/** Returns the frames of each of the `wordCount` words that `voiceFeatures` was extracted for. */
export function decodeVoiceFeatures(voiceFeatures: Uint8Array, wordCount: number): Mfcc[][] {
  const coefficients = new Int8Array(voiceFeatures.subarray(wordCount));
  const frames = range(0, coefficients.length, COEFFICIENT_COUNT).map(offset =>
    coefficients.subarray(offset, offset + COEFFICIENT_COUNT)
  );
  return range(wordCount).map(wordIndex => frames.splice(0, voiceFeatures[wordIndex] ?? 0));
}
