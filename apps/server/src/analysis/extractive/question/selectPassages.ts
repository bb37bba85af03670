import { maxBy, sumBy } from 'es-toolkit';

import type { TermMatch } from './matchTerm';
import type { Query } from './parseQuery';
import type { Passage } from './passageIndex';
import { type RankedPassage, rankPassages } from './rankPassages';
import { findTopicSpans, getPassageProbabilities, type TopicSpan } from './topicSpans';

export const MAX_CITED_SEGMENTS = 5;

const MIN_ANSWER_SCORE = 0.47;
const MAX_CLEAR_ANSWERS = 2;
/** A further answer needs this fraction of the best answer's score. */
const MIN_RELATIVE_SCORE = 0.8;
/** A discussion spreads its words over many passages, so each covers less of the question. */
const MIN_DISCUSSION_SCORE = 0.25;
/** In a recording shorter than about ten minutes, a topic lasts a turn or two. */
const MIN_DISCUSSION_DOCUMENT_TOKENS = 1800;
const MIN_DISCUSSION_PASSAGE_WORDS = 3;
/** How much more a span counts while no selected passage lies in it. */
const NOVELTY_WEIGHT = 6;
const SCORE_EXPONENT = 0.2;
const MIN_GAIN = 0.57;

/** Returns the passages that answer `query`, best first, or none when nothing answers it. */
export function selectPassages(query: Query, matches: TermMatch[], passages: Passage[]): Passage[] {
  const ranked = rankPassages(query, matches, passages);
  const [best] = ranked;
  if (!best) return [];
  const answers = selectAnswers(ranked, matches);
  const isClearAnswer =
    query.kind === 'explanation' &&
    answers.length > 0 &&
    answers.length <= MAX_CLEAR_ANSWERS &&
    best.passage.questionSentences.length > 0;
  if (query.kind === 'fact' || isClearAnswer || !isInLongDocument(best.passage, passages))
    return answers;

  if (best.score < (query.kind === 'discussion' ? MIN_DISCUSSION_SCORE : MIN_ANSWER_SCORE))
    return [];
  return selectDiscussion(
    ranked,
    findTopicSpans(passages, matches, query.speakers),
    passages.length
  );
}

function isInLongDocument({ document }: Passage, passages: Passage[]): boolean {
  const documentPassages = passages.filter(passage => passage.document === document);
  return sumBy(documentPassages, passage => passage.tokenCount) >= MIN_DISCUSSION_DOCUMENT_TOKENS;
}

function selectAnswers(ranked: RankedPassage[], matches: TermMatch[]): Passage[] {
  // Context can complete a match, but a passage that holds no term itself is not an answer.
  const candidates = ranked.filter(({ passage: { stems, questionStems } }) =>
    matches.some(match => match.getStrength([...questionStems, ...stems]) > 0)
  );
  const bestScore = candidates[0]?.score ?? 0;
  if (bestScore < MIN_ANSWER_SCORE) return [];
  return candidates
    .filter(({ score }) => score >= bestScore * MIN_RELATIVE_SCORE)
    .slice(0, MAX_CITED_SEGMENTS)
    .map(({ passage }) => passage);
}

/** Selects several passages from a span that is certain, or one from each of several likely spans. */
function selectDiscussion(
  ranked: RankedPassage[],
  spans: TopicSpan[],
  passageCount: number
): Passage[] {
  const bestScore = ranked[0]?.score ?? 0;
  const probabilities = getPassageProbabilities(spans, passageCount);
  const selectedPassages: Passage[] = [];
  let candidates = ranked.filter(
    ({ passage }) => passage.stems.length >= MIN_DISCUSSION_PASSAGE_WORDS
  );
  let uncitedSpans = spans;

  while (selectedPassages.length < MAX_CITED_SEGMENTS) {
    const novelties = getPassageProbabilities(uncitedSpans, passageCount);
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
