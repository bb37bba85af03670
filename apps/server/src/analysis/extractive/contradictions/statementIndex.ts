import { orderBy } from 'es-toolkit';

import type { Statement } from './statement';
import { discountByCoverage, type TermMatcher } from './termMatcher';

/** Returns the indexed statements of other documents that can describe the event of `query`. */
type CandidateFinder<T> = (query: Statement, requiredEvidence: number) => T[];

/** In a small scope, this many statements are all candidates: a paraphrase can share no stem. */
const MAX_EXHAUSTIVE_COUNT = 30;
const MAX_CANDIDATE_COUNT = 5;
/** A stem in more statements than this identifies no event. */
const MAX_POSTING_COUNT = 100;
/** The share of the required evidence that must come from equal stems, not from related words. */
const MIN_EXACT_SHARE = 0.7;

export function createStatementIndex<T extends Statement>(
  statements: T[],
  matcher: TermMatcher
): CandidateFinder<T> {
  const postingsByStem = new Map<string, T[]>();
  for (const statement of statements) {
    for (const stem of statement.terms.keys()) {
      if (!postingsByStem.has(stem)) postingsByStem.set(stem, []);
      postingsByStem.get(stem)?.push(statement);
    }
  }

  function sumExactEvidence(query: Statement): Map<T, number> {
    const evidenceByStatement = new Map<T, number>();
    for (const [stem, { word, weight }] of query.terms) {
      const postings = postingsByStem.get(stem) ?? [];
      if (postings.length === 0 || postings.length > MAX_POSTING_COUNT) continue;
      const information = weight * matcher.getInformation(word);
      for (const statement of postings) {
        const evidence = information * (statement.terms.get(stem)?.weight ?? 0);
        evidenceByStatement.set(statement, (evidenceByStatement.get(statement) ?? 0) + evidence);
      }
    }
    return evidenceByStatement;
  }

  return (query, requiredEvidence) => {
    const isInOtherDocument = ({ sentence }: T): boolean =>
      sentence.document !== query.sentence.document;
    if (statements.length <= MAX_EXHAUSTIVE_COUNT && matcher.isSmallScope)
      return statements.filter(isInOtherDocument);
    const totalInformation = matcher.getTotalInformation(query.terms);
    const isSufficient = (evidence: number): boolean =>
      matcher.isSmallScope ||
      discountByCoverage(evidence, totalInformation) >= requiredEvidence * MIN_EXACT_SHARE;
    const candidates = [...sumExactEvidence(query)].filter(
      ([statement, evidence]) => isSufficient(evidence) && isInOtherDocument(statement)
    );
    return orderBy(candidates, [([, evidence]) => evidence], ['desc'])
      .slice(0, MAX_CANDIDATE_COUNT)
      .map(([statement]) => statement);
  };
}
