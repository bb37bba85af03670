import { maxBy, partition } from 'es-toolkit';

import { getDenialEvidence } from './denialEvidence';
import type { Conflict, PolarStatement } from './statement';
import { createStatementIndex } from './statementIndex';
import type { TermMatcher } from './termMatcher';

const MIN_EVIDENCE = 2.5;
/** Among more statements than this, chance matches are likelier and more evidence is required. */
const BASE_STATEMENT_COUNT = 60;
const EVIDENCE_PER_LOG_COUNT = 3;

/** Pairs each denial, first, with the statement that best affirms what it denies. */
export function findDenials(
  statements: PolarStatement[],
  matcher: TermMatcher
): Conflict<PolarStatement>[] {
  const [denials, affirmations] = partition(statements, statement => statement.isNegative);
  const findCandidates = createStatementIndex(affirmations, matcher);
  const requiredEvidence = Math.max(
    MIN_EVIDENCE,
    EVIDENCE_PER_LOG_COUNT * Math.log(statements.length / BASE_STATEMENT_COUNT)
  );
  return denials.flatMap(denial => {
    const conflicts = findCandidates(denial, requiredEvidence)
      .map((affirmation): Conflict<PolarStatement> => ({
        kind: 'denial',
        statements: [denial, affirmation],
        score: getDenialEvidence(denial, affirmation, matcher) / requiredEvidence,
      }))
      .filter(conflict => conflict.score >= 1);
    return maxBy(conflicts, conflict => conflict.score) ?? [];
  });
}
