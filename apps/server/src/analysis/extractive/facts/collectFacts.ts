import type { FactKind } from '@quotepin/contracts';

import type { Claim } from '../../../adapters/analyzer/transcriptAnalyzer';
import { createExcerptClaim, type Excerpt } from '../excerpts/excerpt';
import { selectExcerpts } from '../excerpts/selectExcerpts';
import { getStemWeights } from '../excerpts/stemWeights';
import { findKeyQuotes } from '../summary/findKeyQuotes';
import { summarizeDocuments } from '../summary/summarizeDocuments';
import { buildChronology } from './buildChronology';
import { FACT_FILTERS } from './factFilters';
import { listTopics } from './listTopics';
import { findNameTokens } from './namedEntities';

const MAX_FACTS = 20;
const MAX_CHRONOLOGY_EVENTS = 100;

export function collectFacts(factKind: FactKind, excerpts: Excerpt[]): Claim[] {
  switch (factKind) {
    case 'summary':
      return summarizeDocuments(excerpts).flatMap(section => section.claims);
    case 'topics':
      return listTopics(excerpts);
    case 'quotes':
      return findKeyQuotes(excerpts);
    case 'chronology':
      return createFactClaims(buildChronology(excerpts), MAX_CHRONOLOGY_EVENTS);
    case 'people':
      return createFactClaims(findFirstMentions(excerpts), MAX_FACTS);
    default:
      return createFactClaims(excerpts.filter(FACT_FILTERS[factKind]), MAX_FACTS);
  }
}

/** Keeps the most informative excerpts when there are more than `maxCount`. */
function createFactClaims(excerpts: Excerpt[], maxCount: number): Claim[] {
  // An excerpt that the next one cites as its context would appear twice.
  const contextSentences = new Set(
    excerpts.flatMap(excerpt => excerpt.citedSentences.slice(0, -1))
  );
  const facts = excerpts.filter(
    excerpt => !contextSentences.has(excerpt.sentence) || excerpt.citedSentences.length > 1
  );
  const keptFacts =
    facts.length > maxCount ? selectExcerpts(facts, getStemWeights(facts), maxCount) : facts;
  return keptFacts.map(createExcerptClaim);
}

function findFirstMentions(excerpts: Excerpt[]): Excerpt[] {
  const mentionedNames = new Set<string>();
  return excerpts.filter(({ sentence }) => {
    const earlierCount = mentionedNames.size;
    for (const token of findNameTokens(sentence)) mentionedNames.add(token.normal);
    return mentionedNames.size > earlierCount;
  });
}
