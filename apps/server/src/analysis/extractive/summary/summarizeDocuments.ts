import { compact, groupBy, upperFirst } from 'es-toolkit';

import type { Claim, ClaimSection } from '../../../adapters/analyzer/transcriptAnalyzer';
import { createExcerptClaim, type Excerpt } from '../excerpts/excerpt';
import { selectExcerpts } from '../excerpts/selectExcerpts';
import { getStemWeights, type StemWeights } from '../excerpts/stemWeights';
import { containsPhrase, countPhrases, type Phrase, rankPhrases } from './keyPhrases';
import { splitTopics } from './splitTopics';

/** Shared among the documents, each of which has at least one topic. */
const MAX_TOPICS = 16;
const CLAIMS_PER_TOPIC = 2;
const MIN_CLAIMS_PER_DOCUMENT = 6;
const MIN_CONTENT_STEMS = 3;
const PHRASES_PER_HEADING = 3;
/** Favors the phrases that the claims under the heading use. */
const QUOTED_PHRASE_FACTOR = 2;
/** A word's weight in its topic counts for less than its weight in the whole recording. */
const TOPIC_EXPONENT = 0.25;

/** Returns one section for each topic of each document, in order. */
export function summarizeDocuments(excerpts: Excerpt[]): ClaimSection[] {
  const documents = Object.values(groupBy(excerpts, excerpt => excerpt.sentence.document.fileId));
  const maxTopicCount = Math.ceil(MAX_TOPICS / documents.length);
  return documents.flatMap(documentExcerpts => {
    const title = documents.length > 1 ? documentExcerpts[0]?.sentence.document.title : undefined;
    return summarizeDocument(documentExcerpts, maxTopicCount).map(({ heading, claims }) => ({
      heading: compact([title, heading]).join(': ') || null,
      claims,
    }));
  });
}

/** Returns the `maxCount` most informative excerpts, regardless of topic. */
export function findMainPoints(excerpts: Excerpt[], maxCount: number): Claim[] {
  return selectExcerpts(excerpts.filter(isInformative), getStemWeights(excerpts), maxCount).map(
    createExcerptClaim
  );
}

function summarizeDocument(excerpts: Excerpt[], maxTopicCount: number): ClaimSection[] {
  const topics = splitTopics(excerpts, maxTopicCount);
  const documentPhrases = countPhrases(excerpts);
  const documentWeights = getStemWeights(excerpts);
  const claimCount = Math.max(CLAIMS_PER_TOPIC, Math.ceil(MIN_CLAIMS_PER_DOCUMENT / topics.length));
  const earlierExcerpts: Excerpt[] = [];

  const sections = topics.map(topic => {
    const weights = combineWeights(getStemWeights(topic), documentWeights);
    const selection = selectExcerpts(
      topic.filter(isInformative),
      weights,
      claimCount,
      earlierExcerpts
    );
    earlierExcerpts.push(...selection);
    return {
      heading: createHeading(topic, selection, documentPhrases),
      claims: selection.map(createExcerptClaim),
    };
  });
  return sections.filter(section => section.claims.length > 0);
}

/** Lists the noun phrases that set `topic` apart from the rest of its document. */
function createHeading(
  topic: Excerpt[],
  selection: Excerpt[],
  documentPhrases: Map<string, Phrase>
): string {
  const phrases = rankPhrases([...countPhrases(topic).values()], phrase => {
    const topicShare = phrase.count / (documentPhrases.get(phrase.key)?.count ?? Infinity);
    const isQuoted = selection.some(excerpt => containsPhrase(excerpt, phrase));
    return phrase.count * topicShare * (isQuoted ? QUOTED_PHRASE_FACTOR : 1);
  });
  const texts = phrases.slice(0, PHRASES_PER_HEADING).map(phrase => phrase.text);
  return upperFirst(new Intl.ListFormat('en-GB').format(texts));
}

/** A geometric mean favors the words that matter both to the topic and to the whole recording. */
function combineWeights(topicWeights: StemWeights, documentWeights: StemWeights): StemWeights {
  return new Map(
    [...topicWeights].map(([stem, weight]) => [
      stem,
      weight ** TOPIC_EXPONENT * (documentWeights.get(stem) ?? 0) ** (1 - TOPIC_EXPONENT),
    ])
  );
}

function isInformative({ sentence, stems }: Excerpt): boolean {
  return !sentence.isQuestion && stems.size >= MIN_CONTENT_STEMS;
}
