import { expect, test } from 'vitest';

import { findScopeError, selectTopicSegments } from './analysisScope';

test.each([
  ['contradictions', 1, 10, 'too_few_files'],
  ['contradictions', 2, 200_000, undefined],
  ['summary', 2, 200_001, 'scope_too_large'],
  ['summary', 1, 900_000, undefined],
  ['summary', 21, 10, 'too_many_files'],
])(
  '%s over %i files and %i characters has the error %s',
  (mode, fileCount, characterCount, expected) => {
    expect(findScopeError(mode, fileCount, characterCount)).toBe(expected);
  }
);

const selectTexts = (texts, topic) =>
  selectTopicSegments(
    texts.map(text => ({ text })),
    topic
  ).map(segment => segment.text);

test('a topic selects each match with one segment before it and two after it', () => {
  expect(selectTexts(['a', 'b', 'The contracts?', 'c', 'd', 'e'], 'contract')).toEqual([
    'b',
    'The contracts?',
    'c',
    'd',
  ]);
});

test('a comma separates alternative topics', () => {
  expect(selectTexts(['roof', 'a', 'b', 'c', 'd', 'drain'], 'roof, drain')).toEqual([
    'roof',
    'a',
    'b',
    'd',
    'drain',
  ]);
});
