// SCAFFOLD
import type { Queries } from './localDatabase';

/** Indexes the stored text of the segments `segmentIds`. Called after each write to their text. */
export async function indexSegments(queries: Queries, segmentIds: string[]): Promise<void> {}

/** Called before the segments `segmentIds` are deleted. */
export async function removeSegmentsFromIndex(
  queries: Queries,
  segmentIds: string[]
): Promise<void> {}
