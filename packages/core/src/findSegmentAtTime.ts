/**
 * Returns the last segment that starts at or before `timeMs`, so a pause belongs to the segment
 * before it. `segments` must be sorted by `startMs`.
 */
export function findSegmentAtTime<T extends { startMs: number }>(
  segments: readonly T[],
  timeMs: number
): T | undefined {
  let match: T | undefined;
  let lowIndex = 0;
  let highIndex = segments.length - 1;
  while (lowIndex <= highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const segment = segments[middleIndex];
    if (segment && segment.startMs <= timeMs) {
      match = segment;
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex - 1;
    }
  }
  return match;
}
