import { partition } from 'es-toolkit';

import { isGeneric, type Word } from '../lexicon/wordSenses';
import { getStem } from '../text/tokenizer';
import type { Value } from '../values/value';
import { getComparableSizes, hasDifferentValue } from './compareValues';
import { type Description, haveContrast } from './haveContrast';
import { getExpectedKind } from './questions';
import { areAboutDifferentSpeakers, type ValueStatement } from './statement';
import type { TermMatcher } from './termMatcher';
import { measureEventSimilarity } from './wordRelations';

/** Two accounts of one quantity differ by at most this factor. */
const MAX_MAGNITUDE_RATIO = 20;
/** The same, where a bare number could as well be of another kind. */
const MAX_BARE_NUMBER_RATIO = 10;
const MIN_NOUN_SIMILARITY = 0.65;
const RECORDING_TIME_PATTERN = /\b(?:today|tonight|this morning|right now|so far|at the moment)\b/;
/** `For the taxi` and `of the loan` say what a value is. Other prepositions add circumstances. */
const DEFINING_PREPOSITIONS = ['for', 'of'];

/** False when something rules out that the statements give a value of the same event. */
export function canBeSameEvent(
  first: ValueStatement,
  second: ValueStatement,
  matcher: TermMatcher
): boolean {
  return (
    !areAboutDifferentSpeakers(first, second) &&
    !areAboutDifferentDays(first, second) &&
    !areAboutDifferentPeriods(first, second) &&
    haveSimilarMagnitudes(first, second) &&
    countSameThing(first, second) &&
    !haveContrast(describeEvent(first), describeEvent(second), matcher)
  );
}

/** `Your weight today` is a new measurement on each day of recording. */
function areAboutDifferentDays(first: ValueStatement, second: ValueStatement): boolean {
  const getRecordingDay = ({ sentence }: ValueStatement): string =>
    sentence.document.recordedAt.replace(/T.*/, '');
  return (
    [first, second].every(({ sentence }) => RECORDING_TIME_PATTERN.test(sentence.normalText)) &&
    getRecordingDay(first) !== getRecordingDay(second)
  );
}

/** `Sales rose 10% in 2022` and `Sales rose 25% in 2023` are two facts, not two conflicts. */
function areAboutDifferentPeriods(first: ValueStatement, second: ValueStatement): boolean {
  const isPeriod = (value: Value): boolean => value.kind === 'date' && value.day === undefined;
  return partition(first.sentenceValues, isPeriod).every(values =>
    hasDifferentValue(values, second.sentenceValues)
  );
}

function haveSimilarMagnitudes(
  { value: first }: ValueStatement,
  { value: second }: ValueStatement
): boolean {
  if (!('unit' in first && 'unit' in second)) return true;
  const sizes = getComparableSizes(first, second);
  const maxRatio = first.unit && second.unit ? MAX_MAGNITUDE_RATIO : MAX_BARE_NUMBER_RATIO;
  return sizes.includes(0) || Math.max(...sizes) <= Math.min(...sizes) * maxRatio;
}

/** `Five firms bid` and `two bids` count the same thing, but `five firms` and `two vans` do not. */
function countSameThing(first: ValueStatement, second: ValueStatement): boolean {
  const [firstNoun, secondNoun] = [getCountedNoun(first), getCountedNoun(second)];
  if (!firstNoun || !secondNoun) {
    const isMixed = first.value.kind !== second.value.kind;
    return ![first, second].some(
      statement => isUnaskedOne(statement) || (isMixed && isPartitive(statement))
    );
  }
  return (
    measureEventSimilarity(firstNoun, secondNoun) > 0 ||
    namesNoun(first, secondNoun) ||
    namesNoun(second, firstNoun)
  );
}

function namesNoun(statement: ValueStatement, noun: Word): boolean {
  const ownWords = [...statement.terms.values()]
    .filter(term => term.weight === 1)
    .map(term => term.word);
  return ownWords.some(word => measureEventSimilarity(word, noun) >= MIN_NOUN_SIMILARITY);
}

function getCountedNoun({ value }: ValueStatement): Word | undefined {
  if (value.kind !== 'count' || !value.unit) return undefined;
  return { lemma: value.unit, stem: getStem(value.unit), partOfSpeech: 'NOUN' };
}

/** Unless it answers `How many?`, `one` is more often an article than a count. */
function isUnaskedOne({ value, turn }: ValueStatement): boolean {
  return value.kind === 'count' && value.magnitude === 1 && getExpectedKind(turn) !== 'count';
}

/** `Two of them` is a count, and never an amount with its unit left out. */
function isPartitive({ value, sentence }: ValueStatement): boolean {
  return value.kind === 'count' && sentence.text.startsWith(' of ', value.end);
}

function describeEvent({ sentence, value, clauseWords, terms }: ValueStatement): Description {
  const circumstanceStart = sentence.tokens.find(
    ({ offset, partOfSpeech, normal }) =>
      offset >= value.end && partOfSpeech === 'ADP' && !DEFINING_PREPOSITIONS.includes(normal)
  );
  const words = clauseWords.filter(word => word.offset < (circumstanceStart?.offset ?? Infinity));
  if (!('unit' in value)) return { words, terms };
  // Generic verbs tell times apart ("came", "left"), but not quantities ("took", "ran").
  const isGenericVerb = (word: Word): boolean => word.partOfSpeech === 'VERB' && isGeneric(word);
  return { words: words.filter(word => !isGenericVerb(word) && word.lemma !== value.unit), terms };
}
