import type { Subtitles, Word } from '@quotepin/contracts';
import { sortBy } from 'es-toolkit';

import { ApiError } from '../http/apiError';
import type { NewSegment } from '../transcripts/replaceTranscript';
import { assignCueSpeakers } from './assignCueSpeakers';
import { joinCues, type Utterance } from './joinCues';
import { parseCues } from './parseCues';

const CJK_PUNCTUATION_PATTERN = /[。、，]/;
const CJK_SPACE_PATTERN = /(?<=[\u3001-\u9FFF，]) (?=[\u3001-\u9FFF])/g;

/** In Chinese and Japanese a line break is no space, unless spaces stand in for punctuation. */
function joinWords(words: Word[]): string {
  const text = words.map(word => word.text).join(' ');
  return CJK_PUNCTUATION_PATTERN.test(text) ? text.replace(CJK_SPACE_PATTERN, '') : text;
}

function createSegment({ speaker, words }: Utterance): NewSegment {
  return {
    speaker,
    startMs: Math.min(...words.map(word => word.startMs)),
    endMs: Math.max(...words.map(word => word.endMs)),
    text: joinWords(words),
    words,
    lowConfidenceWordIdx: [],
  };
}

/** Returns segments sorted by `startMs`, or throws `invalid_subtitles` with the cause. */
export function parseSubtitles({ format, content }: Subtitles): NewSegment[] {
  const cues = assignCueSpeakers(parseCues(content), format);
  if (cues.length === 0) throw new ApiError('invalid_subtitles', 'Every cue is empty');
  return sortBy(joinCues(cues).map(createSegment), ['startMs']);
}
