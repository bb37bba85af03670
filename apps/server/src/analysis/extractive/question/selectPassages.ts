import { partition, sumBy } from 'es-toolkit';

import { isNoun } from '../text/contentWords';
import type { TermMatch } from './matchTerm';
import type { Query } from './parseQuery';
import { MIN_LONG_DOCUMENT_TOKENS, type Passage, type PassageIndex } from './passageIndex';
import { type RankedPassage, rankPassages } from './rankPassages';
import { selectDiscussion } from './selectDiscussion';
import { findTopicSpans } from './topicSpans';

export const MAX_CITED_SEGMENTS = 5;

const MIN_ANSWER_SCORE = 0.47;
/** In a short scope, a weaker match is left to `selectClosestPassages`. */
const MIN_SHORT_SCOPE_SCORE = 0.7;
/** A discussion spreads its words over many passages, so each covers less of the question. */
const MIN_DISCUSSION_SCORE = 0.25;
/** A further answer needs this fraction of the best answer's score. */
const MIN_RELATIVE_SCORE = 0.8;
const MAX_CLEAR_ANSWERS = 2;

const MIN_CLOSEST_SCORE = 0.6;
const MIN_PARAPHRASE_SCORE = 0.27;
/** A closest passage is less certain than an answer, so more of them are shown. */
const MIN_CLOSEST_RELATIVE_SCORE = 0.55;
/** The sum of the squared strengths of the related words: one synonym, or two looser words. */
const MIN_PARAPHRASE_EVIDENCE = 0.4;

/** Returns the passages that answer `query`, best first, or none when nothing answers it. */
export function selectPassages(
  query: Query,
  matches: TermMatch[],
  { passages, isShort }: PassageIndex
): Passage[] {
  const ranking = rankPassages(query, matches, passages);
  const [best] = ranking;
  const minScore = query.kind === 'discussion' ? MIN_DISCUSSION_SCORE : MIN_ANSWER_SCORE;
  if (!best || best.score < minScore) return [];

  const answers = selectBest(
    ranking,
    isShort ? MIN_SHORT_SCOPE_SCORE : MIN_ANSWER_SCORE,
    MIN_RELATIVE_SCORE
  );
  const hasShortAnswer =
    query.kind === 'fact' || (query.kind === 'explanation' && areClearAnswers(answers));
  if (hasShortAnswer || !isInLongDocument(best.passage, passages)) return answers;

  const spans = findTopicSpans(passages, matches, query.speakers);
  return selectDiscussion(ranking, spans, MAX_CITED_SEGMENTS);
}

/** Returns the passages nearest in meaning to `query`, best first, or none when all are remote. */
export function selectClosestPassages(
  query: Query,
  matches: TermMatch[],
  index: PassageIndex
): Passage[] {
  const ranking = rankPassages(query, matches, index.passages);
  const minScore = isParaphrase(matches, index) ? MIN_PARAPHRASE_SCORE : MIN_CLOSEST_SCORE;
  return selectBest(ranking, minScore, MIN_CLOSEST_RELATIVE_SCORE);
}

/**
 * Detects a question about what the speakers said, in other words than theirs. One that does use
 * their nouns, and still scores low, asks for a detail that they did not give.
 */
function isParaphrase(matches: TermMatch[], { vocabulary }: PassageIndex): boolean {
  const [spokenMatches, unspokenMatches] = partition(matches, match => match.isSpoken);
  if (spokenMatches.some(match => isNoun(match.term))) return false;
  const stems = vocabulary.map(word => word.stem);
  const evidence = sumBy(
    unspokenMatches,
    match => match.term.importance * match.getStrength(stems) ** 2
  );
  return evidence >= MIN_PARAPHRASE_EVIDENCE;
}

function selectBest(
  ranking: RankedPassage[],
  minBestScore: number,
  minRelativeScore: number
): Passage[] {
  const candidates = ranking.filter(({ hasTerm, passage }) => hasTerm && !passage.isQuestion);
  const bestScore = candidates[0]?.score ?? 0;
  if (bestScore < minBestScore) return [];
  return candidates
    .filter(({ score }) => score >= bestScore * minRelativeScore)
    .slice(0, MAX_CITED_SEGMENTS)
    .map(({ passage }) => passage);
}

/** True when few passages stand out, and the best of them replies to a question. */
function areClearAnswers(answers: Passage[]): boolean {
  return answers.length <= MAX_CLEAR_ANSWERS && (answers[0]?.questionSentences.length ?? 0) > 0;
}

function isInLongDocument({ document }: Passage, passages: Passage[]): boolean {
  const documentPassages = passages.filter(passage => passage.document === document);
  return sumBy(documentPassages, passage => passage.tokenCount) >= MIN_LONG_DOCUMENT_TOKENS;
}
