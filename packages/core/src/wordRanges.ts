import type { Segment } from '@quotepin/contracts';

/** A half-open range of UTF-16 offsets. */
export interface TextRange {
  start: number;
  end: number;
}

/** Returns the ranges of `segment.text` that hold the words in `lowConfidenceWordIdx`. */
export function findLowConfidenceRanges(
  segment: Pick<Segment, 'text' | 'words' | 'lowConfidenceWordIdx'>
): TextRange[] {
  const ranges: TextRange[] = [];
  let offset = 0;
  for (const [index, word] of segment.words.entries()) {
    const start = segment.text.indexOf(word.text, offset);
    offset = start + word.text.length;
    if (segment.lowConfidenceWordIdx.includes(index)) ranges.push({ start, end: offset });
  }
  return ranges;
}
