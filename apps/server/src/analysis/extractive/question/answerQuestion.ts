import { maxBy, sumBy, takeWhile } from 'es-toolkit';

import type { Claim } from '../../../adapters/analyzer/transcriptAnalyzer';
import { addCorrections } from '../addCorrections';
import { createExcerpts } from '../excerpts/excerpt';
import { findMainPoints } from '../summary/summarizeDocuments';
import { getContentStems } from '../text/contentWords';
import { createClaim } from '../text/createClaim';
import { isSelfContained, shortenQuestion } from '../text/selfContained';
import type { Sentence } from '../text/sentences';
import { LOOSE_MATCHING, matchTerm, STRICT_MATCHING, type TermMatch } from './matchTerm';
import { parseQuery, type Query } from './parseQuery';
import type { Passage, PassageIndex } from './passageIndex';
import { MAX_CITED_SEGMENTS, selectClosestPassages, selectPassages } from './selectPassages';

const MAX_ANSWER_SENTENCES = 3;

/** Returns the answers to `prompt`, best first, or none when the transcripts do not answer it. */
export function answerQuestion(prompt: string, index: PassageIndex): Claim[] {
  const query = parseQuery(prompt, index.speakers);
  const claims = query.terms.length > 0 ? findAnswers(query, index) : findOverview(query, index);
  return limitCitedSegments(addCorrections(claims, index.turns));
}

/** Returns the passages that may answer `prompt` in other words. Only a short scope has any. */
export function findClosestPassages(prompt: string, index: PassageIndex): Claim[] {
  if (!index.isShort) return [];
  const query = parseQuery(prompt, index.speakers);
  const matches = query.terms.map(term => matchTerm(term, index, LOOSE_MATCHING));
  const claims = selectClosestPassages(query, matches, index).map(passage =>
    createAnswer(passage, query, matches)
  );
  return limitCitedSegments(addCorrections(claims, index.turns));
}

function findAnswers(query: Query, index: PassageIndex): Claim[] {
  const matches = query.terms.map(term => matchTerm(term, index, STRICT_MATCHING));
  return selectPassages(query, matches, index).map(passage =>
    createAnswer(passage, query, matches)
  );
}

/** Answers a question that names no subject: "What was discussed?" or "What did Ann say?" */
function findOverview({ kind, speakers }: Query, { turns }: PassageIndex): Claim[] {
  if (kind !== 'discussion') return [];
  const speakerTurns = turns.filter(
    turn => speakers.length === 0 || speakers.includes(turn.speaker)
  );
  return findMainPoints(createExcerpts(speakerTurns), MAX_CITED_SEGMENTS);
}

/** Quotes the run of sentences in `passage` that starts with, and holds, the most of the question. */
function createAnswer(passage: Passage, { answerType }: Query, matches: TermMatch[]): Claim {
  function getCoverage(sentences: Sentence[]): number {
    const stems = [...getContentStems(sentences)];
    return sumBy(matches, match => match.weight * match.getStrength(stems));
  }

  const runs = passage.sentences.map((_, index) => ({
    sentences: takeAnswerSentences(passage.sentences.slice(index)),
    question: index === 0 ? shortenQuestion(passage.questionSentences) : [],
  }));
  const typedRuns = runs.filter(run => answerType && run.sentences.some(answerType.isStatedIn));
  const { sentences = [], question = [] } =
    maxBy(
      typedRuns.length > 0 ? typedRuns : runs,
      run =>
        getCoverage([...run.question, ...run.sentences]) +
        getCoverage([...run.question, ...run.sentences.slice(0, 1)])
    ) ?? {};
  const needsQuestion =
    !sentences.slice(0, 1).every(isSelfContained) ||
    getCoverage([...question, ...sentences]) > getCoverage(sentences);
  return createClaim(sentences, needsQuestion ? question : []);
}

/** Takes the first sentences that fit both limits and repeat none, and at least one. */
function takeAnswerSentences(sentences: Sentence[]): Sentence[] {
  const segmentIds = new Set<string>();
  return takeWhile(sentences.slice(0, MAX_ANSWER_SENTENCES), (sentence, index) => {
    for (const { segment } of sentence.parts) segmentIds.add(segment.id);
    const isRepeat = sentence.normalText === sentences[index - 1]?.normalText;
    return index === 0 || (segmentIds.size <= MAX_CITED_SEGMENTS && !isRepeat);
  });
}

function limitCitedSegments(claims: Claim[]): Claim[] {
  const keptClaims: Claim[] = [];
  for (const claim of claims) {
    const references = claim.references.slice(0, MAX_CITED_SEGMENTS);
    const citedCount = sumBy(keptClaims, keptClaim => keptClaim.references.length);
    if (citedCount + references.length <= MAX_CITED_SEGMENTS)
      keptClaims.push({ ...claim, references });
  }
  return keptClaims;
}
