import type { TextRange } from '../wordRanges';
import { createTimeLookup } from './createTimeLookup';
import type { ExportedSegment } from './exportedTranscript';

export interface Caption {
  speaker: string;
  startMs: number;
  endMs: number;
  lines: string[];
}

interface CaptionRange extends TextRange {
  /** Equal to `start` while the caption has one line. */
  lastLineStart: number;
}

const MAX_LINE_WIDTH = 42;
/** What a long speaker label leaves of the first line. */
const MIN_LINE_WIDTH = 16;
const MAX_CAPTION_DURATION_MS = 7000;

const WIDE_CHARACTER_PATTERN = /[\u3000-\u9FFF\uAC00-\uD7A3\uFF01-\uFF60]/g;
const UNSPACED_CHARACTERS = ['Han', 'Hiragana', 'Katakana', 'Thai', 'Lao', 'Khmer', 'Myanmar']
  .map(script => `\\p{Script=${script}}`)
  .join('');
/** A word, or one character of an unspaced script with its marks and punctuation. */
const UNBREAKABLE_TEXT_PATTERN = new RegExp(
  `[${UNSPACED_CHARACTERS}][\\p{M}\\p{Lm}\\p{Po}\\p{Pe}]*|[^\\s${UNSPACED_CHARACTERS}]+`,
  'gu'
);

function measureWidth(text: string): number {
  return text.length + (text.match(WIDE_CHARACTER_PATTERN)?.length ?? 0);
}

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Splits a segment into captions of up to two lines. A label takes `labelWidth` of each first line. */
export function splitCaptions(segment: ExportedSegment, labelWidth: number): Caption[] {
  const { text } = segment;
  const getTimeMs = createTimeLookup(segment);
  const firstLineWidth = Math.max(MAX_LINE_WIDTH - labelWidth, MIN_LINE_WIDTH);

  function extendRange(range: CaptionRange, word: TextRange): CaptionRange | undefined {
    if (getTimeMs(word.end) - getTimeMs(range.start) > MAX_CAPTION_DURATION_MS) return undefined;
    const hasOneLine = range.lastLineStart === range.start;
    const maxWidth = hasOneLine ? firstLineWidth : MAX_LINE_WIDTH;
    if (measureWidth(text.slice(range.lastLineStart, word.end)) <= maxWidth)
      return { ...range, end: word.end };
    return hasOneLine ? { ...range, lastLineStart: word.start, end: word.end } : undefined;
  }

  const ranges: CaptionRange[] = [];
  for (const match of text.matchAll(UNBREAKABLE_TEXT_PATTERN)) {
    const word = { start: match.index, end: match.index + match[0].length };
    const lastRange = ranges.at(-1);
    const extendedRange = lastRange && extendRange(lastRange, word);
    if (extendedRange) ranges[ranges.length - 1] = extendedRange;
    else ranges.push({ ...word, lastLineStart: word.start });
  }

  return ranges.map(({ start, lastLineStart, end }) => ({
    speaker: collapseWhitespace(segment.speaker),
    startMs: getTimeMs(start),
    // A cue must end after it starts.
    endMs: Math.max(getTimeMs(end), getTimeMs(start) + 1),
    lines: [text.slice(start, lastLineStart), text.slice(lastLineStart, end)]
      .map(collapseWhitespace)
      .filter(line => line !== ''),
  }));
}
