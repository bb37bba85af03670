import { upperFirst } from 'es-toolkit';

import type { Claim } from '../../../adapters/analyzer/transcriptAnalyzer';
import { createExcerptClaim, type Excerpt } from '../excerpts/excerpt';
import { selectExcerpts } from '../excerpts/selectExcerpts';
import { getStemWeights } from '../excerpts/stemWeights';
import { containsPhrase, countPhrases, rankPhrases } from '../summary/keyPhrases';

const MAX_TOPICS = 8;
const MIN_MENTIONS = 2;

/** Returns the phrases that recur most, each with the excerpt that says the most about it. */
export function listTopics(excerpts: Excerpt[]): Claim[] {
  const weights = getStemWeights(excerpts);
  const phrases = [...countPhrases(excerpts).values()].filter(({ count }) => count >= MIN_MENTIONS);
  const earlierExcerpts: Excerpt[] = [];
  return rankPhrases(phrases, phrase => phrase.count)
    .slice(0, MAX_TOPICS)
    .flatMap(phrase => {
      const mentions = excerpts.filter(
        excerpt => !excerpt.sentence.isQuestion && containsPhrase(excerpt, phrase)
      );
      const selection = selectExcerpts(mentions, weights, 1, earlierExcerpts);
      earlierExcerpts.push(...selection);
      return selection
        .map(createExcerptClaim)
        .map(claim => ({ ...claim, text: `${upperFirst(phrase.text)} — ${claim.text}` }));
    });
}
