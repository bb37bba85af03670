import type { Segment, Word } from '@quotepin/contracts';
import { diffArrays } from 'diff';

import { UNSPACED_SCRIPTS } from '../language';
import { type LocatedWord, locateWords, type SegmentText } from '../wordRanges';

/** A word of a script with spaces, or any other single character. */
const TOKEN_PATTERN = new RegExp(`[^\\s${UNSPACED_SCRIPTS}]+|[^]`, 'gu');
/** Bounds the quadratic cost of the diff. A larger edit counts as a full rewrite. */
const MAX_EDITED_TOKEN_COUNT = 500;

/** Returns the words that the edit left untouched, with their ranges in `newText`. */
function findKeptWords(segment: SegmentText, newText: string): LocatedWord[] {
  const splitTokens = (text: string): string[] => text.match(TOKEN_PATTERN) ?? [];
  const changes = diffArrays(splitTokens(segment.text), splitTokens(newText), {
    maxEditLength: MAX_EDITED_TOKEN_COUNT,
  });
  const oldWords = locateWords(segment);
  const keptWords: LocatedWord[] = [];
  let oldOffset = 0;
  let newOffset = 0;
  for (const { value, added, removed } of changes ?? []) {
    const { length } = value.join('');
    if (!added && !removed) {
      const shift = newOffset - oldOffset;
      const wordsInRun = oldWords.filter(
        ({ start, end }) => start >= oldOffset && end <= oldOffset + length
      );
      keptWords.push(
        ...wordsInRun.map(word => ({ ...word, start: word.start + shift, end: word.end + shift }))
      );
    }
    if (!added) oldOffset += length;
    if (!removed) newOffset += length;
  }
  return keptWords;
}

/** Spreads the words of `text` evenly from `startMs` to `endMs`. */
function interpolateWords(text: string, startMs: number, endMs: number): Word[] {
  const wordTexts = text.match(/\S+/g) ?? [];
  const getTimeMs = (index: number): number =>
    startMs + Math.round((Math.max(0, endMs - startMs) * index) / wordTexts.length);
  return wordTexts.map((wordText, index) => ({
    text: wordText,
    startMs: getTimeMs(index),
    endMs: getTimeMs(index + 1),
  }));
}

/** Untouched words keep their times and low confidence. Typed words fill the time between them. */
export function realignWords(segment: Segment, newText: string): SegmentText {
  const words: Word[] = [];
  const lowConfidenceWordIdx: number[] = [];
  let offset = 0;
  let timeMs = segment.startMs;
  for (const { word, start, end, isLowConfidence } of findKeptWords(segment, newText)) {
    words.push(...interpolateWords(newText.slice(offset, start), timeMs, word.startMs));
    if (isLowConfidence) lowConfidenceWordIdx.push(words.length);
    words.push(word);
    offset = end;
    timeMs = word.endMs;
  }
  words.push(...interpolateWords(newText.slice(offset), timeMs, segment.endMs));
  return { text: newText, words, lowConfidenceWordIdx };
}
