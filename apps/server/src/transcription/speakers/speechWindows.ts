import { sumBy } from 'es-toolkit';

import type { RecognizedWord } from '../../adapters/speech/speechRecognizer';
import type { Mfcc } from './mfcc';
import { decodeVoiceFeatures } from './voiceFeatures';

/** Long enough to hold several phonemes, and short enough to hold one speaker as a rule. */
export const WINDOW_FRAME_COUNT = 32;
export const MIN_WINDOW_FRAME_COUNT = 6;
const MIN_PAUSE_MS = 200;
/** Bounds the time of clustering, which is quadratic in frames and cubic in windows. */
const MAX_WINDOW_COUNT = 300;

export interface VoiceChunk {
  /** The words that were passed to `extractVoiceFeatures`, with their times mapped to the recording. */
  words: RecognizedWord[];
  voiceFeatures: Uint8Array;
}

export interface WordFeatures {
  /** The index of the word in the whole recording. */
  index: number;
  followsPause: boolean;
  frames: Mfcc[];
}

/** A short interval of speech, which is assumed to have one speaker. */
export interface SpeechWindow {
  frames: Mfcc[];
}

export interface WordWindow extends SpeechWindow {
  words: WordFeatures[];
}

/** Decodes one chunk at a time, so that a long recording is never decoded in memory as a whole. */
export function* iterateWords(chunks: VoiceChunk[]): Generator<WordFeatures> {
  let index = 0;
  let previousEndMs = -Infinity;
  for (const { words, voiceFeatures } of chunks) {
    const framesByWord = decodeVoiceFeatures(voiceFeatures, words.length);
    for (const [wordIndex, { startMs, endMs }] of words.entries()) {
      const followsPause = startMs - previousEndMs >= MIN_PAUSE_MS;
      yield { index: index++, followsPause, frames: framesByWord[wordIndex] ?? [] };
      previousEndMs = endMs;
    }
  }
}

export function listFrames(sources: (SpeechWindow | WordFeatures)[]): Mfcc[] {
  return sources.flatMap(source => source.frames);
}

function countFrames(words: WordFeatures[]): number {
  return sumBy(words, word => word.frames.length);
}

function* iterateWindows(chunks: VoiceChunk[]): Generator<WordFeatures[]> {
  let window: WordFeatures[] = [];
  for (const word of iterateWords(chunks)) {
    if (word.followsPause || countFrames(window) >= WINDOW_FRAME_COUNT) {
      if (countFrames(window) >= MIN_WINDOW_FRAME_COUNT) yield window;
      window = [];
    }
    window.push(word);
  }
  if (countFrames(window) >= MIN_WINDOW_FRAME_COUNT) yield window;
}

/** Groups the words into windows that contain no pause, and returns an evenly spaced sample. */
export function sampleWindows(chunks: VoiceChunk[]): WordWindow[] {
  const windowCount = Array.from(iterateWindows(chunks), countFrames).length;
  const stride = Math.max(1, windowCount / MAX_WINDOW_COUNT);
  const sample: WordWindow[] = [];
  let windowIndex = 0;
  for (const words of iterateWindows(chunks)) {
    if (windowIndex >= sample.length * stride) sample.push({ words, frames: listFrames(words) });
    windowIndex++;
  }
  return sample;
}
