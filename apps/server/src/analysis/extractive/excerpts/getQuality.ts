import type { Sentence } from '../text/sentences';
import { isWord, type Token } from '../text/tokenizer';
import type { Excerpt } from './excerpt';

const FILLER_PATTERN = /\b(?:u[mh]+|m{2,}|you know|i mean|(?:sort|kind) of)\b/g;
/** A repeated word or word pair, or a word cut off after its first letter. */
const STUTTER_PATTERN = /(?<!\S)(?:(\S+(?: \S+)?) \1|[b-hj-z])(?!\S)/g;
const CONVERSATIONAL_PATTERN = /\b(?:you|maybe|if|here|not know|i guess)\b/g;
const PROCEDURAL_PATTERN =
  /\b(?:hello|objection|good (?:morning|afternoon)|welcome|thanks?|sorry|please|(?:excuse|forgive|let) me|i am (?:gonna|\w+ing))\b/;
const DANGLING_PARTS_OF_SPEECH = ['DET', 'CCONJ', 'SCONJ', 'INTJ'];

/** Statements of fact are rich in articles and prepositions, and small talk is not. */
const PHRASE_DENSITY_WEIGHT = 3;
const MINOR_DEFECT_FACTOR = 0.96;
const MAJOR_DEFECT_FACTOR = 0.65;

/** Scores fluent, complete sentences about the subject itself above fragments and small talk. */
export function getQuality({ citedSentences, isByInterviewer }: Excerpt): number {
  const sentenceQuality = Math.min(...citedSentences.map(getSentenceQuality));
  return sentenceQuality * (isByInterviewer ? MAJOR_DEFECT_FACTOR : 1);
}

function getSentenceQuality({ text, normalText, tokens }: Sentence): number {
  const minorDefects = [FILLER_PATTERN, STUTTER_PATTERN, CONVERSATIONAL_PATTERN].flatMap(
    pattern => normalText.match(pattern) ?? []
  );
  const hasStart = !/^\p{Ll}/u.test(text);
  const hasEnd =
    /(?<![.—-])[.!?]["'”’)]*$/.test(text) &&
    !DANGLING_PARTS_OF_SPEECH.includes(tokens.findLast(isWord)?.partOfSpeech ?? '');
  const majorDefects = [!hasStart, !hasEnd, PROCEDURAL_PATTERN.test(normalText)].filter(Boolean);
  const phraseDensity = tokens.filter(startsPhrase).length / tokens.length;
  return (
    Math.exp(PHRASE_DENSITY_WEIGHT * phraseDensity) *
    MINOR_DEFECT_FACTOR ** minorDefects.length *
    MAJOR_DEFECT_FACTOR ** majorDefects.length
  );
}

function startsPhrase({ partOfSpeech }: Token): boolean {
  return partOfSpeech === 'DET' || partOfSpeech === 'ADP';
}
