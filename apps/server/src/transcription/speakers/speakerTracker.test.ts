import { expect, test } from 'vitest';

import {
  HIGH_VOICE,
  LOW_VOICE,
  MIDDLE_VOICE,
  synthesizeSpeech,
  type Voice,
} from '../../../../../tests/support/syntheticVoices';
import { createSpeakerTracker } from './speakerTracker';

const UTTERANCE_WORD_COUNT = 16;

function synthesizeUtterances(voices: Voice[]) {
  return voices.map((voice, seed) => synthesizeSpeech(voice, UTTERANCE_WORD_COUNT, seed));
}

function identifySpeakers(utterances: Int16Array[]) {
  const tracker = createSpeakerTracker();
  return utterances.map(samples => tracker.identifySpeaker(samples));
}

test('keeps one index for one voice', () => {
  const utterances = synthesizeUtterances(Array(6).fill(MIDDLE_VOICE));
  expect(identifySpeakers(utterances)).toEqual(Array(6).fill(0));
});

test('gives each voice its own index', () => {
  const utterances = synthesizeUtterances([
    LOW_VOICE,
    HIGH_VOICE,
    LOW_VOICE,
    MIDDLE_VOICE,
    HIGH_VOICE,
  ]);
  expect(identifySpeakers(utterances)).toEqual([0, 1, 0, 2, 1]);
});

test('identifies a known speaker from one word', () => {
  const utterances = [
    ...synthesizeUtterances([LOW_VOICE, HIGH_VOICE]),
    synthesizeSpeech(LOW_VOICE, 1, 9),
  ];
  expect(identifySpeakers(utterances)).toEqual([0, 1, 0]);
});

test('identifies a speaker after a monologue that exceeds the history', () => {
  const utterances = synthesizeUtterances([LOW_VOICE, ...Array(16).fill(HIGH_VOICE), LOW_VOICE]);
  expect(identifySpeakers(utterances)).toEqual([0, ...Array(16).fill(1), 0]);
});

test('returns the previous speaker for an utterance without speech', () => {
  const utterances = [...synthesizeUtterances([LOW_VOICE, HIGH_VOICE]), new Int16Array(100)];
  expect(identifySpeakers(utterances)).toEqual([0, 1, 1]);
});
