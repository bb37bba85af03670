import type { Word } from '@quotepin/contracts';

import type { SpeakerCue } from './assignCueSpeakers';
import { splitCue } from './splitCue';

/** The words of one segment. */
export interface Utterance {
  speaker: string;
  words: Word[];
}

interface CueGroup extends Utterance {
  cueCount: number;
  lastCue: SpeakerCue;
}

const MAX_FRAGMENT_GAP_MS = 2000;
const MAX_JOINED_DURATION_MS = 30_000;
const MAX_JOINED_WORD_COUNT = 150;

const SENTENCE_END_PATTERN = /(?<!\b(?:Mr|Mrs|Ms|Dr|Prof))[\p{Sentence_Terminal}…]["'’”»」)\]]?$/u;

function splitWords(cue: SpeakerCue): Word[] {
  const words = cue.text.split(/\s+/).map(text => ({ text }));
  return splitCue(cue, words);
}

function groupFragments(cues: SpeakerCue[]): CueGroup[] {
  const groups: CueGroup[] = [];
  const lastGroupBySpeaker = new Map<string, CueGroup>();
  for (const cue of cues) {
    const group = lastGroupBySpeaker.get(cue.speaker);
    // A sentence continues past another speaker's interjection only when it never paused.
    const maxGapMs = group === groups.at(-1) ? MAX_FRAGMENT_GAP_MS : 0;
    if (
      group &&
      !SENTENCE_END_PATTERN.test(group.lastCue.text) &&
      cue.startMs - group.lastCue.endMs <= maxGapMs
    ) {
      group.words.push(...splitWords(cue));
      group.cueCount++;
      group.lastCue = cue;
    } else {
      const newGroup = { speaker: cue.speaker, words: splitWords(cue), cueCount: 1, lastCue: cue };
      groups.push(newGroup);
      lastGroupBySpeaker.set(cue.speaker, newGroup);
    }
  }
  return groups;
}

/** Captions break anywhere, so joined ones can run for minutes. This cuts at sentence ends. */
function splitLongGroup({ speaker, words }: CueGroup): Utterance[] {
  const utterances: Utterance[] = [];
  const pendingWords: Word[] = [];
  for (const word of words) {
    const [firstWord] = pendingWords;
    const isTooLong = firstWord && word.endMs - firstWord.startMs > MAX_JOINED_DURATION_MS;
    if (isTooLong || pendingWords.length === MAX_JOINED_WORD_COUNT) {
      const endIndex = pendingWords.findLastIndex(({ text }) => SENTENCE_END_PATTERN.test(text));
      const wordCount = endIndex === -1 ? pendingWords.length : endIndex + 1;
      utterances.push({ speaker, words: pendingWords.splice(0, wordCount) });
    }
    pendingWords.push(word);
  }
  return [...utterances, { speaker, words: pendingWords }];
}

/** Joins the cues that are fragments of one speaker's sentence. Any other cue stays whole. */
export function joinCues(cues: SpeakerCue[]): Utterance[] {
  return groupFragments(cues).flatMap(group =>
    group.cueCount === 1 ? [group] : splitLongGroup(group)
  );
}
