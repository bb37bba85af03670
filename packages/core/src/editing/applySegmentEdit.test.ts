import fc from 'fast-check';
import { expect, test } from 'vitest';

import { applySegmentEdit } from './applySegmentEdit';

function createSegment(wordTexts, lowConfidenceWordIdx = [], separator = ' ') {
  return {
    speaker: 'Speaker 1',
    text: wordTexts.join(separator),
    originalText: null,
    startMs: 0,
    endMs: wordTexts.length * 100,
    words: wordTexts.map((text, index) => ({
      text,
      startMs: index * 100,
      endMs: (index + 1) * 100,
    })),
    lowConfidenceWordIdx,
    conflicts: [],
  };
}

const listLowConfidenceWords = segment =>
  segment.lowConfidenceWordIdx.map(index => segment.words[index].text);

test('only the corrected word loses its low confidence', () => {
  const segment = createSegment(['we', 'sign', 'in', 'march'], [1, 3]);
  expect(
    listLowConfidenceWords(applySegmentEdit(segment, { text: 'we both signed in march' }))
  ).toEqual(['march']);
});

test('only the corrected word loses its low confidence in text without spaces', () => {
  const segment = createSegment(['明日', '東京', 'へ'], [0, 1], '');
  expect(listLowConfidenceWords(applySegmentEdit(segment, { text: '今日東京へ' }))).toEqual([
    '東京',
  ]);
});

test('typed words share the time of the word that they replace', () => {
  const { words } = applySegmentEdit(createSegment(['a', 'b', 'c']), { text: 'a x y c' });
  expect(words.map(word => word.startMs)).toEqual([0, 100, 150, 200]);
});

test("a second edit keeps the machine's text as the original", () => {
  const segment = createSegment(['machine']);
  const editedSegment = { ...segment, ...applySegmentEdit(segment, { text: 'first' }) };
  expect(applySegmentEdit(editedSegment, { text: 'second' }).originalText).toBe('machine');
});

test('after any edit, the words spell the new text', () => {
  const wordsArbitrary = fc.array(fc.constantFrom('a', 'an', 'no', '東京', '🎙', 'no.'), {
    minLength: 1,
  });
  fc.assert(
    fc.property(
      wordsArbitrary,
      wordsArbitrary,
      fc.constantFrom(' ', '', '\n'),
      (oldWords, newWords, separator) => {
        const { words } = applySegmentEdit(createSegment(oldWords), {
          text: newWords.join(separator),
        });
        expect(words.map(word => word.text).join('')).toBe(newWords.join(''));
      }
    ),
    { seed: 1 }
  );
});
