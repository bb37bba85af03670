import { expect, test } from 'vitest';

import { formatQuote, formatTxt } from './plainText';

test('TXT has the title, then each speaker, time and text', () => {
  const segments = [
    { speaker: 'Dana', startMs: 0, endMs: 2000, text: 'Who signed?', words: [] },
    { speaker: 'Lee', startMs: 10_000, endMs: 11_000, text: 'I did.', words: [] },
  ];
  expect(formatTxt({ title: 'Deposition', details: 'March 3', segments })).toBe(
    'Deposition\nMarch 3\n\nDana [0:00]\nWho signed?\n\nLee [0:10]\nI did.\n'
  );
});

test('a quote names its speaker, file and time', () => {
  const quote = { text: 'I did.', speaker: 'Lee', title: 'Deposition', startMs: 3_725_000 };
  expect(formatQuote(quote)).toBe('“I did.”\n— Lee, Deposition, 1:02:05');
});
