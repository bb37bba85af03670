import { mean } from 'es-toolkit';
import { PitchDetector } from 'pitchy';

import { SAMPLE_RATE_HZ } from './speechRecognizer';

/** 32 ms, which holds two periods of the lowest voice. */
export const FRAME_SAMPLE_COUNT = 512;

/** The strong harmonics of a voice are below 2 kHz, so a quarter of the sample rate is enough. */
const DECIMATION_FACTOR = 4;
const DECIMATED_SAMPLE_COUNT = FRAME_SAMPLE_COUNT / DECIMATION_FACTOR;
/** The normalized autocorrelation at the pitch period, from 0 to 1. */
const MIN_CLARITY = 0.8;
const MIN_PITCH_HZ = 60;
const MAX_PITCH_HZ = 500;

const pitchDetector = PitchDetector.forNumberArray(DECIMATED_SAMPLE_COUNT);

function decimateFrame(frame: Int16Array): number[] {
  const sums = new Array<number>(DECIMATED_SAMPLE_COUNT).fill(0);
  for (let index = 0; index < FRAME_SAMPLE_COUNT; index++) {
    const sumIndex = Math.floor(index / DECIMATION_FACTOR);
    sums[sumIndex] = (sums[sumIndex] ?? 0) + (frame[index] ?? 0);
  }
  const offset = mean(sums);
  return sums.map(sum => sum - offset);
}

/** Tells a vowel or a voiced consonant from typing, breath and other noise. */
export function isVoiced(frame: Int16Array): boolean {
  const [pitchHz, clarity] = pitchDetector.findPitch(
    decimateFrame(frame),
    SAMPLE_RATE_HZ / DECIMATION_FACTOR
  );
  return clarity >= MIN_CLARITY && pitchHz >= MIN_PITCH_HZ && pitchHz <= MAX_PITCH_HZ;
}
