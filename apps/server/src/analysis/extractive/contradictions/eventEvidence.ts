import { measureRelatedness } from '../lexicon/wordRelatedness';
import { getRarity, isGeneric } from '../lexicon/wordSenses';
import { getExpectedKind, isAnswer } from './questions';
import type { ValueStatement } from './statement';
import { discountByCoverage, getMainTerms, type TermMatcher } from './termMatcher';
import type { Term, Terms } from './terms';

/** Too little for a finding without a shared term. */
const SAME_FORM_EVIDENCE = 0.35;
const EVIDENCE_PER_RELATEDNESS = 1.5;
/** Two documents that share fewer nouns are not about one matter. */
const MIN_SHARED_NOUNS = 2;
const MIN_RELATED_TERM_WEIGHT = 0.7;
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
    getParaphraseEvidence(first, second, matcher) +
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

/** In a few pages about one matter, `lane` and `road` are likely to be one thing. */
function getParaphraseEvidence(
  first: ValueStatement,
  second: ValueStatement,
  matcher: TermMatcher
): number {
  if (!matcher.isSmallScope) return 0;
  const sharedCount = matcher.countSharedNouns(first.sentence.document, second.sentence.document);
  if (sharedCount < MIN_SHARED_NOUNS) return 0;

  const getNearTerms = ({ terms }: ValueStatement): Term[] =>
    getMainTerms(terms).filter(term => term.weight >= MIN_RELATED_TERM_WEIGHT);
  let bestRelatedness = 0;
  for (const term of getNearTerms(first)) {
    for (const otherTerm of getNearTerms(second))
      bestRelatedness = Math.max(
        bestRelatedness,
        getRelatedness(term, otherTerm),
        getRelatedness(otherTerm, term)
      );
  }
  return EVIDENCE_PER_RELATEDNESS * bestRelatedness;
}

function getRelatedness(first: Term, second: Term): number {
  const rarity = Math.min(getRarity(first.word.lemma), getRarity(second.word.lemma));
  return first.weight * second.weight * rarity * measureRelatedness(first.word, second.word);
}

/** True for two dates in one month, and for other values when a question asks for either. */
function haveSameForm(first: ValueStatement, second: ValueStatement): boolean {
  if (first.value.kind === 'date' && second.value.kind === 'date')
    return first.value.month !== undefined && first.value.month === second.value.month;
  return [first, second].some(({ turn }) => getExpectedKind(turn) !== undefined);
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
