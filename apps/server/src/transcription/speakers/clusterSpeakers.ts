import { uniq } from 'es-toolkit';

import { dropRepeatedWindows } from './repeatedAudio';
import { labelWords, refitModels } from './resegmentation';
import { fitSpeakerModels } from './speakerModel';
import { clusterWindows, hasEnoughSpeech } from './spectralClustering';
import {
  iterateWords,
  listFrames,
  sampleWindows,
  type VoiceChunk,
  type WordWindow,
} from './speechWindows';

/** Assigns each label that is missing from `labels` to the words of its cluster. */
function restoreMissingSpeakers(labels: number[], clusters: WordWindow[][]): number[] {
  const restoredLabels = [...labels];
  const findMissingLabel = (): number =>
    clusters.findIndex((_, label) => !restoredLabels.includes(label));
  // Restoring one cluster can empty another. The clusters are disjoint, so each is restored once.
  for (let label = findMissingLabel(); label !== -1; label = findMissingLabel()) {
    const words = clusters[label]?.flatMap(window => window.words) ?? [];
    for (const word of words) restoredLabels[word.index] = label;
  }
  return restoredLabels;
}

function labelRecording(chunks: VoiceChunk[], speakerCount: number | null): number[] {
  const windows = dropRepeatedWindows(sampleWindows(chunks));
  const clusters = clusterWindows(windows, speakerCount).filter(
    cluster => speakerCount !== null || hasEnoughSpeech(cluster)
  );
  if (clusters.length <= 1) return chunks.flatMap(chunk => chunk.words.map(() => 0));

  const initialModels = fitSpeakerModels(clusters.map(listFrames));
  const labels = labelWords(iterateWords(chunks), refitModels(initialModels, windows));
  if (speakerCount === null || uniq(labels).length === clusters.length) return labels;
  return restoreMissingSpeakers(labelWords(iterateWords(chunks), initialModels), clusters);
}

/**
 * Returns a speaker index for each word of each chunk, numbered from 0 in order of first appearance.
 * A null `speakerCount` is estimated.
 */
export function clusterSpeakers(chunks: VoiceChunk[], speakerCount: number | null): number[][] {
  const labels = labelRecording(chunks, speakerCount);
  const labelsByAppearance = uniq(labels);
  const speakerIndices = labels.map(label => labelsByAppearance.indexOf(label));
  return chunks.map(chunk => speakerIndices.splice(0, chunk.words.length));
}
