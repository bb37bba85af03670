import { takeWhile } from 'es-toolkit';

import type { Sentence } from '../text/sentences';
import type { Token } from '../text/tokenizer';
import type { Clause } from './clauses';
import { getEventWords } from './terms';

/** What a clause affirms, denies or asks. */
export interface Proposition {
  sentence: Sentence;
  words: Token[];
  /** The main verb, or else the last of `words`. */
  predicate: Token;
  subjectPronoun: string | undefined;
  /** The subject of a verb that has an object: `nurse` in `The nurse called me`. */
  agentWords: Token[];
}

/** `I did not see it` and `I do not remember` deny nothing about the event. */
const MENTAL_STATE_WORDS = new Set(
  `see hear notice know remember recall think believe understand
  mind care want mean sure`.split(/\s+/)
);
/** `She refused to sign` and `she left without signing` do not affirm that she signed. */
const UNREALIZED_PATTERN =
  /\b(?:(?:refuse|decline|fail|forget|try|plan|intend|promise|suppose) to|deny|without)\b/;
const PERSONAL_PRONOUNS = new Set(['i', 'you', 'he', 'she', 'we', 'they', 'nobody']);
/** These start an adjunct, which is not part of what a clause denies or asks. */
const ADJUNCT_MARKERS = new Set(['as', 'before', 'after']);

/** Returns undefined for a clause that states no fact about an event. */
export function readProposition(clause: Clause, sentence: Sentence): Proposition | undefined {
  const { negator, isHypothetical } = clause;
  const tokens = negator || sentence.isQuestion ? removeAdjunct(clause.tokens) : clause.tokens;
  const hasVerb = tokens.some(token => ['VERB', 'AUX'].includes(token.partOfSpeech));
  const isMentalState = tokens.some(({ lemma, partOfSpeech }) =>
    partOfSpeech === 'NOUN' ? lemma === 'idea' : MENTAL_STATE_WORDS.has(lemma)
  );
  const isUnrealized = UNREALIZED_PATTERN.test(tokens.map(token => token.lemma).join(' '));
  if (isHypothetical || !hasVerb || isMentalState || isUnrealized) return undefined;

  const words = getEventWords(tokens);
  const scopeWords = words.filter(word => word.offset >= (negator?.offset ?? 0));
  const predicate = scopeWords.find(word => word.partOfSpeech === 'VERB') ?? scopeWords.at(-1);
  if (!predicate) return undefined;

  const precedesPredicate = (token: Token): boolean => token.offset < predicate.offset;
  const nextToken = tokens.find(token => token.offset > predicate.offset);
  const hasObject =
    predicate.partOfSpeech === 'VERB' &&
    ['PRON', 'DET'].includes(nextToken?.partOfSpeech ?? '') &&
    !tokens.filter(precedesPredicate).some(token => token.lemma === 'be');
  return {
    sentence,
    words,
    predicate,
    subjectPronoun: tokens
      .filter(precedesPredicate)
      .findLast(token => PERSONAL_PRONOUNS.has(token.normal))?.normal,
    agentWords: hasObject ? words.filter(precedesPredicate) : [],
  };
}

function removeAdjunct(tokens: Token[]): Token[] {
  return takeWhile(tokens, (token, index) => index === 0 || !ADJUNCT_MARKERS.has(token.normal));
}
