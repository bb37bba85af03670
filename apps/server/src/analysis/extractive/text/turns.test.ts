import { expect, test } from 'vitest';

import { createAnalysisDocument } from '../../../../../../tests/support/createAnalysisDocument';
import { splitTurns } from './turns';

function getQuestionTexts(document) {
  return splitTurns(document).map(turn => turn.questionSentences.map(({ text }) => text));
}

test('joins consecutive segments of one speaker into one turn', () => {
  const document = createAnalysisDocument([
    ['Ann', 'We met.'],
    ['Ann', 'We signed.'],
    ['Bob', 'Good.'],
  ]);
  expect(splitTurns(document).map(turn => turn.sentences.length)).toEqual([2, 1]);
});

test('gives a question to the witness, not to the objection before the reply', () => {
  const document = createAnalysisDocument([
    ['Counsel', 'Who paid?'],
    ['Opponent', 'Objection to form.'],
    ['Ann', 'I did.'],
  ]);
  expect(getQuestionTexts(document)).toEqual([[], [], ['Who paid?']]);
});

test('pairs a question with its reply in a transcript without speaker labels', () => {
  const document = createAnalysisDocument([['Speaker 1', 'Who paid? My sister did.']]);
  expect(getQuestionTexts(document)).toEqual([[], ['Who paid?']]);
});

test('does not pair a question with a turn that follows removed segments', () => {
  const document = createAnalysisDocument([
    ['Counsel', 'Who paid?'],
    ['Ann', 'My sister.'],
  ]);
  document.segments[1].index = 40;
  expect(getQuestionTexts(document)).toEqual([[], []]);
});
