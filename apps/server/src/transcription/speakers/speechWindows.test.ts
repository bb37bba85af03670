import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import {
  LOW_VOICE,
  synthesizeSpeech,
  WORD_DURATION_MS,
} from '../../../../../tests/support/syntheticVoices';
import { sampleWindows } from './speechWindows';
import { extractVoiceFeatures } from './voiceFeatures';

function createWord(startMs: number) {
  return { text: 'word', confidence: 1, startMs, endMs: startMs + WORD_DURATION_MS };
}

test('samples a long recording at even intervals', () => {
  const voiceFeatures = extractVoiceFeatures(synthesizeSpeech(LOW_VOICE, 1, 1), [createWord(0)]);
  const chunks = range(3000).map(index => ({ words: [createWord(index * 1000)], voiceFeatures }));
  const wordIndices = sampleWindows(chunks).map(window => window.words[0]?.index);
  expect(wordIndices).toEqual(range(0, 3000, 10));
});
