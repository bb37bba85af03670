import { MAX_SPEAKER_COUNT } from '@quotepin/contracts';
import { at, range, takeWhile } from 'es-toolkit';
import { agnes } from 'ml-hclust';
import { EigenvalueDecomposition, type Matrix } from 'ml-matrix';

import { buildAffinityMatrix } from './affinityMatrix';
import { listFrames, type SpeechWindow } from './speechWindows';

/** The eigenvalue threshold for speakers who have `REFERENCE_FRAME_COUNT` frames each. */
const REFERENCE_THRESHOLD = 0.42;
const REFERENCE_FRAME_COUNT = 250;
/** More frames give nearer neighbors, which raises the eigenvalues within one speaker too. */
const THRESHOLD_INCREASE_PER_DOUBLING = 0.03;
/** A smaller cluster is more often a repeated word or a cough than a person. */
const MIN_SPEAKER_FRAME_COUNT = 64;

/** Divides each entry by the square roots of its row's and its column's sums. */
function normalizeAffinity(affinity: Matrix): Matrix {
  const scales = affinity.sum('row').map(Math.sqrt);
  return affinity.clone().divRowVector(scales).divColumnVector(scales);
}

function getEigenvalueThreshold(frameCountPerSpeaker: number): number {
  const doublingCount = Math.max(0, Math.log2(frameCountPerSpeaker / REFERENCE_FRAME_COUNT));
  return REFERENCE_THRESHOLD + THRESHOLD_INCREASE_PER_DOUBLING * doublingCount;
}

/** Each cluster adds one eigenvalue: 1 if no link leaves it, and near 0 if its links are random. */
function estimateSpeakerCount(ascendingEigenvalues: number[], frameCount: number): number {
  const candidates = ascendingEigenvalues.toReversed().slice(0, MAX_SPEAKER_COUNT);
  return takeWhile(
    candidates,
    (eigenvalue, index) => eigenvalue > getEigenvalueThreshold(frameCount / (index + 1))
  ).length;
}

/** Returns one unit vector for each window. The columns of `eigenvectors` ascend by eigenvalue. */
function embedWindows(eigenvectors: Matrix, dimensionCount: number): number[][] {
  return range(eigenvectors.rows).map(row => {
    const coordinates = eigenvectors.getRow(row).slice(-dimensionCount);
    const norm = Math.hypot(...coordinates) || 1;
    return coordinates.map(coordinate => coordinate / norm);
  });
}

export function hasEnoughSpeech(cluster: SpeechWindow[]): boolean {
  return listFrames(cluster).length >= MIN_SPEAKER_FRAME_COUNT;
}

/** Groups `windows` by speaker. A null `speakerCount` is estimated. */
export function clusterWindows<Window extends SpeechWindow>(
  windows: Window[],
  speakerCount: number | null
): Window[][] {
  if (speakerCount === 1 || windows.length < 2) return [windows];
  const affinity = normalizeAffinity(buildAffinityMatrix(windows.map(window => window.frames)));
  const { realEigenvalues, eigenvectorMatrix } = new EigenvalueDecomposition(affinity, {
    assumeSymmetric: true,
  });
  const clusterCount =
    speakerCount === null
      ? estimateSpeakerCount(realEigenvalues, listFrames(windows).length)
      : Math.min(speakerCount, windows.length);
  if (clusterCount === 1) return [windows];
  const dendrogram = agnes(embedWindows(eigenvectorMatrix, clusterCount), { method: 'ward2' });
  return dendrogram.group(clusterCount).children.map(cluster => at(windows, cluster.indices()));
}
