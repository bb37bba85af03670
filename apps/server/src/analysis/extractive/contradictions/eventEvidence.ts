import { isGeneric } from '../lexicon/wordSenses';
import { getExpectedKind, isAnswer } from './questions';
import type { ValueStatement } from './statement';
import { discountByCoverage, type TermMatcher } from './termMatcher';
import type { Terms } from './terms';

/** Too little for a finding without a shared term. */
const SAME_FORM_EVIDENCE = 0.4;
/** Applies when the statements match only in the words around their clauses. */
const CONTEXT_ONLY_FACTOR = 0.5;
/** Applies when neither statement answers a question. Interviewers return to the same events. */
const UNASKED_FACTOR = 0.6;
/** Applies to `last week`: an imported file's date need not be that of the conversation. */
const RELATIVE_DATE_FACTOR = 0.5;

/** Returns the evidence, in nats, that two statements give a value of the same event. */
export function getEventEvidence(
  first: ValueStatement,
  second: ValueStatement,
  matcher: TermMatcher
): number {
  const evidence =
    getTermEvidence(first.terms, second.terms, matcher) +
    (haveSameForm(first, second) ? SAME_FORM_EVIDENCE : 0);
  const isContextOnly =
    isClauseUnmatched(first, second, matcher) || isClauseUnmatched(second, first, matcher);
  const isAsked = [first, second].some(({ sentence, turn }) => isAnswer(sentence, turn));
  const isRelative = [first, second].some(
    ({ value }) => value.kind === 'date' && value.precision > 0
  );
  return (
    evidence *
    (isRelative ? RELATIVE_DATE_FACTOR : 1) *
    (isContextOnly ? CONTEXT_ONLY_FACTOR : 1) *
    (isAsked ? 1 : UNASKED_FACTOR)
  );
}

function getTermEvidence(first: Terms, second: Terms, matcher: TermMatcher): number {
  const shared = Math.min(
    matcher.getSharedInformation(first, second),
    matcher.getSharedInformation(second, first)
  );
  const total = Math.sqrt(matcher.getTotalInformation(first) * matcher.getTotalInformation(second));
  return discountByCoverage(shared, total);
}

/** True for two dates in one month, and for two answers to questions that ask for a value. */
function haveSameForm(first: ValueStatement, second: ValueStatement): boolean {
  const [firstMonth, secondMonth] = [first, second].map(({ value }) =>
    value.kind === 'date' ? value.month : undefined
  );
  const isSameMonth = firstMonth !== undefined && firstMonth === secondMonth;
  return isSameMonth || [first, second].every(({ turn }) => getExpectedKind(turn) !== undefined);
}

function isClauseUnmatched(
  { clauseWords }: ValueStatement,
  { terms }: ValueStatement,
  matcher: TermMatcher
): boolean {
  return (
    clauseWords.length > 1 &&
    !clauseWords.some(word =>
      isGeneric(word) ? terms.get(word.stem)?.weight === 1 : matcher.hasMatch(word, terms)
    )
  );
}
