import { expect, test } from 'vitest';

import { findSegmentAtTime } from './findSegmentAtTime';

const segments = [{ startMs: 500 }, { startMs: 2000 }, { startMs: 9000 }];

test.each([
  [499, undefined],
  [500, 500],
  [8999, 2000],
  [9000, 9000],
  [36_000_000, 9000],
])('time %i ms belongs to the segment that starts at %s', (timeMs, expectedStartMs) => {
  expect(findSegmentAtTime(segments, timeMs)?.startMs).toBe(expectedStartMs);
});
