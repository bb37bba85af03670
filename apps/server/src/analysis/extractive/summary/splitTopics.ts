import { clamp, minBy, range, sumBy } from 'es-toolkit';

import type { Excerpt } from '../excerpts/excerpt';

/** A recording with n² times this many content words has n topics. */
const TOPIC_SCALE_WORDS = 250;
/** How far a boundary can move from its evenly spaced position, relative to a topic's length. */
const MAX_SHIFT_PERCENT = 36;
const SHIFT_STEP_PERCENT = 4;

/**
 * Splits one recording into consecutive topics of similar length, so that a summary covers all of
 * it. Each boundary is where the vocabulary changes most, as in TextTiling.
 */
export function splitTopics(excerpts: Excerpt[], maxTopicCount: number): Excerpt[][] {
  const wordCount = sumBy(excerpts, excerpt => excerpt.stems.size);
  const topicCount = clamp(Math.round(Math.sqrt(wordCount / TOPIC_SCALE_WORDS)), 1, maxTopicCount);
  const topicLength = excerpts.length / topicCount;
  const windowLength = Math.ceil(topicLength / 2);

  const boundaries = range(1, topicCount).map(topicIndex => {
    const candidates = range(-MAX_SHIFT_PERCENT, MAX_SHIFT_PERCENT, SHIFT_STEP_PERCENT).map(
      shiftPercent => Math.round((topicIndex + shiftPercent / 100) * topicLength)
    );
    return minBy(candidates, index =>
      getVocabularyOverlap(
        excerpts.slice(Math.max(index - windowLength, 0), index),
        excerpts.slice(index, index + windowLength)
      )
    );
  });
  return [0, ...boundaries].map((startIndex, index) =>
    excerpts.slice(startIndex, boundaries[index])
  );
}

function getVocabularyOverlap(before: Excerpt[], after: Excerpt[]): number {
  const [stemsBefore, stemsAfter] = [collectStems(before), collectStems(after)];
  const sharedCount = [...stemsBefore].filter(stem => stemsAfter.has(stem)).length;
  return sharedCount / Math.sqrt(stemsBefore.size * stemsAfter.size + 1);
}

function collectStems(excerpts: Excerpt[]): Set<string> {
  const stems = new Set<string>();
  for (const excerpt of excerpts) for (const stem of excerpt.stems) stems.add(stem);
  return stems;
}
