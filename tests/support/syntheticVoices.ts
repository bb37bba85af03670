import { range } from 'es-toolkit';
import fc from 'fast-check';

import { SAMPLE_RATE_HZ } from '../../apps/server/src/adapters/speech/speechRecognizer';

export const WORD_DURATION_MS = 320;
const SYLLABLES_PER_WORD = 4;
const SYLLABLE_SAMPLE_COUNT = (WORD_DURATION_MS * SAMPLE_RATE_HZ) / 1000 / SYLLABLES_PER_WORD;
const FORMANT_BANDWIDTH_HZ = 120;
const PEAK_AMPLITUDE = 8000;

export interface Voice {
  pitchHz: number;
  /** Scales every formant, as the length of the vocal tract does. */
  formantScale: number;
}

export const LOW_VOICE: Voice = { pitchHz: 100, formantScale: 0.9 };
export const MIDDLE_VOICE: Voice = { pitchHz: 160, formantScale: 1.05 };
export const HIGH_VOICE: Voice = { pitchHz: 230, formantScale: 1.2 };

const syllableArbitrary = fc.record({
  firstFormantHz: fc.integer({ min: 300, max: 800 }),
  secondFormantHz: fc.integer({ min: 900, max: 2200 }),
  thirdFormantHz: fc.integer({ min: 2300, max: 2900 }),
  fourthFormantHz: fc.integer({ min: 3300, max: 3900 }),
  pitchPercent: fc.integer({ min: 88, max: 112 }),
});

function applyResonator(signal: number[], frequencyHz: number): number[] {
  const radius = Math.exp((-Math.PI * FORMANT_BANDWIDTH_HZ) / SAMPLE_RATE_HZ);
  const feedback = 2 * radius * Math.cos((2 * Math.PI * frequencyHz) / SAMPLE_RATE_HZ);
  const output: number[] = [];
  for (const value of signal)
    output.push(value + feedback * (output.at(-1) ?? 0) - radius ** 2 * (output.at(-2) ?? 0));
  return output;
}

function synthesizeVowel(pitchHz: number, formantsHz: number[]): number[] {
  const periodSampleCount = Math.round(SAMPLE_RATE_HZ / pitchHz);
  const sawtooth = range(SYLLABLE_SAMPLE_COUNT).map(
    index => ((index / periodSampleCount) % 1) - 0.5
  );
  const signal = formantsHz.reduce(applyResonator, sawtooth);
  const peak = Math.max(...signal.map(Math.abs));
  return signal.map(value => (value * PEAK_AMPLITUDE) / peak);
}

/** Returns random vowels from a source-filter model. The same `seed` gives the same vowels. */
export function synthesizeSpeech(voice: Voice, wordCount: number, seed: number): Int16Array {
  const numRuns = wordCount * SYLLABLES_PER_WORD;
  const syllables = fc.sample(syllableArbitrary, { seed, numRuns, unbiased: true });
  return Int16Array.from(
    syllables.flatMap(({ pitchPercent, ...formants }) =>
      synthesizeVowel(
        (voice.pitchHz * pitchPercent) / 100,
        Object.values(formants).map(formantHz => formantHz * voice.formantScale)
      )
    )
  );
}

/** Returns white noise that lasts as long as `wordCount` words. */
export function synthesizeNoise(wordCount: number): Int16Array {
  const numRuns = wordCount * SYLLABLES_PER_WORD * SYLLABLE_SAMPLE_COUNT;
  const sampleArbitrary = fc.integer({ min: -PEAK_AMPLITUDE, max: PEAK_AMPLITUDE });
  return Int16Array.from(fc.sample(sampleArbitrary, { seed: 1, numRuns, unbiased: true }));
}
