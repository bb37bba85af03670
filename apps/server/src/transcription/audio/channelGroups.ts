import { clamp, partition } from 'es-toolkit';

import { SAMPLES_PER_MS } from '../../adapters/speech/speechRecognizer';
import type { TimeSpan } from '../../db/tables/transcriptionRuns';
import { measureFrameLevels } from './frameLevels';
import { readSamples } from './pcmFile';
import { getDurationMs, listBlocks } from './timeSpans';

// Unrelated channels correlate by chance, with a standard error of about 1 / sqrt(frameCount). The
// threshold is a multiple of that, so a longer recording reveals weaker bleed.
const STANDARD_ERROR_COUNT = 5;
const MIN_CORRELATION_THRESHOLD = 0.05;
const MAX_CORRELATION_THRESHOLD = 0.3;

const LEVEL_CHANGE_FRAME_COUNT = 2;
/** Keeps one onset that two channels share by chance from deciding the correlation. */
const MAX_LEVEL_CHANGE_DB = 10;
const MAX_SAMPLE_VALUE = 32_767;

interface Channel {
  path: string;
  levels: Uint8Array;
}

export interface MixedChannel extends Channel {
  /** The channel's gain in its group's mix. It is negative for a channel in opposite phase. */
  weight: number;
}

/** Channels that carry the same sound: copies of each other, or microphones with bleed. */
export type ChannelGroup = MixedChannel[];

function getLevelChange(levels: Uint8Array, frameIndex: number): number {
  const change = (levels[frameIndex] ?? 0) - (levels[frameIndex - LEVEL_CHANGE_FRAME_COUNT] ?? 0);
  return clamp(change, -MAX_LEVEL_CHANGE_DB, MAX_LEVEL_CHANGE_DB);
}

/** Correlates the changes in level, which depend on neither gain, phase nor a short delay. */
function getLevelCorrelation(first: Channel, second: Channel): number {
  let product = 0;
  let firstEnergy = 0;
  let secondEnergy = 0;
  for (let index = LEVEL_CHANGE_FRAME_COUNT; index < first.levels.length; index++) {
    const firstChange = getLevelChange(first.levels, index);
    const secondChange = getLevelChange(second.levels, index);
    product += firstChange * secondChange;
    firstEnergy += firstChange * firstChange;
    secondEnergy += secondChange * secondChange;
  }
  return product === 0 ? 0 : product / Math.sqrt(firstEnergy * secondEnergy);
}

function hasSharedSound(first: Channel, second: Channel): boolean {
  const threshold = clamp(
    STANDARD_ERROR_COUNT / Math.sqrt(first.levels.length),
    MIN_CORRELATION_THRESHOLD,
    MAX_CORRELATION_THRESHOLD
  );
  return getLevelCorrelation(first, second) > threshold;
}

/** Reads `span` of the weighted sum of `channels`. */
export async function readMix(channels: MixedChannel[], span: TimeSpan): Promise<Int16Array> {
  const mix = new Int16Array(getDurationMs(span) * SAMPLES_PER_MS);
  for (const { path, weight } of channels) addSamples(mix, await readSamples(path, span), weight);
  return mix;
}

function addSamples(mix: Int16Array, samples: Int16Array, weight: number): void {
  for (let index = 0; index < mix.length; index++) {
    const sum = (mix[index] ?? 0) + weight * (samples[index] ?? 0);
    mix[index] = clamp(sum, -MAX_SAMPLE_VALUE, MAX_SAMPLE_VALUE);
  }
}

function getDotProduct(first: Int16Array, second: Int16Array): number {
  let product = 0;
  for (let index = 0; index < first.length; index++)
    product += (first[index] ?? 0) * (second[index] ?? 0);
  return product;
}

/** Weights the channels equally, and inverts each that would cancel the ones before it. */
async function weightChannels(channels: Channel[], durationMs: number): Promise<ChannelGroup> {
  const gain = 1 / channels.length;
  const group = channels.slice(0, 1).map(channel => ({ ...channel, weight: gain }));
  for (const channel of channels.slice(1)) {
    let product = 0;
    for (const block of listBlocks(durationMs)) {
      product += getDotProduct(await readMix(group, block), await readSamples(channel.path, block));
    }
    group.push({ ...channel, weight: product < 0 ? -gain : gain });
  }
  return group;
}

/**
 * Groups the channels that share their sound. Each group is mixed and recognized once, so no speech
 * is transcribed twice, and simultaneous speech on isolated channels is all transcribed.
 */
export async function groupChannels(paths: string[], durationMs: number): Promise<ChannelGroup[]> {
  let groups: Channel[][] = [];
  for (const path of paths) {
    const channel = { path, levels: await measureFrameLevels(path, durationMs) };
    const [relatedGroups, otherGroups] = partition(groups, group =>
      group.some(member => hasSharedSound(member, channel))
    );
    groups = [...otherGroups, [...relatedGroups.flat(), channel]];
  }
  return Promise.all(groups.map(channels => weightChannels(channels, durationMs)));
}
