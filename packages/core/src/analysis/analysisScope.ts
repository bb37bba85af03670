import type { AnalysisMode } from '@quotepin/contracts';
import { sumBy } from 'es-toolkit';

import { matchesSearchQuery, parseSearchQuery } from '../search';

export const MAX_SCOPE_FILE_COUNT = 20;
export const MAX_SCOPE_CHARACTER_COUNT = 200_000;

/** An answer seldom repeats the topic of its question, so the segments around a match are kept. */
const SEGMENTS_BEFORE_MATCH = 1;
const SEGMENTS_AFTER_MATCH = 2;

export type ScopeError = 'too_few_files' | 'too_many_files' | 'scope_too_large';

/** The character limit applies to several files. One file of any length can be analysed. */
export function findScopeError(
  mode: AnalysisMode,
  fileCount: number,
  characterCount: number
): ScopeError | undefined {
  if (mode === 'contradictions' && fileCount < 2) return 'too_few_files';
  if (fileCount > MAX_SCOPE_FILE_COUNT) return 'too_many_files';
  if (fileCount > 1 && characterCount > MAX_SCOPE_CHARACTER_COUNT) return 'scope_too_large';
  return undefined;
}

export function countCharacters(segments: { text: string }[]): number {
  return sumBy(segments, segment => segment.text.length);
}

/**
 * Returns the passages of one transcript that match `topic`, a comma-separated list of search
 * queries. An empty topic selects every segment.
 */
export function selectTopicSegments<T extends { text: string }>(segments: T[], topic: string): T[] {
  if (topic.trim() === '') return segments;
  const queries = topic.split(/[,，、]/).map(query => parseSearchQuery(query.trim()));
  const matches = segments.map(segment =>
    queries.some(query => matchesSearchQuery(segment.text, query))
  );
  return segments.filter((_segment, index) =>
    matches
      .slice(Math.max(0, index - SEGMENTS_AFTER_MATCH), index + SEGMENTS_BEFORE_MATCH + 1)
      .includes(true)
  );
}
