import type { TextRange } from '@quotepin/core';
import { takeWhile } from 'es-toolkit';

import type { Sentence } from '../text/sentences';
import type { Token } from '../text/tokenizer';
import type { Turn } from '../text/turns';

import { type Clause, splitClauses } from './clauses';
import { getPolarAnswer } from './questions';
import type { PolarStatement } from './statement';
import { collectTerms, getEventWords, getSentenceWords } from './terms';

/** `I did not see it` and `I do not remember` deny nothing about the event. */
const MENTAL_STATE_WORDS = new Set(
  'see hear notice know remember recall think believe understand mind care want mean sure idea'.split(
    ' '
  )
);
/** These start an adjunct, which is not part of what a clause denies. */
const ADJUNCT_MARKERS = new Set(['as', 'before', 'after']);
const CONTEXT_WEIGHT = 0.7;

export function findPolarStatements(turn: Turn): PolarStatement[] {
  const questionWords = getSentenceWords(turn.questionSentences);
  const clauseStatements = turn.sentences
    .filter(sentence => !sentence.isQuestion)
    .flatMap((sentence, index) => {
      const contextWords = [
        ...getEventWords(sentence.tokens),
        ...(index === 0 ? questionWords : []),
      ];
      return splitClauses(sentence).map(clause => readClause(clause, contextWords, sentence, turn));
    });
  return [readPolarAnswer(turn), ...clauseStatements].filter(statement => statement !== undefined);
}

/** `No.` denies what the question asks, and `I did.` affirms it. */
function readPolarAnswer(turn: Turn): PolarStatement | undefined {
  const answer = getPolarAnswer(turn);
  const [question, sentence] = [turn.questionSentences.at(-1), turn.sentences[0]];
  if (!answer || !question || !sentence?.tokens[0]) return undefined;

  const clauses = splitClauses(question).filter(({ tokens }) => getEventWords(tokens).length > 0);
  const clause = clauses.find(({ tokens }) => tokens[0]?.partOfSpeech === 'AUX') ?? clauses[0];
  // A "yes" to "You didn't sign it?" is ambiguous.
  if (!clause || clause.isHypothetical || (clause.negator && answer === 'yes')) return undefined;
  const tokens = removeAdjunct(clause.tokens);
  const words = getEventWords(tokens);
  const predicate = findPredicate(words, tokens);
  return (
    predicate && {
      turn,
      sentence,
      range: getTokenRange(sentence.tokens[0]),
      terms: collectTerms([[words, 1]]),
      isAboutSpeaker: hasSubject('you', tokens, predicate) && !/\bwe\b/.test(sentence.normalText),
      isNegative: answer === 'no',
      predicate,
      propositionSentence: question,
    }
  );
}

function readClause(
  clause: Clause,
  contextWords: Token[],
  sentence: Sentence,
  turn: Turn
): PolarStatement | undefined {
  const { negator, isHypothetical } = clause;
  const tokens = negator ? removeAdjunct(clause.tokens) : clause.tokens;
  // "It did not arrive until June" dates the arrival, and does not deny it.
  if (isHypothetical || (negator && tokens.some(token => token.normal === 'until')))
    return undefined;
  const words = getEventWords(tokens);
  const predicate = findPredicate(
    words.filter(word => word.offset >= (negator?.offset ?? 0)),
    tokens
  );
  return (
    predicate && {
      turn,
      sentence,
      range: getTokenRange(negator ?? predicate),
      // A denial covers its own words only. An affirmation can leave some of them to its context.
      terms: collectTerms([
        [words, 1],
        [negator ? [] : contextWords, CONTEXT_WEIGHT],
      ]),
      isAboutSpeaker: hasSubject('i', tokens, predicate),
      isNegative: negator !== undefined,
      predicate,
      propositionSentence: sentence,
    }
  );
}

function removeAdjunct(tokens: Token[]): Token[] {
  return takeWhile(tokens, (token, index) => index === 0 || !ADJUNCT_MARKERS.has(token.normal));
}

/** Returns undefined for a clause without a verb, and for one about a mental state. */
function findPredicate(words: Token[], clauseTokens: Token[]): Token | undefined {
  const hasVerb = clauseTokens.some(token => ['VERB', 'AUX'].includes(token.partOfSpeech));
  if (!hasVerb || clauseTokens.some(token => MENTAL_STATE_WORDS.has(token.lemma))) return undefined;
  return words.find(word => word.partOfSpeech === 'VERB') ?? words.at(-1);
}

function hasSubject(pronoun: string, tokens: Token[], predicate: Token): boolean {
  return tokens.some(token => token.normal === pronoun && token.offset < predicate.offset);
}

function getTokenRange({ offset, text }: Token): TextRange {
  return { start: offset, end: offset + text.length };
}
