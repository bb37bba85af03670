import { expect, test } from 'vitest';

import { buildSegments } from './buildSegments';

/** Each word lasts 500 ms. */
function createWords(text, startMs = 0, speaker = 'a') {
  return text.split(' ').map((wordText, index) => ({
    text: wordText,
    startMs: startMs + index * 500,
    endMs: startMs + (index + 1) * 500,
    confidence: 0.9,
    speaker,
  }));
}

const buildTexts = (...turns) => buildSegments([turns.flat()]).map(segment => segment.text);
const createFiller = wordCount => 'word '.repeat(wordCount);

test('short sentences share a segment', () => {
  expect(buildTexts(createWords('Yes. I signed it.'))).toEqual(['Yes. I signed it.']);
});

test('a new speaker starts a segment', () => {
  expect(buildTexts(createWords('When'), createWords('March', 500, 'b'))).toEqual([
    'When',
    'March',
  ]);
});

test('a long segment ends with its sentence', () => {
  const sentence = `${createFiller(20)}end.`;
  expect(buildTexts(createWords(`${sentence} Next.`))).toEqual([sentence, 'Next.']);
});

test.each(['Dr.', 'J.', 'p.m.'])('the abbreviation %s ends no segment', abbreviation => {
  expect(buildTexts(createWords(`${createFiller(20)}${abbreviation} Smith.`))).toHaveLength(1);
});

test('a hesitation inside a sentence ends no segment', () => {
  expect(buildTexts(createWords('It was'), createWords('March.', 3000))).toEqual(['It was March.']);
});

test('a pause ends a segment of unpunctuated text', () => {
  expect(buildTexts(createWords('it was'), createWords('march', 3000))).toEqual([
    'it was',
    'march',
  ]);
});

test('speech without a pause is cut at 30 s', () => {
  const segments = buildSegments([createWords(`${createFiller(99)}end`)]);
  expect(segments.map(segment => segment.endMs)).toEqual([30_000, 50_000]);
});

test.each([
  ['Chinese', '合同 是 3 月 签 的。 对', '合同是3月签的。对'],
  ['Japanese', 'コーヒー を 飲み ました。', 'コーヒーを飲みました。'],
  ['Thai', 'เซ็น สัญญา แล้ว', 'เซ็นสัญญาแล้ว'],
  ['Korean', '계약서에 서명했습니다.', '계약서에 서명했습니다.'],
  ['English inside Japanese', 'New York です', 'New Yorkです'],
])('%s is spaced as it is written', (_name, spacedText, expectedText) => {
  expect(buildTexts(createWords(spacedText))).toEqual([expectedText]);
});

test('a low-confidence word is listed by its index in the segment', () => {
  const words = [...createWords('When?'), ...createWords('On the third.', 500, 'b')];
  words[3].confidence = 0.1;
  expect(buildSegments([words]).map(segment => segment.lowConfidenceWordIdx)).toEqual([[], [2]]);
});

test('simultaneous speakers keep whole segments, numbered in order of appearance', () => {
  const groups = [createWords('I did not', 200, 'a'), createWords('you signed it', 0, 'b')];
  expect(buildSegments(groups)).toMatchObject([
    { speaker: 'Speaker 1', text: 'you signed it' },
    { speaker: 'Speaker 2', text: 'I did not' },
  ]);
});
