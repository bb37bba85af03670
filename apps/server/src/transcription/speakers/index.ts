// SCAFFOLD
import type { RecognizedWord } from '../../adapters/speech/speechRecognizer';

export interface VoiceChunk {
  /** The words that were passed to `extractVoiceFeatures`, with their times mapped to the recording. */
  words: RecognizedWord[];
  voiceFeatures: Uint8Array;
}

/** Summarizes the voices of one chunk. The times of `words` are relative to the first sample. */
export function extractVoiceFeatures(samples: Int16Array, words: RecognizedWord[]): Uint8Array {
  return new Uint8Array();
}

/**
 * Returns a speaker index for each word of each chunk, numbered from 0 in order of first appearance.
 * A null `speakerCount` is estimated.
 */
export function clusterSpeakers(chunks: VoiceChunk[], speakerCount: number | null): number[][] {
  return chunks.map(chunk => chunk.words.map(() => 0));
}
