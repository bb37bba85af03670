import { mean, range } from 'es-toolkit';
import { PitchDetector } from 'pitchy';

import { SAMPLE_RATE_HZ, SAMPLES_PER_MS } from './speechRecognizer';

/** 32 ms, which holds two periods of the lowest voice. */
export const FRAME_SAMPLE_COUNT = 512;

/** The strong harmonics of a voice are below 2 kHz, so a quarter of the sample rate is enough. */
const DECIMATION_FACTOR = 4;
const DECIMATED_SAMPLE_COUNT = FRAME_SAMPLE_COUNT / DECIMATION_FACTOR;
/** The normalized autocorrelation at the pitch period, from 0 to 1. */
const MIN_CLARITY = 0.8;
const MIN_PITCH_HZ = 60;
const MAX_PITCH_HZ = 500;
/** A frame this far below the loud speech of its chunk is background sound. */
const MAX_LEVEL_BELOW_PEAK_DB = 25;
const PEAK_PERCENTILE = 0.95;

const pitchDetector = PitchDetector.forNumberArray(DECIMATED_SAMPLE_COUNT);

export function splitFrames(samples: Int16Array, stepMs: number): Int16Array[] {
  const offsets = range(0, samples.length - FRAME_SAMPLE_COUNT + 1, stepMs * SAMPLES_PER_MS);
  return offsets.map(offset => samples.subarray(offset, offset + FRAME_SAMPLE_COUNT));
}

function measureLevelDb(frame: Int16Array): number {
  let energy = 0;
  for (let index = 0; index < frame.length; index++) energy += (frame[index] ?? 0) ** 2;
  return 10 * Math.log10(energy);
}

export function flagForegroundFrames(frames: Int16Array[]): boolean[] {
  const levels = frames.map(measureLevelDb);
  const sortedLevels = Float64Array.from(levels).sort();
  const peakLevel = sortedLevels[Math.floor(levels.length * PEAK_PERCENTILE)] ?? 0;
  return levels.map(level => level > peakLevel - MAX_LEVEL_BELOW_PEAK_DB);
}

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
