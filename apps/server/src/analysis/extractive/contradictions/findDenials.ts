import { maxBy, partition } from 'es-toolkit';

import type { Token } from '../text/tokenizer';
import { extractValues } from '../values/extractValues';

import { compareValues } from './compareValues';
import { type Description, haveContrast } from './haveContrast';
import { areAboutDifferentSpeakers, type Conflict, type PolarStatement } from './statement';
import { createStatementIndex } from './statementIndex';
import type { TermMatcher } from './termMatcher';

const MIN_EVIDENCE = 2.5;
/** Among more statements than this, chance matches are likelier and more evidence is required. */
const BASE_STATEMENT_COUNT = 60;
const EVIDENCE_PER_LOG_COUNT = 3;
/** The share of the denied information that the other statement must affirm. */
const MIN_COVERAGE = 0.45;
/** WordNet does not relate these, though each can report the same remark. */
const SPEECH_VERBS = new Set(['say', 'tell', 'mention', 'inform', 'notify', 'advise', 'warn']);
/** `It is not practical` does not say what it is about. */
const MIN_DENIED_TERMS = 2;
const FUTURE_PATTERN = /\b(?:(?<!the |a |his |her )will|going to|gonna)\b/;

/** Returns, for each denial, the statement that best affirms what it denies. The denial is first. */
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
  return denials
    .filter(({ terms }) => terms.size >= MIN_DENIED_TERMS)
    .flatMap(denial => {
      const conflicts = findCandidates(denial, requiredEvidence)
        .filter(affirmation => canBeSameOccasion(denial, affirmation))
        .map((affirmation): Conflict<PolarStatement> => ({
          kind: 'denial',
          statements: [denial, affirmation],
          score: getDenialEvidence(denial, affirmation, matcher) / requiredEvidence,
        }))
        .filter(conflict => conflict.score >= 1);
      return maxBy(conflicts, conflict => conflict.score) ?? [];
    });
}

function getDenialEvidence(
  denial: PolarStatement,
  affirmation: PolarStatement,
  matcher: TermMatcher
): number {
  // A speaker whom the denial names says "I" or "me" instead.
  const speakerNames = affirmation.turn.speaker.toLowerCase().split(' ');
  const terms = new Map(
    [...denial.terms].filter(([, { word }]) => !speakerNames.includes(word.normal))
  );
  const sharedInformation = matcher.getSharedInformation(terms, affirmation.terms);
  const subjects = [...terms.values()].filter(({ word }) => word.stem !== denial.predicate.stem);
  const isAffirmed =
    sharedInformation >= MIN_COVERAGE * matcher.getTotalInformation(terms) &&
    affirmsPredicate(denial, affirmation, matcher) &&
    (subjects.length === 0 ||
      subjects.some(({ word }) => matcher.hasMatch(word, affirmation.terms))) &&
    !haveContrast(describeParticipants(terms), describeParticipants(affirmation.terms), matcher);
  return isAffirmed ? sharedInformation : 0;
}

function affirmsPredicate(
  denial: PolarStatement,
  affirmation: PolarStatement,
  matcher: TermMatcher
): boolean {
  const { predicate, propositionSentence } = denial;
  const words = getOwnWords(affirmation.terms);
  if (SPEECH_VERBS.has(predicate.lemma)) return words.some(word => SPEECH_VERBS.has(word.lemma));
  // "Did you use the phone?" asks about the phone, whichever verb the other speaker chooses.
  if (propositionSentence.isQuestion && matcher.isGeneric(predicate)) return true;
  return words.some(word => matcher.getSimilarity(predicate, word) > 0);
}

function describeParticipants(terms: Terms): Description {
  return { words: getOwnWords(terms).filter(word => word.partOfSpeech !== 'VERB'), terms };
}

function getOwnWords(terms: Terms): Token[] {
  return [...terms.values()].filter(term => term.weight === 1).map(term => term.word);
}

function canBeSameOccasion(denial: PolarStatement, affirmation: PolarStatement): boolean {
  const isFuture = ({ propositionSentence }: PolarStatement): boolean =>
    FUTURE_PATTERN.test(propositionSentence.normalText);
  return (
    isFuture(denial) === isFuture(affirmation) &&
    !areAboutDifferentSpeakers(denial, affirmation) &&
    !haveDifferentValues(denial, affirmation)
  );
}

/** `I was not there on Monday` does not deny `He was there on Friday`. */
function haveDifferentValues(denial: PolarStatement, affirmation: PolarStatement): boolean {
  const affirmedValues = extractValues(affirmation.propositionSentence);
  return extractValues(denial.propositionSentence).some(deniedValue => {
    const results = affirmedValues.map(value => compareValues(deniedValue, value));
    return results.includes('different') && !results.includes('equal');
  });
}
