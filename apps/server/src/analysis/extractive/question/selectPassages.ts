import { sumBy } from 'es-toolkit';

import type { TermMatch } from './matchTerm';
import type { Query } from './parseQuery';
import type { Passage } from './passageIndex';
import { type RankedPassage, rankPassages } from './rankPassages';
import { selectDiscussion } from './selectDiscussion';
import { findTopicSpans } from './topicSpans';

export const MAX_CITED_SEGMENTS = 5;

const MIN_ANSWER_SCORE = 0.47;
/** A discussion spreads its words over many passages, so each covers less of the question. */
const MIN_DISCUSSION_SCORE = 0.25;
/** A further answer needs this fraction of the best answer's score. */
const MIN_RELATIVE_SCORE = 0.8;
const MAX_CLEAR_ANSWERS = 2;
/** In a recording shorter than about ten minutes, a topic lasts a turn or two. */
const MIN_LONG_DOCUMENT_TOKENS = 1800;

/** Returns the passages that answer `query`, best first, or none when nothing answers it. */
export function selectPassages(query: Query, matches: TermMatch[], passages: Passage[]): Passage[] {
  const ranking = rankPassages(query, matches, passages);
  const [best] = ranking;
  const minScore = query.kind === 'discussion' ? MIN_DISCUSSION_SCORE : MIN_ANSWER_SCORE;
  if (!best || best.score < minScore) return [];

  const answers = selectAnswers(ranking);
  const hasShortAnswer =
    query.kind === 'fact' || (query.kind === 'explanation' && areClearAnswers(answers));
  if (hasShortAnswer || !isInLongDocument(best.passage, passages)) return answers;

  const spans = findTopicSpans(passages, matches, query.speakers);
  return selectDiscussion(ranking, spans, MAX_CITED_SEGMENTS);
}

function selectAnswers(ranking: RankedPassage[]): Passage[] {
  const candidates = ranking.filter(({ hasTerm, passage }) => hasTerm && !passage.isQuestion);
  const bestScore = candidates[0]?.score ?? 0;
  if (bestScore < MIN_ANSWER_SCORE) return [];
  return candidates
    .filter(({ score }) => score >= bestScore * MIN_RELATIVE_SCORE)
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
