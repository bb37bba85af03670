import { expect, test } from 'vitest';

import { locateCitation } from './locateCitation';

const citation = { segmentId: 'cited', startMs: 5000, endMs: 9000, quote: 'signed in march' };
const createSegment = (id, text, startMs = 5000) => ({ id, text, startMs, endMs: startMs + 4000 });

test('a quote is found again after an edit elsewhere in its segment', () => {
  const location = locateCitation(citation, [createSegment('cited', 'we both signed in march')]);
  expect(location.range).toEqual({ start: 8, end: 23 });
});

test('a quote is found at the same time in a new transcript with other punctuation', () => {
  const segments = [
    createSegment('earlier', 'Signed in March?', 0),
    createSegment('new', 'Signed, in March.', 5200),
  ];
  expect(locateCitation(citation, segments).segment.id).toBe('new');
});

test('a quote whose words were edited is not found', () => {
  expect(locateCitation(citation, [createSegment('cited', 'we signed in may')])).toBeUndefined();
});
