import type { TextRange } from '@quotepin/core';
import { clamp } from 'es-toolkit';

import type { RecognizedWord } from '../speechRecognizer';
import { type AlignedToken, alignTokens } from './alignTokens';
import { removeRepetitionLoops } from './removeRepetitionLoops';
import type { WhisperSegment, WhisperToken, WhisperTranscription } from './requestTranscription';
import { splitWords } from './splitWords';

const PUNCTUATION_TOKEN_PATTERN = /^[\p{P}\s]*$/u;

/** Returns the segments, each with its tokens. OpenAI's format lists those at the top level. */
function getSegments(transcription: WhisperTranscription, durationMs: number): WhisperSegment[] {
  const { text, segments, words } = transcription;
  if (!segments?.length) return [{ text, start: 0, end: durationMs / 1000, words }];
  const findSegment = ({ start, end }: WhisperToken): WhisperSegment | undefined => {
    const middleSec = ((start ?? 0) + (end ?? 0)) / 2;
    return segments.findLast(segment => segment.start <= middleSec) ?? segments[0];
  };
  return segments.map(segment => ({
    ...segment,
    words: segment.words ?? words?.filter(word => findSegment(word) === segment),
  }));
}

/** Interpolates the time of a text offset between the nearest tokens, or the segment's ends. */
function estimateTimeSec(segment: WhisperSegment, tokens: AlignedToken[], offset: number): number {
  const previousToken = tokens.findLast(token => token.range.end <= offset);
  const nextToken = tokens.find(token => token.range.start >= offset);
  const startOffset = previousToken?.range.end ?? segment.text.search(/\S/);
  const endOffset = nextToken?.range.start ?? segment.text.length;
  const startSec = previousToken?.end ?? segment.start;
  const endSec = nextToken?.start ?? segment.end;
  const fraction = (offset - startOffset) / Math.max(endOffset - startOffset, 1);
  return startSec + fraction * (endSec - startSec);
}

function hasOverlap(first: TextRange, second: TextRange): boolean {
  return first.start < second.end && second.start < first.end;
}

/** A word is as uncertain as its least probable token. */
function getConfidence(segment: WhisperSegment, wordTokens: WhisperToken[]): number {
  const probabilities = wordTokens.flatMap(token => token.probability ?? []);
  const confidence =
    probabilities.length > 0 ? Math.min(...probabilities) : Math.exp(segment.avg_logprob ?? 0);
  return clamp(confidence, 0, 1);
}

function extractSegmentWords(segment: WhisperSegment): RecognizedWord[] {
  // The time of a punctuation token covers the pause after its word.
  const tokens = alignTokens(segment.text, segment.words ?? []).filter(
    token => !PUNCTUATION_TOKEN_PATTERN.test(token.word)
  );
  const timedTokens = tokens.filter(token => typeof token.start === 'number');
  return splitWords(segment.text).map(({ text, range }) => {
    const wordTokens = tokens.filter(token => hasOverlap(token.range, range));
    const startSec = wordTokens[0]?.start ?? estimateTimeSec(segment, timedTokens, range.start);
    const endSec = wordTokens.at(-1)?.end ?? estimateTimeSec(segment, timedTokens, range.end);
    const speaker = wordTokens[0]?.speaker ?? segment.speaker;
    return {
      text,
      startMs: Math.round(startSec * 1000),
      endMs: Math.round(endSec * 1000),
      confidence: getConfidence(segment, wordTokens),
      ...(speaker && { speaker }),
    };
  });
}

/** Whisper pads its input to 30 s, and its times can run backwards or into that padding. */
function clampWordTimes(words: RecognizedWord[], durationMs: number): RecognizedWord[] {
  let startMs = 0;
  return words.map(word => {
    startMs = clamp(word.startMs, startMs, durationMs);
    return { ...word, startMs, endMs: clamp(word.endMs, startMs, durationMs) };
  });
}

/** Returns the spoken words in the transcription of `durationMs` of audio. */
export function extractWords(
  transcription: WhisperTranscription,
  durationMs: number
): RecognizedWord[] {
  const words = getSegments(transcription, durationMs).flatMap(extractSegmentWords);
  return clampWordTimes(removeRepetitionLoops(words), durationMs);
}
