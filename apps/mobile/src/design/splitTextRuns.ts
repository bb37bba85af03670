import type { TextRange } from '@quotepin/core';
import { uniq } from 'es-toolkit';

export interface TextRun {
  start: number;
  text: string;
  isHighlighted: boolean;
  isUnderlined: boolean;
}

function containsOffset(ranges: TextRange[], offset: number): boolean {
  return ranges.some(range => range.start <= offset && offset < range.end);
}

/** Splits `text` at every range boundary, so that each run has one style. Ranges may overlap. */
export function splitTextRuns(
  text: string,
  highlightRanges: TextRange[],
  underlineRanges: TextRange[]
): TextRun[] {
  const boundaries = [...highlightRanges, ...underlineRanges].flatMap(range => [
    range.start,
    range.end,
  ]);
  const starts = uniq([0, ...boundaries])
    .filter(offset => offset < text.length)
    .sort((first, second) => first - second);
  return starts.map((start, index) => ({
    start,
    text: text.slice(start, starts[index + 1]),
    isHighlighted: containsOffset(highlightRanges, start),
    isUnderlined: containsOffset(underlineRanges, start),
  }));
}
