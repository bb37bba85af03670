import { maxBy, sumBy } from 'es-toolkit';

import type { TermMatch } from './matchTerm';
import type { Passage } from './passageIndex';

interface PassageRange {
  startIndex: number;
  endIndex: number;
}

/** A range of passages, with the probability that it is the discussion that was asked about. */
export interface TopicSpan {
  range: PassageRange;
  probability: number;
}

/** About three and six minutes of speech. */
const SPAN_TOKEN_COUNTS = [500, 1000];
/** Dirichlet smoothing: each span is extended by this many tokens of average conversation. */
const SMOOTHING_TOKENS = 2000;
/** Added to each term's total, so that one stray mention of a rare word does not decide alone. */
const PSEUDO_FREQUENCY = 3;
const LIKELIHOOD_WEIGHT = 6;
/** A discussion usually opens by naming its topic. */
const OPENING_WEIGHT = 2;
const SPEAKER_SHARE_WEIGHT = 3;
const MIN_SPEAKER_SHARE = 0.03;

/** Scores overlapping spans by their query likelihood, and by how much `speakers` say in them. */
export function findTopicSpans(
  passages: Passage[],
  matches: TermMatch[],
  speakers: string[]
): TopicSpan[] {
  const countTokens = createRangeSum(passages.map(passage => passage.tokenCount));
  const countSpeakerTokens = createRangeSum(
    passages.map(passage => (speakers.includes(passage.speaker) ? passage.tokenCount : 0))
  );
  const wholeRange = { startIndex: 0, endIndex: passages.length };
  // The words of one question are not independent evidence, so a long question is damped.
  const damping = Math.sqrt(sumBy(matches, match => match.term.importance));
  const totalWeight = sumBy(matches, match => match.weight);
  const termModels = matches.map(({ term, frequencies }) => {
    const countOccurrences = createRangeSum(frequencies);
    const averageRate = (countOccurrences(wholeRange) + PSEUDO_FREQUENCY) / countTokens(wholeRange);
    return { weight: term.importance / damping, countOccurrences, averageRate };
  });

  function getOdds(range: PassageRange): number {
    const tokenCount = countTokens(range);
    const logLikelihood = sumBy(termModels, ({ weight, countOccurrences, averageRate }) => {
      const smoothedCount = countOccurrences(range) + averageRate * SMOOTHING_TOKENS;
      return weight * Math.log(smoothedCount / (tokenCount + SMOOTHING_TOKENS) / averageRate);
    });
    const speakerShare = countSpeakerTokens(range) / tokenCount + MIN_SPEAKER_SHARE;
    const openingCoverage =
      sumBy(matches, ({ weight, frequencies }) => weight * (frequencies[range.startIndex] ?? 0)) /
      totalWeight;
    return Math.exp(
      LIKELIHOOD_WEIGHT * logLikelihood +
        OPENING_WEIGHT * openingCoverage +
        SPEAKER_SHARE_WEIGHT * Math.log(speakerShare)
    );
  }

  const spans = SPAN_TOKEN_COUNTS.flatMap(tokenCount => listRanges(passages, tokenCount)).map(
    range => ({ range, odds: getOdds(range) })
  );
  const totalOdds = sumBy(spans, span => span.odds);
  return spans.map(({ range, odds }) => ({ range, probability: odds / totalOdds }));
}

/** Returns the range of about `maxTokens` that starts at each passage, within its document. */
function listRanges(passages: Passage[], maxTokens: number): PassageRange[] {
  let endIndex = 0;
  let tokenCount = 0;
  return passages.map((passage, startIndex) => {
    tokenCount -= passages[startIndex - 1]?.tokenCount ?? 0;
    while (tokenCount < maxTokens && passages[endIndex]?.document === passage.document) {
      tokenCount += passages[endIndex]?.tokenCount ?? 0;
      endIndex++;
    }
    return { startIndex, endIndex };
  });
}

function createRangeSum(values: number[]): (range: PassageRange) => number {
  const prefixSums = getRunningTotals([0, ...values]);
  return ({ startIndex, endIndex }) => (prefixSums[endIndex] ?? 0) - (prefixSums[startIndex] ?? 0);
}

/** Returns, for each passage, the total probability of the spans that contain it. */
export function getPassageProbabilities(spans: TopicSpan[]): number[] {
  const passageCount = maxBy(spans, span => span.range.endIndex)?.range.endIndex ?? 0;
  const differences = Array<number>(passageCount + 1).fill(0);
  for (const { range, probability } of spans) {
    differences[range.startIndex] = (differences[range.startIndex] ?? 0) + probability;
    differences[range.endIndex] = (differences[range.endIndex] ?? 0) - probability;
  }
  return getRunningTotals(differences);
}

function getRunningTotals(values: number[]): number[] {
  let total = 0;
  return values.map(value => (total += value));
}
