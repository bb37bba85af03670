import { expect, test } from 'vitest';

import { createFilteredSamples } from '../../../../../../tests/support/mediaFixtures';
import { removeNoiseWords } from './removeNoiseWords';

const WORDS = [{ text: 'contract', startMs: 300, endMs: 800, confidence: 0.4 }];

test('a spoken word is kept', async () => {
  expect(removeNoiseWords(WORDS, await createFilteredSamples('[0]anull'))).toEqual(WORDS);
});

test('a word is kept when another speaker is 40 dB louder', async () => {
  const samples = await createFilteredSamples('[0]volume=-40dB[quiet];[quiet][1]concat=v=0:a=1');
  expect(removeNoiseWords(WORDS, samples)).toEqual(WORDS);
});

test('a word in unvoiced noise is removed', async () => {
  const noise = await createFilteredSamples('anoisesrc=sample_rate=16000:duration=2:seed=1');
  expect(removeNoiseWords(WORDS, noise)).toEqual([]);
});

test('a word without a vowel is kept beside a voice', async () => {
  const samples = await createFilteredSamples("[0]volume=0:enable='between(t,0.5,0.8)'");
  const words = [{ ...WORDS[0], startMs: 600, endMs: 750 }];
  expect(removeNoiseWords(words, samples)).toEqual(words);
});
