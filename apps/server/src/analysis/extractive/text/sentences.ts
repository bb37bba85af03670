import type {
  AnalysisDocument,
  AnalysisSegment,
} from '../../../adapters/analyzer/transcriptAnalyzer';
import { detectQuestion } from './detectQuestion';
import { joinNormalWords, type Token, tokenizeSentences } from './tokenizer';

/** The part of a sentence that lies in one segment. */
export interface SentencePart {
  segment: AnalysisSegment;
  /** An exact substring of the segment's text. */
  quote: string;
  /** The index of `quote` in the segment's text. */
  segmentOffset: number;
  /** The index of `quote` in the sentence's text. */
  sentenceOffset: number;
}

export interface Sentence {
  document: AnalysisDocument;
  speaker: string;
  text: string;
  /** The words in normal form, without punctuation: `i did not sign`. */
  normalText: string;
  /** Several when the sentence spans subtitle cues. */
  parts: SentencePart[];
  /** Each `offset` is an index into `text`. */
  tokens: Token[];
  isQuestion: boolean;
}

const SENTENCE_END_PATTERN = /[.?!…]["'”’)]*\s*$/;
const MAX_SEGMENTS_PER_GROUP = 12;
const MIN_PUNCTUATED_SEGMENT_RATIO = 0.15;

export function splitSentences(document: AnalysisDocument): Sentence[] {
  return groupSegments(document.segments).flatMap(segments => {
    const groupText = segments.map(segment => segment.text).join(' ');
    return tokenizeSentences(groupText).map(({ start, end, tokens }) => {
      const text = groupText.slice(start, end);
      const normalText = joinNormalWords(tokens);
      return {
        document,
        speaker: segments[0]?.speaker ?? '',
        text,
        normalText,
        parts: findParts(segments, start, end),
        tokens,
        isQuestion: detectQuestion(text, normalText, tokens),
      };
    });
  });
}

/**
 * Groups the segments across which a sentence continues. In a transcript without punctuation, the
 * segment boundaries are the only sentence boundaries, so each segment is its own group.
 */
function groupSegments(segments: AnalysisSegment[]): AnalysisSegment[][] {
  const punctuatedCount = segments.filter(({ text }) => /[.?!](\s|$)/.test(text)).length;
  const isPunctuated = punctuatedCount >= segments.length * MIN_PUNCTUATED_SEGMENT_RATIO;
  const groups: AnalysisSegment[][] = [];
  for (const segment of segments) {
    const group = groups.at(-1);
    if (isPunctuated && group && continuesGroup(group, segment)) group.push(segment);
    else groups.push([segment]);
  }
  return groups;
}

function continuesGroup(group: AnalysisSegment[], segment: AnalysisSegment): boolean {
  const previousSegment = group.at(-1);
  return (
    group.length < MAX_SEGMENTS_PER_GROUP &&
    previousSegment?.speaker === segment.speaker &&
    previousSegment.index + 1 === segment.index &&
    !SENTENCE_END_PATTERN.test(previousSegment.text)
  );
}

/** Maps a range of the segments' texts, joined by single spaces, back to the segments. */
function findParts(
  segments: AnalysisSegment[],
  startOffset: number,
  endOffset: number
): SentencePart[] {
  const parts: SentencePart[] = [];
  let groupOffset = 0;
  for (const segment of segments) {
    const segmentOffset = Math.max(startOffset - groupOffset, 0);
    const quote = segment.text.slice(segmentOffset, Math.max(endOffset - groupOffset, 0));
    const sentenceOffset = groupOffset + segmentOffset - startOffset;
    if (quote.trim()) parts.push({ segment, quote, segmentOffset, sentenceOffset });
    groupOffset += segment.text.length + 1;
  }
  return parts;
}
