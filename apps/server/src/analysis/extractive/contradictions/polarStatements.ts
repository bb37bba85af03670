import type { TextRange } from '@quotepin/core';

import type { Sentence } from '../text/sentences';
import type { Token } from '../text/tokenizer';
import type { Turn } from '../text/turns';
import { type Clause, splitClauses } from './clauses';
import { type Proposition, readProposition } from './propositions';
import { getPolarAnswer } from './questions';
import type { PolarStatement } from './statement';
import { collectTerms, getEventWords, getSentenceWords } from './terms';

const CONTEXT_WEIGHT = 0.7;

export function findPolarStatements(turn: Turn): PolarStatement[] {
  const statementSentences = turn.sentences.filter(sentence => !sentence.isQuestion);
  return [
    ...readPolarAnswer(turn),
    ...statementSentences.flatMap(sentence => readClauses(sentence, turn)),
  ];
}

/** `No.` denies what the question asks, and `I did.` affirms it. */
function readPolarAnswer(turn: Turn): PolarStatement[] {
  const answer = getPolarAnswer(turn);
  const [question, sentence] = [turn.questionSentences.at(-1), turn.sentences[0]];
  if (!answer || !question || !sentence?.tokens[0]) return [];

  const clauses = splitClauses(question).filter(({ tokens }) => getEventWords(tokens).length > 0);
  const clause = clauses.find(({ tokens }) => tokens[0]?.partOfSpeech === 'AUX') ?? clauses[0];
  const proposition = clause && readProposition(clause, question);
  // A "yes" to "You didn't sign it?" is ambiguous.
  if (!proposition || (clause.negator && answer === 'yes')) return [];
  return [
    {
      turn,
      sentence,
      range: getTokenRange(sentence.tokens[0]),
      terms: collectTerms([[proposition.words, 1]]),
      isAboutSpeaker: proposition.subjectPronoun === 'you' && !/\bwe\b/.test(sentence.normalText),
      isNegative: answer === 'no',
      proposition,
    },
  ];
}

function readClauses(sentence: Sentence, turn: Turn): PolarStatement[] {
  const questionSentences = sentence === turn.sentences[0] ? turn.questionSentences : [];
  const contextWords = getSentenceWords([sentence, ...questionSentences]);
  return splitClauses(sentence).flatMap(clause => {
    const { negator } = clause;
    const proposition = readProposition(clause, sentence);
    if (!proposition || (negator && !isDenial(clause, proposition))) return [];
    // "You had the keys." puts a claim to the listener, as a question does.
    if (!negator && proposition.subjectPronoun === 'you') return [];
    return {
      turn,
      sentence,
      range: getTokenRange(negator ?? proposition.predicate),
      // A denial covers its own words only. An affirmation can leave some of them to its context.
      terms: collectTerms([
        [proposition.words, 1],
        [negator ? [] : contextWords, CONTEXT_WEIGHT],
      ]),
      isAboutSpeaker: proposition.subjectPronoun === 'i',
      isNegative: negator !== undefined,
      proposition,
    };
  });
}

/** False for `It is not practical`, which names no subject, and for `He did not pay until June`. */
function isDenial({ tokens }: Clause, { words, subjectPronoun }: Proposition): boolean {
  const hasSubject = words.length > 1 || subjectPronoun !== undefined;
  return hasSubject && !tokens.some(token => token.normal === 'until');
}

function getTokenRange({ offset, text }: Token): TextRange {
  return { start: offset, end: offset + text.length };
}
