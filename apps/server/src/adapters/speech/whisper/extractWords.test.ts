import fc from 'fast-check';
import { expect, test } from 'vitest';

import { extractWords } from './extractWords';

const DURATION_MS = 30_000;

function extractTexts(text) {
  return extractWords({ text }, DURATION_MS).map(word => word.text);
}

/** Cuts `text` into tokens of `byteCounts`, each 1 s long, as whisper.cpp 1.8 serializes them. */
function extractFromByteTokens(text, byteCounts) {
  let offset = 0;
  const words = byteCounts.map((byteCount, index) => {
    const word = Buffer.from(text).toString('utf8', offset, offset + byteCount);
    offset += byteCount;
    return { word, start: index, end: index + 1 };
  });
  const segments = [{ text, start: 0, end: words.length, words }];
  return extractWords({ text, segments }, DURATION_MS).map(word => [
    word.text,
    word.startMs,
    word.endMs,
  ]);
}

test.for([
  [' He said, "pay $5,000."', ['He', 'said,', '"pay', '$5,000."']],
  [" The follow-up wasn't at 9:05.", ['The', 'follow-up', "wasn't", 'at', '9:05.']],
  [' Rule 12(b)(6) (the motion)', ['Rule', '12(b)(6)', '(the', 'motion)']],
  [' Il dit « non » ici ?', ['Il', 'dit', '« non »', 'ici ?']],
  [' Bien. ¿Cuándo?', ['Bien.', '¿Cuándo?']],
  ['彼は「東京」と、Zoomで。', ['彼', 'は', '「東京」', 'と、', 'Zoom', 'で。']],
])('punctuation stays with its word in %s', ([text, expectedTexts]) => {
  expect(extractTexts(text)).toEqual(expectedTexts);
});

test('Thai is split into words', () => {
  expect(extractTexts('ฉันไปตลาด')).toEqual(['ฉัน', 'ไป', 'ตลาด']);
});

test('Japanese tokens that split a character give whole words', () => {
  expect(extractFromByteTokens('東京の会議', [2, 1, 3, 3, 5, 1])).toEqual([
    ['東京', 0, 3000],
    ['の', 3000, 4000],
    ['会議', 4000, 6000],
  ]);
});

test('a Korean token of a space and a partial character starts the next word', () => {
  expect(extractFromByteTokens(' 닭 뽑기', [3, 1, 2, 1, 1, 3])).toEqual([
    ['닭', 0, 2000],
    ['뽑기', 2000, 6000],
  ]);
});

test('every tokenization gives times in order', () => {
  const byteCountsArbitrary = fc.array(fc.integer({ min: 1, max: 6 }), { maxLength: 30 });
  fc.assert(
    fc.property(byteCountsArbitrary, byteCounts => {
      const words = extractFromByteTokens(' Łódź 東京の会議。 닭', byteCounts);
      return words.every(
        ([, startMs, endMs], index) => (words[index - 1]?.[1] ?? 0) <= startMs && startMs <= endMs
      );
    }),
    { seed: 1 }
  );
});

test.for([' [BLANK_AUDIO]', ' (upbeat music)', ' *laughs*', ' ♪ ♪', '（拍手）', ' ...'])(
  'a segment of only %s has no words',
  text => {
    expect(extractTexts(text)).toEqual([]);
  }
);

test('tags between words are dropped', () => {
  expect(extractTexts(' Yes. (coughs) I [inaudible] did.')).toEqual(['Yes.', 'I', 'did.']);
});

test('a repetition loop across segments keeps its first occurrence', () => {
  const texts = [' I signed.', ...Array(6).fill(' Thank you.'), ' Thank heavens.'];
  const segments = texts.map((text, index) => ({ text, start: index, end: index + 1 }));
  const words = extractWords({ text: texts.join(''), segments }, DURATION_MS);
  expect(words.map(word => word.text).join(' ')).toBe('I signed. Thank you. Thank heavens.');
});

test('a loop that ends inside its phrase leaves no remainder', () => {
  expect(extractTexts(`${' and so on,'.repeat(9)} and so`)).toEqual(['and', 'so', 'on,']);
});

test.for(['No, no, no, no, no.', 'I did not sign it. I did not sign it. I did not sign it.'])(
  "a speaker's own repetition is kept: %s",
  text => {
    expect(extractTexts(text).join(' ')).toBe(text);
  }
);

test('times are clamped to the audio', () => {
  const words = [{ word: 'Yes', start: -0.01, end: 30 }];
  expect(extractWords({ text: 'Yes', words }, 800)).toMatchObject([{ startMs: 0, endMs: 800 }]);
});

test('a word without times gets the gap between its neighbours', () => {
  const words = [
    { word: 'in', start: 0, end: 1 },
    { word: '2014' },
    { word: 'too', start: 7, end: 8 },
  ];
  expect(extractWords({ text: 'in 2014 too', words }, DURATION_MS)[1]).toMatchObject({
    startMs: 2000,
    endMs: 6000,
  });
});
