import { range, uniq } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import {
  HIGH_VOICE,
  LOW_VOICE,
  MIDDLE_VOICE,
  synthesizeNoise,
  synthesizeSpeech,
  type Voice,
  WORD_DURATION_MS,
} from '../../../../../tests/support/syntheticVoices';
import { SAMPLES_PER_MS } from '../../adapters/speech/speechRecognizer';
import { clusterSpeakers } from './clusterSpeakers';
import { extractVoiceFeatures } from './voiceFeatures';

const CHUNK_INTERVAL_MS = 30_000;
const TURN_WORD_COUNT = 20;

function listWords(samples: Int16Array, offsetMs: number) {
  return range(offsetMs, offsetMs + samples.length / SAMPLES_PER_MS, WORD_DURATION_MS).map(
    startMs => ({ text: 'word', confidence: 1, startMs, endMs: startMs + WORD_DURATION_MS })
  );
}

function createChunks(samplesByChunk: Int16Array[]) {
  return samplesByChunk.map((samples, index) => ({
    words: listWords(samples, index * CHUNK_INTERVAL_MS),
    voiceFeatures: extractVoiceFeatures(samples, listWords(samples, 0)),
  }));
}

function synthesizeTurns(voices: Voice[]) {
  return voices.map((voice, seed) => synthesizeSpeech(voice, TURN_WORD_COUNT, seed));
}

function listSpeakersByChunk(samplesByChunk: Int16Array[], speakerCount: number | null = null) {
  return clusterSpeakers(createChunks(samplesByChunk), speakerCount).map(labels => uniq(labels));
}

describe('with an estimated speaker count', () => {
  test.each([1, 2, 10])('finds one speaker in %i turns of one voice', turnCount => {
    const turns = synthesizeTurns(Array(turnCount).fill(MIDDLE_VOICE));
    expect(listSpeakersByChunk(turns)).toEqual(Array(turnCount).fill([0]));
  });

  test('separates the two speakers of an interview', () => {
    const turns = synthesizeTurns([LOW_VOICE, MIDDLE_VOICE, LOW_VOICE, MIDDLE_VOICE]);
    expect(listSpeakersByChunk(turns)).toEqual([[0], [1], [0], [1]]);
  });

  test('numbers three speakers in order of first appearance', () => {
    const turns = synthesizeTurns([HIGH_VOICE, LOW_VOICE, MIDDLE_VOICE, LOW_VOICE, HIGH_VOICE]);
    expect(listSpeakersByChunk(turns)).toEqual([[0], [1], [2], [1], [0]]);
  });

  test('finds the word at which the speaker changes without a pause', () => {
    const samples = Int16Array.from([
      ...synthesizeSpeech(LOW_VOICE, 30, 1),
      ...synthesizeSpeech(HIGH_VOICE, 25, 2),
    ]);
    expect(clusterSpeakers(createChunks([samples]), null)).toEqual([
      [...Array(30).fill(0), ...Array(25).fill(1)],
    ]);
  });

  test('attributes a one-word answer', () => {
    const turns = [...synthesizeTurns([HIGH_VOICE, LOW_VOICE]), synthesizeSpeech(HIGH_VOICE, 1, 9)];
    expect(listSpeakersByChunk(turns)).toEqual([[0], [1], [0]]);
  });

  test('does not count a change of gain as a speaker', () => {
    const turns = synthesizeTurns(Array(4).fill(LOW_VOICE)).map((samples, index) =>
      index < 2 ? samples : samples.map(sample => sample * 4)
    );
    expect(listSpeakersByChunk(turns)).toEqual([[0], [0], [0], [0]]);
  });

  test('does not count words that were recognized in noise as a speaker', () => {
    const turns = [...synthesizeTurns([LOW_VOICE, LOW_VOICE]), synthesizeNoise(TURN_WORD_COUNT)];
    expect(listSpeakersByChunk(turns)).toEqual([[0], [0], [0]]);
  });

  test('finds one speaker in looped audio', () => {
    const turns = Array(8).fill(synthesizeSpeech(LOW_VOICE, TURN_WORD_COUNT, 1));
    expect(listSpeakersByChunk(turns)).toEqual(Array(8).fill([0]));
  });
});

describe('with a given speaker count', () => {
  test.each([1, 2, 3, 6])('returns exactly %i speakers for three voices', speakerCount => {
    const turns = synthesizeTurns([LOW_VOICE, MIDDLE_VOICE, HIGH_VOICE]);
    expect(uniq(listSpeakersByChunk(turns, speakerCount).flat())).toEqual(range(speakerCount));
  });

  test('returns fewer speakers when there is too little speech for the count', () => {
    expect(listSpeakersByChunk([synthesizeSpeech(LOW_VOICE, 2, 1)], 3)).toEqual([[0]]);
  });
});

describe('without speech', () => {
  test('returns no labels for a chunk without words', () => {
    expect(clusterSpeakers(createChunks([new Int16Array()]), null)).toEqual([[]]);
  });

  test('labels words in digital silence as one speaker', () => {
    const silence = new Int16Array(3 * WORD_DURATION_MS * SAMPLES_PER_MS);
    expect(clusterSpeakers(createChunks([silence]), 2)).toEqual([[0, 0, 0]]);
  });
});
