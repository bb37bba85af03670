import type { Segment, SegmentConflict } from '@quotepin/contracts';
import { findSegmentAtTime } from '@quotepin/core';
import { uniqBy } from 'es-toolkit';

type TimedSegment = Pick<Segment, 'startMs' | 'endMs'>;

/** Returns the segment of a newer transcript that covers the same time as `oldSegment`. */
export function findSuccessor<T extends TimedSegment>(
  newSegments: T[],
  oldSegment: TimedSegment
): T | undefined {
  return (
    findSegmentAtTime(newSegments, (oldSegment.startMs + oldSegment.endMs) / 2) ?? newSegments[0]
  );
}

/** Returns the segment's conflicts with one more for each of `texts` that it does not hold yet. */
export function addConflicts(
  segment: Pick<Segment, 'text' | 'conflicts'>,
  texts: string[]
): SegmentConflict[] {
  const newConflicts = texts
    .filter(text => text !== segment.text)
    .map(text => ({ id: crypto.randomUUID(), text }));
  return uniqBy([...segment.conflicts, ...newConflicts], conflict => conflict.text);
}

/** Adds the user's corrections and open conflicts in `oldSegments` to the conflicts of `newSegments`. */
export function carryCorrections(
  oldSegments: Segment[],
  newSegments: (TimedSegment & Pick<Segment, 'text' | 'conflicts'>)[]
): void {
  for (const oldSegment of oldSegments) {
    const texts = oldSegment.conflicts.map(conflict => conflict.text);
    if (oldSegment.originalText !== null) texts.push(oldSegment.text);
    const successor = findSuccessor(newSegments, oldSegment);
    if (successor) successor.conflicts = addConflicts(successor, texts);
  }
}
