import { expect, test } from 'vitest';

import { createFilteredSamples } from '../../../../../../tests/support/mediaFixtures';
import { removeNoiseWords } from './removeNoiseWords';

const WORDS = [{ text: 'contract', startMs: 300, endMs: 800, confidence: 0.4 }];

test('a spoken word is kept', async () => {
  expect(removeNoiseWords(WORDS, await createFilteredSamples('[0]anull'))).toEqual(WORDS);
});

test('a very quiet spoken word is kept', async () => {
  expect(removeNoiseWords(WORDS, await createFilteredSamples('[0]volume=-45dB'))).toEqual(WORDS);
});

test('a word in unvoiced noise is removed', async () => {
  const noise = await createFilteredSamples('anoisesrc=sample_rate=16000:duration=2:seed=1');
  expect(removeNoiseWords(WORDS, noise)).toEqual([]);
});
