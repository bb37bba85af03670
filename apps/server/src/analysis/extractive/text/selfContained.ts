import { getContentWords, isContentWord, isNoun } from './contentWords';
import type { Sentence } from './sentences';
import { isWord, type Token } from './tokenizer';

const MIN_CONTENT_WORDS = 3;
const MIN_QUESTION_CONTENT_WORDS = 2;
const ANAPHORS = new Set(
  'he she it they him her them his its their this that these those'.split(' ')
);
const CONTINUATION_PATTERN =
  /^(?:(?:um|uh|oh|well|and|but|so) )*(?:yes|yeah|yep|nope|or|because|cause|since|which|otherwise|instead)\b/;

/** True when a reader needs neither the preceding sentence nor the question. */
export function isSelfContained(sentence: Sentence): boolean {
  const words = sentence.tokens.filter(isWord);
  const firstVerbIndex = words.findIndex(isVerb);
  const firstNounIndex = words.findIndex(token => isNoun(token) && isContentWord(token));
  const hasSubject = words
    .slice(0, Math.max(firstVerbIndex, 0))
    .some(token => token.partOfSpeech === 'PRON' || (isNoun(token) && isContentWord(token)));
  return (
    hasSubject &&
    firstNounIndex >= 0 &&
    !words.slice(0, firstNounIndex).some(isAnaphor) &&
    words.filter(isContentWord).length >= MIN_CONTENT_WORDS &&
    !CONTINUATION_PATTERN.test(sentence.normalText) &&
    !/^no ?,/i.test(sentence.text)
  );
}

/** Keeps the sentence that introduces a question only when the question depends on it. */
export function shortenQuestion(questionSentences: Sentence[]): Sentence[] {
  const isSpecific = (sentences: Sentence[]): boolean =>
    getContentWords(sentences).length >= MIN_QUESTION_CONTENT_WORDS;
  const question = questionSentences.slice(-1);
  return !isSpecific(question) && isSpecific(questionSentences.slice(0, -1))
    ? questionSentences
    : question;
}

function isVerb(token: Token): boolean {
  return token.partOfSpeech === 'VERB' || token.partOfSpeech === 'AUX';
}

function isAnaphor(token: Token): boolean {
  return ANAPHORS.has(token.normal) && token.partOfSpeech !== 'SCONJ';
}
