import { range } from 'es-toolkit';

import { type RecognizedWord, SAMPLES_PER_MS } from '../speechRecognizer';
import { FRAME_SAMPLE_COUNT, isVoiced } from '../voicing';

/** An unstressed word can lose its vowel, but the word beside it has one. */
const MARGIN_MS = 200;

/** PocketSphinx finds words in typing and breath. Speech has two consecutive voiced frames nearby. */
export function removeNoiseWords(words: RecognizedWord[], samples: Int16Array): RecognizedWord[] {
  const isVoicedAt = (offset: number): boolean =>
    isVoiced(samples.subarray(offset, offset + FRAME_SAMPLE_COUNT));

  return words.filter(({ startMs, endMs }) => {
    const startOffset = Math.max(0, startMs - MARGIN_MS) * SAMPLES_PER_MS;
    const endOffset = (endMs + MARGIN_MS) * SAMPLES_PER_MS - FRAME_SAMPLE_COUNT;
    return range(startOffset, endOffset, FRAME_SAMPLE_COUNT).some(
      offset => isVoicedAt(offset) && isVoicedAt(offset + FRAME_SAMPLE_COUNT)
    );
  });
}
