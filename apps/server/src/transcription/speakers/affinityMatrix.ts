import { Matrix } from 'ml-matrix';

import { getSquaredDistance, type Mfcc } from './mfcc';

const NEIGHBOR_COUNT = 3;

interface Neighbor {
  windowIndex: number;
  distance: number;
}

/** Returns the frames nearest to `frame` in the windows other than its own. */
function findNearestNeighbors(frame: Mfcc, ownWindowIndex: number, windows: Mfcc[][]): Neighbor[] {
  let neighbors: Neighbor[] = [];
  let maxDistance = Infinity;
  for (const [windowIndex, candidates] of windows.entries()) {
    if (windowIndex === ownWindowIndex) continue;
    for (const candidate of candidates) {
      const distance = getSquaredDistance(frame, candidate);
      if (distance >= maxDistance) continue;
      neighbors = [...neighbors, { windowIndex, distance }]
        .sort((first, second) => first.distance - second.distance)
        .slice(0, NEIGHBOR_COUNT);
      maxDistance = neighbors[NEIGHBOR_COUNT - 1]?.distance ?? Infinity;
    }
  }
  return neighbors;
}

/**
 * Counts the nearest-neighbor links between the frames of each two windows. A frame's nearest
 * neighbor is usually the same phoneme from the same speaker, so the count depends on who speaks
 * much more than on what is said.
 */
export function buildAffinityMatrix(windows: Mfcc[][]): Matrix {
  const linkCounts = Matrix.zeros(windows.length, windows.length);
  for (const [row, frames] of windows.entries()) {
    const neighbors = frames.flatMap(frame => findNearestNeighbors(frame, row, windows));
    for (const { windowIndex: column } of neighbors)
      linkCounts.set(row, column, linkCounts.get(row, column) + 1);
  }
  return linkCounts.add(linkCounts.transpose());
}
