import { SAMPLE_RATE_HZ, SAMPLES_PER_MS } from '../../adapters/speech/speechRecognizer';
import type { TimeSpan } from '../../db/tables/transcriptionRuns';
import { readSamples } from './pcmFile';
import { listBlocks } from './timeSpans';

export const FRAME_DURATION_MS = 20;
const FRAME_SAMPLE_COUNT = FRAME_DURATION_MS * SAMPLES_PER_MS;

function getSmoothingFactor(cutoffHz: number): number {
  return 1 - Math.exp((-2 * Math.PI * cutoffHz) / SAMPLE_RATE_HZ);
}

// Voiced speech has most of its energy in this band; hum and rumble are below it, hiss above.
const HIGH_PASS_FACTOR = getSmoothingFactor(250);
const LOW_PASS_FACTOR = getSmoothingFactor(2000);

/** Returns the speech-band level of each frame in dB: 0 is digital silence, 90 is full scale. */
export async function measureFrameLevels(path: string, durationMs: number): Promise<Uint8Array> {
  const levels = new Uint8Array(Math.floor(durationMs / FRAME_DURATION_MS));
  const measureLevel = createLevelMeter();
  let frameIndex = 0;
  for (const block of listBlocks(durationMs)) {
    const samples = await readSamples(path, block);
    for (let end = FRAME_SAMPLE_COUNT; end <= samples.length; end += FRAME_SAMPLE_COUNT) {
      levels[frameIndex++] = measureLevel(samples.subarray(end - FRAME_SAMPLE_COUNT, end));
    }
  }
  return levels;
}

/** Two one-pole high-pass filters and one low-pass filter, whose state carries across frames. */
function createLevelMeter(): (frame: Int16Array) => number {
  const state = { firstOffset: 0, secondOffset: 0, output: 0 };
  return frame => {
    let energy = 0;
    for (let index = 0; index < frame.length; index++) {
      const firstStage = (frame[index] ?? 0) - state.firstOffset;
      const secondStage = firstStage - state.secondOffset;
      state.firstOffset += HIGH_PASS_FACTOR * firstStage;
      state.secondOffset += HIGH_PASS_FACTOR * secondStage;
      state.output += LOW_PASS_FACTOR * (secondStage - state.output);
      energy += state.output * state.output;
    }
    return Math.round(10 * Math.log10(1 + energy / frame.length));
  };
}

export function getMeanLevel(levels: Uint8Array, span: TimeSpan): number {
  const spanLevels = levels.subarray(
    span.startMs / FRAME_DURATION_MS,
    span.endMs / FRAME_DURATION_MS
  );
  return spanLevels.reduce((total, level) => total + level, 0) / spanLevels.length;
}
