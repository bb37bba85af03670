import { takeRightWhile } from 'es-toolkit';

import type { Sentence } from '../text/sentences';
import { joinNormalWords } from '../text/tokenizer';
import type { Turn } from '../text/turns';
import { extractValues } from '../values/extractValues';
import { isEventName } from '../values/isEventName';
import type { Value } from '../values/value';
import { type Clause, splitClauses } from './clauses';
import { getDimension } from './compareValues';
import { applyCorrections } from './corrections';
import { addAskedUnit, getExpectedKind, getPolarAnswer } from './questions';
import type { ValueStatement } from './statement';
import { getEventWords, isInRange } from './terms';
import { collectValueTerms, EARLIER_TURN_WEIGHTS } from './valueContext';

const ABOUT_SPEAKER_PATTERN =
  /\bhow (?:long have|old are) you\b|\bi (?:am|have (?:been|lived|worked))\b/;
/** The reply to `And if it had rained?` states no fact. `If you know, when…` supposes nothing. */
const SUPPOSITION_PATTERN =
  /^(?:(?:and|but|so|what) )*(?:if(?! you (?:know|recall|remember|can))|suppose|supposing)\b/;
/** `It did not arrive until June` and `we had no heat for a week` do state their values. */
const NEGATION_ENDING_WORDS = ['until', 'till', 'for', 'since'];

/** Returns the values that the speakers of one document state as facts and do not correct. */
export function findValueStatements(turns: Turn[]): ValueStatement[] {
  const statementsByTurn = new Map(
    turns.map(turn => [
      turn,
      getAssertedSentences(turn).flatMap(sentence => readValues(sentence, turn)),
    ])
  );
  const statements = turns.flatMap((turn, turnIndex) =>
    (statementsByTurn.get(turn) ?? []).map(statement => {
      // The words up to an earlier value of the same dimension describe that value, not this one.
      const earlierTurns = takeRightWhile(
        turns.slice(Math.max(turnIndex - EARLIER_TURN_WEIGHTS.length, 0), turnIndex),
        earlierTurn =>
          !statementsByTurn
            .get(earlierTurn)
            ?.some(({ value }) => getDimension(value) === getDimension(statement.value))
      );
      return { ...statement, terms: collectValueTerms(statement, earlierTurns) };
    })
  );
  return applyCorrections(statements);
}

/** A `yes` asserts the question that it answers: `You signed on March 3rd?` */
function getAssertedSentences(turn: Turn): Sentence[] {
  if (SUPPOSITION_PATTERN.test(turn.questionSentences.at(-1)?.normalText ?? '')) return [];
  const confirmedQuestions = getPolarAnswer(turn) === 'yes' ? turn.questionSentences.slice(-1) : [];
  return [...confirmedQuestions, ...turn.sentences.filter(sentence => !sentence.isQuestion)];
}

function readValues(sentence: Sentence, turn: Turn): Omit<ValueStatement, 'terms'>[] {
  const values = extractValues(sentence, getExpectedKind(turn));
  const clauses = values.length > 0 ? splitClauses(sentence) : [];
  const statements = values.flatMap(value => {
    const clause = clauses.findLast(({ tokens }) => tokens.some(token => token.offset < value.end));
    if (
      !clause ||
      clause.isHypothetical ||
      isNegated(value, clause) ||
      isEventName(value, clause.tokens)
    )
      return [];
    const exchangeTokens = [...turn.questionSentences, clause].flatMap(({ tokens }) => tokens);
    return {
      turn,
      sentence,
      range: value,
      isAboutSpeaker: ABOUT_SPEAKER_PATTERN.test(joinNormalWords(exchangeTokens)),
      value: addAskedUnit(value, turn),
      clauseWords: getEventWords(clause.tokens).filter(word => !isInRange(word, value)),
    };
  });
  const sentenceValues = statements.map(statement => statement.value);
  return statements.map(statement => ({ ...statement, sentenceValues }));
}

function isNegated(value: Value, { tokens, negator }: Clause): boolean {
  const precedingTokens = tokens.filter(token => token.offset < value.start);
  return (
    precedingTokens.some(token => token === negator) &&
    !precedingTokens.some(token => NEGATION_ENDING_WORDS.includes(token.normal))
  );
}
