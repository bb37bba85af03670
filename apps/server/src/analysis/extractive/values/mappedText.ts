import type { TextRange } from '@quotepin/core';

/** Rewritten text, with the range of the source text that each of its characters stands for. */
export interface MappedText {
  text: string;
  sourceRanges: TextRange[];
}

export type Replacer = (match: RegExpExecArray) => string;

export function createMappedText(text: string): MappedText {
  const sourceRanges = Array.from({ length: text.length }, (_, start) => ({
    start,
    end: start + 1,
  }));
  return { text, sourceRanges };
}

export function getMatchRange(match: RegExpExecArray): TextRange {
  return { start: match.index, end: match.index + match[0].length };
}

export function getSourceRange({ sourceRanges }: MappedText, { start, end }: TextRange): TextRange {
  return { start: sourceRanges[start]?.start ?? 0, end: sourceRanges[end - 1]?.end ?? 0 };
}

/** Replaces every match of the global `pattern`. */
export function replaceMatches(input: MappedText, pattern: RegExp, replacer: Replacer): MappedText {
  let { text, sourceRanges } = input;
  // The last match is replaced first, so that the indexes of the others stay valid.
  for (const match of [...text.matchAll(pattern)].reverse()) {
    const { start, end } = getMatchRange(match);
    const replacement = replacer(match);
    const sourceRange = getSourceRange(input, { start, end });
    const replacementRanges = Array<TextRange>(replacement.length).fill(sourceRange);
    text = text.slice(0, start) + replacement + text.slice(end);
    sourceRanges = sourceRanges.toSpliced(start, end - start, ...replacementRanges);
  }
  return { text, sourceRanges };
}
