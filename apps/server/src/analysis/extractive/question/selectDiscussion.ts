import { maxBy } from 'es-toolkit';

import type { Passage } from './passageIndex';
import type { RankedPassage } from './rankPassages';
import { getPassageProbabilities, type TopicSpan } from './topicSpans';

const MIN_CONTENT_WORDS = 3;
/** A long question makes a point of its own, and so is part of the discussion. */
const MIN_QUESTION_CONTENT_WORDS = 6;
/** How much more a span counts while no selected passage lies in it. */
const NOVELTY_WEIGHT = 6;
/** The span matters more than the passage's own score, which mostly breaks ties. */
const SCORE_EXPONENT = 0.2;
const MIN_GAIN = 0.51;

/** Selects several passages from a span that is certain, or one from each of several likely spans. */
export function selectDiscussion(
  ranking: RankedPassage[],
  spans: TopicSpan[],
  maxCount: number
): Passage[] {
  const bestScore = ranking[0]?.score ?? 0;
  const probabilities = getPassageProbabilities(spans);
  const selectedPassages: Passage[] = [];
  let candidates = findCandidates(ranking);
  let uncitedSpans = spans;

  while (selectedPassages.length < maxCount) {
    const novelties = getPassageProbabilities(uncitedSpans);
    const getGain = ({ passageIndex, score }: RankedPassage): number =>
      ((probabilities[passageIndex] ?? 0) + NOVELTY_WEIGHT * (novelties[passageIndex] ?? 0)) *
      (score / bestScore) ** SCORE_EXPONENT;
    const next = maxBy(candidates, getGain);
    if (!next || (selectedPassages.length > 0 && getGain(next) < MIN_GAIN)) break;

    selectedPassages.push(next.passage);
    candidates = candidates.filter(({ passage }) => passage.segmentId !== next.passage.segmentId);
    uncitedSpans = uncitedSpans.filter(
      ({ range }) => next.passageIndex < range.startIndex || next.passageIndex >= range.endIndex
    );
  }
  return selectedPassages;
}

/** A passage without a term is on the topic only when it shares words with those that have one. */
function findCandidates(ranking: RankedPassage[]): RankedPassage[] {
  const topicStems = new Set(
    ranking.flatMap(({ hasTerm, passage }) => (hasTerm ? passage.stems : []))
  );
  return ranking.filter(({ hasTerm, passage: { stems, questionStems, isQuestion } }) => {
    if (isQuestion) return hasTerm && stems.length >= MIN_QUESTION_CONTENT_WORDS;
    if (hasTerm) return stems.length + questionStems.length >= MIN_CONTENT_WORDS;
    return stems.length >= MIN_CONTENT_WORDS && stems.some(stem => topicStems.has(stem));
  });
}
