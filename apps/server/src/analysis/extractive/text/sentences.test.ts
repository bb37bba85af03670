import { expect, test } from 'vitest';

import { createAnalysisDocument } from '../../../../../../tests/support/createAnalysisDocument';
import { splitSentences } from './sentences';

function splitTexts(...texts) {
  return splitSentences(createAnalysisDocument(texts.map(text => ['Ann', text])));
}

test('keeps the exact part of each cue that a sentence spans', () => {
  const [, sentence] = splitTexts('Yes. We signed  the', 'lease in May. Then we left.');
  expect(sentence.parts.map(part => part.quote)).toEqual(['We signed  the', 'lease in May.']);
});

test('reads each segment as a sentence when the transcript has no punctuation', () => {
  expect(splitTexts('we signed the lease', 'then we left')).toHaveLength(2);
});

test('ends a sentence at "no."', () => {
  expect(splitTexts('I said no. He left.').map(({ text }) => text)).toEqual([
    'I said no.',
    'He left.',
  ]);
});

test.each([
  ["I'm sure.", 'i am sure'],
  ['I’m sure.', 'i am sure'],
  ['We didn’t sign.', 'we did not sign'],
])('expands the contraction in "%s"', (text, expected) => {
  expect(splitTexts(text)[0].normalText).toBe(expected);
});

test('gives a possessive before punctuation the stem of the name', () => {
  expect(splitTexts("The van was Okoro's.")[0].tokens.map(token => token.stem)).toContain('okoro');
});

test.each([
  ['You signed it?', true],
  ['Tell me about the lease.', true],
  ['when was the lease signed', true],
  ['this is exhibit four did you sign it', true],
  ['did maria sign the lease', true],
  ['and was his van insured', true],
  ['were customers told', true],
  ['was a van in the yard', false],
  ['have a seat please', false],
  ['when i arrived the door was open', false],
  ['What a mess it was.', false],
])('detects whether "%s" is a question', (text, expected) => {
  expect(splitTexts(text)[0].isQuestion).toBe(expected);
});
