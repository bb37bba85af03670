import { getExpectedKind, isAnswer } from './questions';
import type { ValueStatement } from './statement';
import type { TermMatcher } from './termMatcher';
import type { Terms } from './terms';

/** Each is too little for a finding without a shared term. */
const SAME_MONTH_EVIDENCE = 0.5;
const ASKED_VALUES_EVIDENCE = 0.45;
/** Applies when the statements match only in the words around their clauses. */
const CONTEXT_ONLY_FACTOR = 0.5;
/** Applies when neither statement answers a question. Interviewers return to the same events. */
const UNASKED_FACTOR = 0.6;

/** Returns the evidence, in nats, that two statements give a value of the same event. */
export function getEventEvidence(
  first: ValueStatement,
  second: ValueStatement,
  matcher: TermMatcher
): number {
  const evidence =
    getTermEvidence(first.terms, second.terms, matcher) + getFormEvidence(first, second);
  const isContextOnly =
    isClauseUnmatched(first, second, matcher) || isClauseUnmatched(second, first, matcher);
  const isAsked = [first, second].some(({ sentence, turn }) => isAnswer(sentence, turn));
  return evidence * (isContextOnly ? CONTEXT_ONLY_FACTOR : 1) * (isAsked ? 1 : UNASKED_FACTOR);
}

/** The shared information, discounted when it is a small part of what the statements say. */
function getTermEvidence(first: Terms, second: Terms, matcher: TermMatcher): number {
  const shared = Math.min(
    matcher.getSharedInformation(first, second),
    matcher.getSharedInformation(second, first)
  );
  const total = Math.sqrt(matcher.getTotalInformation(first) * matcher.getTotalInformation(second));
  return shared === 0 ? 0 : shared * Math.sqrt(shared / total);
}

function getFormEvidence(first: ValueStatement, second: ValueStatement): number {
  const getMonth = ({ value }: ValueStatement): number | undefined =>
    value.kind === 'date' ? value.month : undefined;
  if (getMonth(first) !== undefined && getMonth(first) === getMonth(second))
    return SAME_MONTH_EVIDENCE;
  return getExpectedKind(first.turn) && getExpectedKind(second.turn) ? ASKED_VALUES_EVIDENCE : 0;
}

function isClauseUnmatched(
  { clauseWords }: ValueStatement,
  { terms }: ValueStatement,
  matcher: TermMatcher
): boolean {
  return (
    clauseWords.length > 1 &&
    !clauseWords.some(word =>
      matcher.isGeneric(word) ? terms.get(word.stem)?.weight === 1 : matcher.hasMatch(word, terms)
    )
  );
}
