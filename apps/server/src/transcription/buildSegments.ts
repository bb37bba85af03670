import { UNSPACED_SCRIPTS } from '@quotepin/core';
import { sortBy, uniq } from 'es-toolkit';

import type { NewSegment } from '../transcripts/replaceTranscript';
import type { AttributedWord } from './assignSpeakers';

const LOW_CONFIDENCE_THRESHOLD = 0.5;

const MAX_SEGMENT_DURATION_MS = 30_000;
/** A segment of this duration ends at the next sentence boundary. */
const TARGET_SEGMENT_DURATION_MS = 8000;
const SHORT_PAUSE_MS = 300;
const LONG_PAUSE_MS = 1000;
/** Ends a segment even inside a sentence. */
const MAX_PAUSE_MS = 3000;

const SENTENCE_END_PATTERN = /\p{Sentence_Terminal}[\p{Pe}\p{Pf}"']*$/u;
const ABBREVIATION_PATTERN = /^(Mr|Mrs|Ms|Dr|Prof|St|vs|\p{Lu}|(\p{L}\.)+\p{L})\.$/u;

/** The two ranges are CJK punctuation and full-width forms. */
const UNSPACED_CHARACTER = `[${UNSPACED_SCRIPTS}\u3000-\u303f\uff00-\uff65]`;
const UNSPACED_END_PATTERN = new RegExp(`${UNSPACED_CHARACTER}$`, 'u');
const UNSPACED_START_PATTERN = new RegExp(`^${UNSPACED_CHARACTER}`, 'u');

function isSentenceEnd(wordText: string): boolean {
  return SENTENCE_END_PATTERN.test(wordText) && !ABBREVIATION_PATTERN.test(wordText);
}

/** Where the engine writes no punctuation, a short pause is the only sign of a sentence boundary. */
function canAppendWord(
  segment: NewSegment,
  word: AttributedWord,
  hasPunctuation: boolean
): boolean {
  const pauseMs = word.startMs - segment.endMs;
  if (word.speaker !== segment.speaker || pauseMs >= MAX_PAUSE_MS) return false;
  if (word.endMs - segment.startMs > MAX_SEGMENT_DURATION_MS) return false;
  const isSentenceBoundary = hasPunctuation
    ? isSentenceEnd(segment.words.at(-1)?.text ?? '')
    : pauseMs >= SHORT_PAUSE_MS;
  const isShort = segment.endMs - segment.startMs < TARGET_SEGMENT_DURATION_MS;
  return !isSentenceBoundary || (isShort && pauseMs < LONG_PAUSE_MS);
}

function appendWord(
  segment: NewSegment,
  { text, startMs, endMs, confidence }: AttributedWord
): void {
  const previousText = segment.words.at(-1)?.text;
  const needsSpace =
    previousText && !UNSPACED_END_PATTERN.test(previousText) && !UNSPACED_START_PATTERN.test(text);
  if (confidence < LOW_CONFIDENCE_THRESHOLD)
    segment.lowConfidenceWordIdx.push(segment.words.length);
  segment.words.push({ text, startMs, endMs });
  segment.text += needsSpace ? ` ${text}` : text;
  segment.endMs = Math.max(segment.endMs, endMs);
}

function splitIntoSegments(words: AttributedWord[]): NewSegment[] {
  const hasPunctuation = words.some(word => isSentenceEnd(word.text));
  const segments: NewSegment[] = [];
  for (const word of words) {
    let segment = segments.at(-1);
    if (!segment || !canAppendWord(segment, word, hasPunctuation)) {
      const { speaker, startMs, endMs } = word;
      segment = { speaker, startMs, endMs, text: '', words: [], lowConfidenceWordIdx: [] };
      segments.push(segment);
    }
    appendWord(segment, word);
  }
  return segments;
}

/**
 * Builds each channel group's segments separately, so that simultaneous speech is not interleaved
 * word by word. Speakers are numbered in order of first appearance.
 */
export function buildSegments(wordsByGroup: AttributedWord[][]): NewSegment[] {
  const segments = sortBy(wordsByGroup.flatMap(splitIntoSegments), ['startMs']);
  const speakers = uniq(segments.map(segment => segment.speaker));
  return segments.map(segment => ({
    ...segment,
    speaker: `Speaker ${speakers.indexOf(segment.speaker) + 1}`,
  }));
}
