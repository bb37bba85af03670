import { intersectionBy } from 'es-toolkit';

import { isGeneric, isPersonNoun } from '../lexicon/wordSenses';
import type { Token } from '../text/tokenizer';
import { extractValues } from '../values/extractValues';
import { hasDifferentValue } from './compareValues';
import { haveContrast } from './haveContrast';
import type { Proposition } from './propositions';
import { areAboutDifferentSpeakers, type PolarStatement } from './statement';
import type { TermMatcher } from './termMatcher';
import { collectTerms } from './terms';
import { measureEventSimilarity } from './wordRelations';

/** The share of the denied information that the other statement must affirm. */
const MIN_COVERAGE = 0.4;
/** WordNet does not relate these, though each can report the same remark. */
const SPEECH_VERBS = new Set('say tell ask mention inform notify advise warn'.split(' '));
const FUTURE_PATTERN = /\b(?:(?<!\b(?:the|a|his|her|new) )will|going to|gonna)\b/;

/** Returns the evidence, in nats, that `affirmation` states what `denial` denies. */
export function getDenialEvidence(
  denial: PolarStatement,
  affirmation: PolarStatement,
  matcher: TermMatcher
): number {
  const deniedWords = getDeniedWords(denial, affirmation);
  const deniedTerms = collectTerms([[deniedWords, 1]]);
  const isAffirmed =
    affirmsPredicate(denial.proposition, affirmation.proposition) &&
    matcher.getSharedInformation(deniedTerms, affirmation.terms) >=
      MIN_COVERAGE * matcher.getTotalInformation(deniedTerms) &&
    hasSameParticipants(deniedWords, denial, affirmation, matcher) &&
    canBeSameOccasion(denial.proposition, affirmation.proposition);
  return isAffirmed ? matcher.getSharedInformation(denial.terms, affirmation.terms) : 0;
}

/** Leaves out the words for which the affirmation has a pronoun: an agent, or its own speaker. */
function getDeniedWords({ proposition }: PolarStatement, affirmation: PolarStatement): Token[] {
  const agentWords = affirmation.proposition.subjectPronoun ? proposition.agentWords : [];
  const speakerNames = affirmation.turn.speaker.toLowerCase().split(' ');
  return proposition.words.filter(
    word => !agentWords.includes(word) && !speakerNames.includes(word.normal)
  );
}

function affirmsPredicate(
  { predicate, sentence, words: deniedWords }: Proposition,
  { words }: Proposition
): boolean {
  if (SPEECH_VERBS.has(predicate.lemma)) return words.some(word => SPEECH_VERBS.has(word.lemma));
  // "Did you use the phone?" asks about the phone, whichever verb the other speaker chooses.
  if (
    sentence.isQuestion &&
    isGeneric(predicate) &&
    intersectionBy(words, deniedWords, word => word.lemma).length > 0
  )
    return true;
  return words.some(word => measureEventSimilarity(predicate, word) > 0);
}

function hasSameParticipants(
  deniedWords: Token[],
  denial: PolarStatement,
  affirmation: PolarStatement,
  matcher: TermMatcher
): boolean {
  if (areAboutDifferentSpeakers(denial, affirmation) || haveDifferentGenders(denial, affirmation))
    return false;

  const { predicate } = affirmation.proposition;
  const words = deniedWords.filter(word => word !== denial.proposition.predicate);
  const affirmedWords = affirmation.proposition.words.filter(word => word !== predicate);
  const sharesParticipant =
    words.length === 0
      ? isAboutPerson(affirmation.proposition)
      : words.some(word => matcher.hasMatch(word, affirmation.terms));
  // A question holds details that another speaker leaves out: "Did you exclude any from the
  // analysis?" and "She excluded three."
  if (denial.proposition.sentence.isQuestion && matcher.isSmallScope) {
    const repeatsBareVerb =
      predicate.stem === denial.proposition.predicate.stem &&
      affirmedWords.every(word => word.offset < predicate.offset);
    return sharesParticipant || (repeatsBareVerb && isAboutPerson(affirmation.proposition));
  }
  return (
    sharesParticipant &&
    !haveContrast(
      { words, terms: denial.terms },
      { words: affirmedWords, terms: affirmation.terms },
      matcher
    )
  );
}

function haveDifferentGenders(first: PolarStatement, second: PolarStatement): boolean {
  const pronouns = [first, second].map(({ proposition }) => proposition.subjectPronoun);
  return pronouns.includes('he') && pronouns.includes('she');
}

function isAboutPerson({ subjectPronoun, words }: Proposition): boolean {
  return (
    subjectPronoun !== undefined ||
    words.some(word => word.partOfSpeech === 'PROPN' || isPersonNoun(word))
  );
}

/** `I was not there on Monday` denies neither `He was there on Friday` nor `He will be there`. */
function canBeSameOccasion(
  { sentence: first }: Proposition,
  { sentence: second }: Proposition
): boolean {
  return (
    FUTURE_PATTERN.test(first.normalText) === FUTURE_PATTERN.test(second.normalText) &&
    !hasDifferentValue(extractValues(first), extractValues(second))
  );
}
