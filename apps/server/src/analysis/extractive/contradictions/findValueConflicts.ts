import { groupBy } from 'es-toolkit';

import { canBeSameEvent } from './canBeSameEvent';
import { compareValues, getDimension } from './compareValues';
import { getEventEvidence } from './eventEvidence';
import type { Conflict, ValueStatement } from './statement';
import { createStatementIndex } from './statementIndex';
import type { TermMatcher } from './termMatcher';

/** In nats. One shared rare word gives about 2. */
const MIN_EVIDENCE = 0.55;
/** In a scope of more statements than this, chance matches are likelier and need more evidence. */
const BASE_SCOPE_SIZE = 14;
/** This many sentences add as much to the scope's size as one statement. */
const SENTENCES_PER_STATEMENT = 60;
const EVIDENCE_PER_LOG_SIZE = 1.8;
/** A match counts only if its score is this share of the best score of both its statements. */
const MIN_BEST_SCORE_SHARE = 0.75;

export function findValueConflicts(
  statements: ValueStatement[],
  matcher: TermMatcher
): Conflict<ValueStatement>[] {
  const groups = Object.values(groupBy(statements, ({ value }) => getDimension(value)));
  return groups
    .flatMap(group => keepBestMatches(findMatches(group, matcher)))
    .filter(
      ({ statements: [first, second] }) =>
        !isRepeatedIn(first, second) && !isRepeatedIn(second, first)
    );
}

/** Any value of the other sentence counts: `$900` agrees with `It rose from $500 to $900`. */
function isRepeatedIn({ value }: ValueStatement, { sentenceValues }: ValueStatement): boolean {
  return sentenceValues.some(otherValue => compareValues(value, otherValue) === 'equal');
}

/** Returns the pairs that describe one event, whether or not their values agree. */
function findMatches(
  statements: ValueStatement[],
  matcher: TermMatcher
): Conflict<ValueStatement>[] {
  const findCandidates = createStatementIndex(statements, matcher);
  const scopeSize = statements.length + matcher.sentenceCount / SENTENCES_PER_STATEMENT;
  const requiredEvidence = Math.max(
    MIN_EVIDENCE,
    EVIDENCE_PER_LOG_SIZE * Math.log(scopeSize / BASE_SCOPE_SIZE)
  );
  return statements.flatMap(first =>
    findCandidates(first, requiredEvidence)
      .filter(second => compareValues(first.value, second.value) !== 'incomparable')
      .filter(second => canBeSameEvent(first, second, matcher))
      .map((second): Conflict<ValueStatement> => ({
        // A bare number is a count unless the other statement gives it a unit.
        kind: first.value.kind === 'count' ? second.value.kind : first.value.kind,
        statements: [first, second],
        score: getEventEvidence(first, second, matcher) / requiredEvidence,
      }))
      .filter(match => match.score >= 1)
  );
}

/** A statement describes one event, so a much better match rules out its other matches. */
function keepBestMatches(matches: Conflict<ValueStatement>[]): Conflict<ValueStatement>[] {
  const bestScores = new Map<ValueStatement, number>();
  for (const { statements, score } of matches) {
    for (const statement of statements)
      bestScores.set(statement, Math.max(score, bestScores.get(statement) ?? 0));
  }
  return matches.filter(({ statements, score }) =>
    statements.every(statement => score >= MIN_BEST_SCORE_SHARE * (bestScores.get(statement) ?? 0))
  );
}
