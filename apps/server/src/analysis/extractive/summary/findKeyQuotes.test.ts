import { expect, test } from 'vitest';

import { createAnalysisDocument } from '../../../../../../tests/support/createAnalysisDocument';
import { createExcerpts } from '../excerpts/excerpt';
import { splitTurns } from '../text/turns';
import { findKeyQuotes } from './findKeyQuotes';

function findClaims(text) {
  return findKeyQuotes(createExcerpts(splitTurns(createAnalysisDocument([['Ann', text]]))));
}

test('drops fillers from the text and keeps them in the quote', () => {
  expect(findClaims('The landlord, um, ignored every letter we sent.')).toMatchObject([
    {
      text: 'Ann: The landlord ignored every letter we sent.',
      references: [{ quote: 'The landlord, um, ignored every letter we sent.' }],
    },
  ]);
});

test.each([
  ['a question', 'Did the landlord ignore every letter you sent?'],
  ['a fragment', 'Two years, parts and labor, on the whole unit.'],
  ['an unexplained pronoun', 'He gave them the keys to the basement.'],
  ['a continuation', 'Because the landlord ignored every letter we sent.'],
  ['small talk', 'I think so, you know, more or less.'],
])('does not quote %s', (_, text) => {
  expect(findClaims(text)).toEqual([]);
});
