import { orderBy, sumBy } from 'es-toolkit';

import { isGeneric } from '../lexicon/wordSenses';
import { getContentWords } from '../text/contentWords';
import { findQuestionWord } from '../text/detectQuestion';
import { asksForOtherType, hasAnswerType } from './answerTypes';
import type { TermMatch } from './matchTerm';
import type { Query } from './parseQuery';
import type { Passage } from './passageIndex';

export interface RankedPassage {
  passage: Passage;
  passageIndex: number;
  /** From 0 to 1: the weighted share of the question's terms that the passage covers. */
  score: number;
  /** False when the score comes only from the passage's context. */
  hasTerm: boolean;
}

/** A follow-up such as "And the price?" leaves out words that were said shortly before. */
const CONTEXT_FACTOR = 0.7;
/** The distance at which the strength of such an earlier word has fallen to 1/e. */
const CONTEXT_DECAY_TOKENS = 150;
/** A term that is spoken elsewhere counts less against a passage than one that is never spoken. */
const ELSEWHERE_FACTOR = 0.25;
const MIN_REPLY_COVERAGE = 0.8;
const OTHER_SPEAKER_FACTOR = 0.6;
const OTHER_QUESTION_FACTOR = 0.85;
/** "Now, the October outage." introduces its speaker's question, and seldom answers one. */
const LEAD_IN_FACTOR = 0.7;
const MISSING_ANSWER_TYPE_FACTOR = 0.6;
/** Checking the answer type parses dates and numbers, which is too slow for every passage. */
const MAX_TYPE_CHECKS = 50;

/** Returns every passage with its score, best first. */
export function rankPassages(
  query: Query,
  matches: TermMatch[],
  passages: Passage[]
): RankedPassage[] {
  const totalWeight = sumBy(matches, match => match.weight);
  const termScores = matches.map(match =>
    getStrengthsInContext(match, passages).map(strength => (strength * match.weight) / totalWeight)
  );
  const candidates = passages.map((passage, passageIndex) => {
    const coverage = Math.max(
      sumBy(termScores, scores => scores[passageIndex] ?? 0),
      repliesToQuery(passage, query) ? MIN_REPLY_COVERAGE : 0
    );
    const speakerFactor = matchesSpeakers(passage, query) ? 1 : OTHER_SPEAKER_FACTOR;
    const questionFactor = asksForOtherType(passage, query.answerType) ? OTHER_QUESTION_FACTOR : 1;
    const leadInFactor = isLeadIn(passage, passages[passageIndex + 1]) ? LEAD_IN_FACTOR : 1;
    const stems = [...passage.questionStems, ...passage.stems];
    const hasTerm = matches.some(match => match.getStrength(stems) > 0);
    const score = coverage * speakerFactor * questionFactor * leadInFactor;
    return { passage, passageIndex, hasTerm, score };
  });

  const { answerType } = query;
  const checkedCandidates = sortByScore(candidates).map((candidate, rank) =>
    !answerType || (rank < MAX_TYPE_CHECKS && hasAnswerType(candidate.passage, answerType))
      ? candidate
      : { ...candidate, score: candidate.score * MISSING_ANSWER_TYPE_FACTOR }
  );
  return sortByScore(checkedCandidates);
}

function getStrengthsInContext(match: TermMatch, passages: Passage[]): number[] {
  const strengths = passages.map(({ stems, questionStems }) =>
    match.getStrength([...questionStems, ...stems])
  );
  const minStrength =
    ELSEWHERE_FACTOR * strengths.reduce((max, strength) => Math.max(max, strength), 0);
  let contextStrength = 0;
  return passages.map((passage, index) => {
    if (passage.document !== passages[index - 1]?.document) contextStrength = 0;
    const strength = strengths[index] ?? 0;
    const strengthInContext = Math.max(strength, CONTEXT_FACTOR * contextStrength, minStrength);
    const decay = Math.exp(-passage.tokenCount / CONTEXT_DECAY_TOKENS);
    contextStrength = Math.max(strength, contextStrength) * decay;
    return strengthInContext;
  });
}

/** True when the question names no speaker, or the passage is by or about one that it names. */
function matchesSpeakers(passage: Passage, { speakers, nameStems }: Query): boolean {
  return (
    speakers.length === 0 ||
    speakers.includes(passage.speaker) ||
    nameStems.some(stem => passage.stems.includes(stem) || passage.questionStems.includes(stem))
  );
}

/** True for the reply to `Who did you report it to?`, given `Who did she report the leak to?` */
function repliesToQuery({ questionSentences }: Passage, { questionWord, terms }: Query): boolean {
  const question = questionSentences.at(-1);
  if (!question || !questionWord || findQuestionWord(question.normalText) !== questionWord)
    return false;
  const words = getContentWords([question]);
  return (
    !words.every(isGeneric) && words.every(word => terms.some(term => term.stem === word.stem))
  );
}

function isLeadIn(
  { speaker, questionSentences }: Passage,
  nextPassage: Passage | undefined
): boolean {
  return (
    questionSentences.length === 0 && nextPassage?.speaker === speaker && nextPassage.isQuestion
  );
}

function sortByScore(candidates: RankedPassage[]): RankedPassage[] {
  return orderBy(candidates, ['score'], ['desc']);
}
