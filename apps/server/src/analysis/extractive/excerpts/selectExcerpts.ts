import { maxBy, sumBy } from 'es-toolkit';

import type { Excerpt } from './excerpt';
import { getQuality } from './getQuality';
import type { StemWeights } from './stemWeights';

/** Added to each excerpt's length, so that very short ones do not win on density alone. */
const LENGTH_OFFSET_WORDS = 10;
/** What remains of a stem's weight once a selected excerpt holds it. */
const COVERED_STEM_FACTOR = 0.3;

/**
 * Selects at most `maxCount` excerpts that together cover the most weight in the fewest words.
 * None repeats another, or one of `earlierExcerpts`. The result keeps the order of `excerpts`.
 */
export function selectExcerpts(
  excerpts: Excerpt[],
  weights: StemWeights,
  maxCount: number,
  earlierExcerpts: Excerpt[] = []
): Excerpt[] {
  const selectedExcerpts = new Set<Excerpt>();
  const coveredStems = new Set(earlierExcerpts.flatMap(excerpt => [...excerpt.stems]));
  const getWeight = (stem: string): number =>
    (weights.get(stem) ?? 0) * (coveredStems.has(stem) ? COVERED_STEM_FACTOR : 1);
  let candidates = excerpts.map(excerpt => ({
    excerpt,
    stems: [...excerpt.stems],
    quality: getQuality(excerpt) / (excerpt.wordCount + LENGTH_OFFSET_WORDS),
  }));

  while (selectedExcerpts.size < maxCount) {
    const best = maxBy(candidates, ({ stems, quality }) => quality * sumBy(stems, getWeight));
    if (!best) break;
    candidates = candidates.filter(({ excerpt }) => !isRepeat(excerpt, best.excerpt));
    if (earlierExcerpts.some(excerpt => isRepeat(best.excerpt, excerpt))) continue;
    selectedExcerpts.add(best.excerpt);
    for (const stem of best.stems) coveredStems.add(stem);
  }
  return excerpts.filter(excerpt => selectedExcerpts.has(excerpt));
}

/** True when `excerpt` shares a sentence with `original`, or adds no content word to it. */
function isRepeat(excerpt: Excerpt, original: Excerpt): boolean {
  return (
    excerpt.citedSentences.some(sentence => original.citedSentences.includes(sentence)) ||
    [...excerpt.stems].every(stem => original.stems.has(stem))
  );
}
