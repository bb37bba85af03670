import type { Segment, Word } from '@quotepin/contracts';

/** A half-open range of UTF-16 offsets. */
export interface TextRange {
  start: number;
  end: number;
}

export type SegmentText = Pick<Segment, 'text' | 'words' | 'lowConfidenceWordIdx'>;

export interface LocatedWord extends TextRange {
  word: Word;
  isLowConfidence: boolean;
}

/** Returns each word with its range in `segment.text`. */
export function locateWords({ text, words, lowConfidenceWordIdx }: SegmentText): LocatedWord[] {
  let offset = 0;
  return words.map((word, index) => {
    const start = text.indexOf(word.text, offset);
    offset = start + word.text.length;
    return { word, start, end: offset, isLowConfidence: lowConfidenceWordIdx.includes(index) };
  });
}

export function findLowConfidenceRanges(segment: SegmentText): TextRange[] {
  return locateWords(segment)
    .filter(word => word.isLowConfidence)
    .map(({ start, end }) => ({ start, end }));
}
