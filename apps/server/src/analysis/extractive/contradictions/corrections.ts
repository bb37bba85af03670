import { pick } from 'es-toolkit';

import { isNoun } from '../text/contentWords';
import type { Value } from '../values/value';
import { getDimension } from './compareValues';
import type { ValueStatement } from './statement';

/** The `no` of `no heat` is not a cue. */
export const CORRECTION_PATTERN =
  /\b(?:no(?! (?!i\b|it\b|we\b|the\b|that\b)\w)|sorry|wait|actually|rather|correction|hang on|hold on|i mean|i meant|make (?:that|it)|scratch|strike that|misspoke|my mistake|i was wrong|you['’]re right)\b/i;
/** A correction follows the value that it replaces within this many segments. */
const MAX_SEGMENT_DISTANCE = 4;
/** The correction's cue stands within this many characters before the new value. */
const MAX_CUE_DISTANCE = 50;

/** Replaces each statement that its speaker corrects: `The third. No, hang on, the second.` */
export function applyCorrections(statements: ValueStatement[]): ValueStatement[] {
  const result: ValueStatement[] = [];
  for (const statement of statements) {
    const index = result.findLastIndex(
      ({ turn, value }) =>
        turn.speaker === statement.turn.speaker && canReplace(statement.value, value)
    );
    const earlier = result[index];
    if (earlier && isCorrection(statement, earlier)) {
      const terms = new Map([...statement.terms, ...earlier.terms]);
      const value = completeValue(statement.value, earlier.value);
      result[index] = { ...statement, terms, value, sentenceValues: [value] };
    } else result.push(statement);
  }
  return result;
}

/** A bare number can replace any quantity: `Two weeks. No, three.` */
function canReplace(later: Value, earlier: Value): boolean {
  const isBareNumber = later.kind === 'count' && later.unit === null;
  return isBareNumber ? 'unit' in earlier : getDimension(later) === getDimension(earlier);
}

function isCorrection(later: ValueStatement, earlier: ValueStatement): boolean {
  const getSegmentIndex = ({ sentence }: ValueStatement): number =>
    sentence.parts[0]?.segment.index ?? 0;
  return (
    getSegmentIndex(later) - getSegmentIndex(earlier) <= MAX_SEGMENT_DISTANCE &&
    CORRECTION_PATTERN.test(getTextBetween(earlier, later).slice(-MAX_CUE_DISTANCE)) &&
    !introducesSubject(later, earlier)
  );
}

/** Returns the text of the later statement's turn that lies between the two values. */
function getTextBetween(earlier: ValueStatement, later: ValueStatement): string {
  const { sentences } = later.turn;
  return sentences
    .slice(Math.max(sentences.indexOf(earlier.sentence), 0), sentences.indexOf(later.sentence) + 1)
    .map(sentence =>
      sentence.text.slice(
        sentence === earlier.sentence ? earlier.range.end : 0,
        sentence === later.sentence ? later.range.start : undefined
      )
    )
    .join(' ');
}

/** `No, the deposit was $500` does not correct `The rent was $900`. */
function introducesSubject(later: ValueStatement, earlier: ValueStatement): boolean {
  return later.clauseWords.some(
    word =>
      isNoun(word) &&
      word.offset < later.range.start &&
      !earlier.terms.has(word.stem) &&
      !CORRECTION_PATTERN.test(word.text)
  );
}

/** A correction repeats only what changes, so it keeps the earlier month, year or unit. */
function completeValue(later: Value, earlier: Value): Value {
  if (later.kind === 'date' && earlier.kind === 'date')
    return { ...pick(earlier, ['year', 'month']), ...later };
  if (later.kind === 'count' && later.unit === null && 'unit' in earlier) {
    const unitSize = earlier.statedNumber === 0 ? 1 : earlier.magnitude / earlier.statedNumber;
    return {
      ...later,
      ...pick(earlier, ['kind', 'unit', 'ratePeriod']),
      magnitude: later.magnitude * unitSize,
      precision: later.precision * unitSize,
    };
  }
  return later;
}
