import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createSnippet } from './createSnippet';
import { parseSearchQuery } from './parseSearchQuery';

const query = parseSearchQuery('lease');

test('a long text is cut between words, around the match', () => {
  const text = `${'before '.repeat(50)}lease ${'after '.repeat(50)}`;
  expect(createSnippet(text, query).snippet).toMatch(/^…(before ){7}lease( after){17}…$/);
});

test('the highlight is on the match wherever the text is cut', () => {
  const filler = fc.string({ unit: fc.constantFrom('ab', ' ', '😀', '東', '…'), size: 'large' });
  fc.assert(
    fc.property(filler, filler, (before, after) => {
      const { snippet, highlightRanges } = createSnippet(`${before} Lease ${after}`, query);
      expect(highlightRanges.map(({ start, end }) => snippet.slice(start, end))).toEqual(['Lease']);
    }),
    { seed: 1 }
  );
});
