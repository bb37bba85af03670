import type { FactKind } from '@quotepin/contracts';

import { getPolarAnswer } from '../contradictions/questions';
import type { Excerpt } from '../excerpts/excerpt';
import { isNoun } from '../text/contentWords';
import { joinNormalWords } from '../text/tokenizer';
import type { Value } from '../values/value';
import * as cues from './cuePatterns';
import { getAssertedValues } from './getAssertedValues';
import { findNameTokens } from './namedEntities';

const MIN_CONTENT_STEMS = 2;
const MIN_QUESTION_STEMS = 3;

/** For each kind of fact that is a plain list, whether an excerpt belongs in it. */
export const FACT_FILTERS = {
  figures: excerpt => getAssertedValues(excerpt).some(value => isFigure(value, excerpt)),
  documents: ({ sentence }) =>
    !sentence.isQuestion &&
    cues.DOCUMENT_PATTERN.test(joinNormalWords(sentence.tokens.filter(isNoun))),
  decisions: excerpt => hasCue(excerpt, cues.DECISION_PATTERN) && !isHypothetical(excerpt),
  actionItems: excerpt =>
    (hasCue(excerpt, cues.ACTION_PATTERN) || assignsTask(excerpt)) &&
    !hasCue(excerpt, cues.DECISION_PATTERN) &&
    !isHypothetical(excerpt),
  questions: ({ sentence, stems }) => sentence.isQuestion && stems.size >= MIN_QUESTION_STEMS,
  definitions: excerpt => hasCue(excerpt, cues.DEFINITION_PATTERN),
  examples: excerpt => hasCue(excerpt, cues.EXAMPLE_PATTERN),
  opinions: excerpt => hasCue(excerpt, cues.OPINION_PATTERN),
  problems: excerpt => hasCue(excerpt, cues.PROBLEM_PATTERN),
  denials: excerpt =>
    (hasCue(excerpt, cues.DENIAL_PATTERN) || isNegativeReply(excerpt)) &&
    !hasCue(excerpt, cues.UNCERTAINTY_PATTERN),
  uncertainties: excerpt => hasCue(excerpt, cues.UNCERTAINTY_PATTERN),
  checkableClaims: isCheckableClaim,
} satisfies Partial<Record<FactKind, (excerpt: Excerpt) => boolean>>;

function hasCue({ sentence, stems }: Excerpt, pattern: RegExp): boolean {
  return (
    !sentence.isQuestion && stems.size >= MIN_CONTENT_STEMS && pattern.test(sentence.normalText)
  );
}

/** Detects "Olga will write the runbook". */
function assignsTask({ sentence }: Excerpt): boolean {
  const { tokens, isQuestion } = sentence;
  const willIndex = tokens.findIndex(token => token.normal === 'will');
  return (
    !isQuestion &&
    willIndex > 0 &&
    tokens[willIndex + 1]?.partOfSpeech === 'VERB' &&
    findNameTokens(sentence).some(token => token === tokens[willIndex - 1])
  );
}

function isHypothetical({ sentence }: Excerpt): boolean {
  return cues.HYPOTHETICAL_PATTERN.test(sentence.normalText);
}

function isNegativeReply({ sentence, turn, stems }: Excerpt): boolean {
  return sentence === turn.sentences[0] && stems.size > 0 && getPolarAnswer(turn) === 'no';
}

/** A bare number is a figure only in reply to a question that says what it counts. */
function isFigure(value: Value, { questionSentences }: Excerpt): boolean {
  if (value.kind === 'date' || value.kind === 'time') return false;
  if (value.kind !== 'count') return true;
  return value.magnitude > 1 && (value.unit !== null || questionSentences.length > 0);
}

function isCheckableClaim(excerpt: Excerpt): boolean {
  const subjectivePatterns = [cues.HYPOTHETICAL_PATTERN, cues.OPINION_PATTERN, cues.ACTION_PATTERN];
  if (subjectivePatterns.some(pattern => pattern.test(excerpt.sentence.normalText))) return false;
  return (
    hasCue(excerpt, cues.CHECKABLE_PATTERN) ||
    getAssertedValues(excerpt).some(
      value => (value.kind === 'date' && value.precision === 0) || isFigure(value, excerpt)
    )
  );
}
