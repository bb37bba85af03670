import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { createCannedSpeechRecognizer } from '../../../../dev/server/stand-ins/cannedSpeechRecognizer';
import {
  HIGH_VOICE,
  LOW_VOICE,
  synthesizeNoise,
  synthesizeSpeech,
} from '../../../../tests/support/syntheticVoices';
import { SAMPLES_PER_MS } from '../adapters/speech/speechRecognizer';
import { BLOCK_DURATION_MS } from './audioBacklog';
import { createUtteranceDetector, MAX_UTTERANCE_MS } from './utteranceDetector';
import { createUtteranceRecognizer } from './utteranceRecognizer';

function splitIntoBlocks(samples) {
  return range(0, samples.length / SAMPLES_PER_MS, BLOCK_DURATION_MS).map(startMs => ({
    startMs,
    samples: samples.subarray(
      startMs * SAMPLES_PER_MS,
      (startMs + BLOCK_DURATION_MS) * SAMPLES_PER_MS
    ),
  }));
}

test('steady noise is no utterance', () => {
  expect(createUtteranceDetector().splitBlocks(splitIntoBlocks(synthesizeNoise(10)))).toEqual([]);
});

test('speech without a pause is cut at the maximum duration, and none of it is lost', () => {
  const blocks = splitIntoBlocks(synthesizeSpeech(LOW_VOICE, 80, 1));
  // Real speech falls to the noise floor between its syllables.
  for (const block of blocks.filter((_block, index) => index % 4 === 0)) block.samples.fill(0);
  const parts = createUtteranceDetector().splitBlocks(blocks);
  expect(parts.map(part => part.utteranceStartMs)).toEqual([0, MAX_UTTERANCE_MS]);
  expect(parts.flatMap(part => part.blocks)).toHaveLength(blocks.length);
});

test('two voices give speaker turns', async () => {
  const recognizePart = createUtteranceRecognizer(
    createCannedSpeechRecognizer().createRecognitionStream()
  );
  const speakers = [];
  for (const [seed, voice] of [LOW_VOICE, HIGH_VOICE, LOW_VOICE].entries()) {
    const [segment] = await recognizePart({
      utteranceStartMs: 0,
      blocks: splitIntoBlocks(synthesizeSpeech(voice, 30, seed)),
      isLast: true,
    });
    speakers.push(segment.speaker);
  }
  expect(speakers).toEqual(['Speaker 1', 'Speaker 2', 'Speaker 1']);
});
