import { type TextRange, UNSPACED_SCRIPTS } from '@quotepin/core';

const UNSPACED_SCRIPT_PATTERN = new RegExp(`[${UNSPACED_SCRIPTS}]`, 'u');

/** The end of a separator that belongs to the next word, such as an opening quote or a `$`. */
const WORD_PREFIX_PATTERN = /(«\s)?(?<=\s)\S*$|[\p{Ps}\p{Pi}]*$/u;

/** `[BLANK_AUDIO]`, `<|nospeech|>`, music notes, and the `>>` of broadcast captions. */
const TAG_PATTERN = /\[[^\]]*\]|<\|[^|]*\|>|[♪♫]|>>/gu;

/** `(coughs)` or `*laughs*` between sentences. Inside one it can be speech, as in `Rule 12(b)`. */
const SOUND_DESCRIPTION_PATTERN =
  /(?<=(^|\p{Sentence_Terminal})\s*)([(（*][\p{L}\p{M} ]{2,}[)）*]\s*)+/gu;

const wordSegmenter = new Intl.Segmenter('und', { granularity: 'word' });

export interface TextWord {
  /** With its punctuation. */
  text: string;
  /** Without its punctuation. */
  range: TextRange;
}

/** Overwrites tags with spaces, which keeps the offsets of the other characters. */
function maskNonSpeechTags(text: string): string {
  const maskTag = (tag: string): string => ' '.repeat(tag.length);
  return text.replace(TAG_PATTERN, maskTag).replace(SOUND_DESCRIPTION_PATTERN, maskTag);
}

/** The segmenter also splits `follow-up` and `9:05`. Only a script without spaces needs that. */
function findWordRanges(text: string): TextRange[] {
  const ranges: TextRange[] = [];
  for (const { segment, index, isWordLike } of wordSegmenter.segment(text)) {
    if (!isWordLike) continue;
    const end = index + segment.length;
    const previousRange = ranges.at(-1);
    if (previousRange && isSingleWord(text.slice(previousRange.start, end)))
      previousRange.end = end;
    else ranges.push({ start: index, end });
  }
  return ranges;
}

function isSingleWord(text: string): boolean {
  return !/\s/.test(text) && !UNSPACED_SCRIPT_PATTERN.test(text);
}

/** Returns the spoken words of a segment's text. */
export function splitWords(segmentText: string): TextWord[] {
  const text = maskNonSpeechTags(segmentText);
  const ranges = findWordRanges(text);
  const startOffsets = ranges.map((range, index) => {
    const previousEnd = ranges[index - 1]?.end;
    if (previousEnd === undefined) return 0;
    return previousEnd + text.slice(previousEnd, range.start).search(WORD_PREFIX_PATTERN);
  });
  return ranges.map((range, index) => ({
    text: text
      .slice(startOffsets[index], startOffsets[index + 1])
      .replace(/\s+/g, ' ')
      .trim(),
    range,
  }));
}
