import { MAX_SPEAKER_COUNT } from '@quotepin/contracts';
import { chunk, difference, intersection, maxBy } from 'es-toolkit';

import type { Mfcc } from './mfcc';
import { dropRepeatedWindows } from './repeatedAudio';
import { fitSpeakerModels, getLogLikelihood } from './speakerModel';
import { clusterWindows, hasEnoughSpeech } from './spectralClustering';
import {
  listFrames,
  MIN_WINDOW_FRAME_COUNT,
  type SpeechWindow,
  WINDOW_FRAME_COUNT,
} from './speechWindows';
import { computeSpeechFrames } from './voiceFeatures';

/** Bounds the memory of a stream and the time of one call. */
const MAX_HISTORY_WINDOW_COUNT = 48;

interface SpeakerTracker {
  /** Returns the speaker of a finished utterance, numbered from 0 in order of detection. */
  identifySpeaker(samples: Int16Array): number;
}

/** The recent windows of each speaker, by speaker index. */
type History = SpeechWindow[][];

function splitIntoWindows(frames: Mfcc[]): SpeechWindow[] {
  return chunk(frames, WINDOW_FRAME_COUNT)
    .filter(windowFrames => windowFrames.length >= MIN_WINDOW_FRAME_COUNT)
    .map(windowFrames => ({ frames: windowFrames }));
}

/** Returns the cluster of `newWindows`, unless it is the main cluster of a known speaker. */
function findNewSpeakerCluster(
  history: History,
  newWindows: SpeechWindow[]
): SpeechWindow[] | undefined {
  if (newWindows.length === 0 || history.length === MAX_SPEAKER_COUNT) return undefined;
  const clusters = clusterWindows([...history.flat(), ...newWindows], null);
  const findMainCluster = (windows: SpeechWindow[]): SpeechWindow[] =>
    maxBy(clusters, cluster => listFrames(intersection(cluster, windows)).length) ?? [];
  const mainCluster = findMainCluster(newWindows);
  const isKnownSpeaker = history.map(findMainCluster).includes(mainCluster);
  return !isKnownSpeaker && hasEnoughSpeech(mainCluster) ? mainCluster : undefined;
}

function findMostLikelySpeaker(history: History, frames: Mfcc[]): number {
  const models = fitSpeakerModels(history.map(listFrames));
  const logLikelihoods = models.map(model => getLogLikelihood(model, frames));
  return logLikelihoods.indexOf(Math.max(...logLikelihoods));
}

/** Evicts from the speaker with the most windows, so that one who rarely speaks stays known. */
function evictOldestWindows(history: History): void {
  while (history.flat().length > MAX_HISTORY_WINDOW_COUNT)
    maxBy(history, windows => windows.length)?.shift();
}

export function createSpeakerTracker(): SpeakerTracker {
  let history: History = [];
  let speakerIndex = 0;
  return {
    identifySpeaker(samples) {
      const frames = computeSpeechFrames(samples).map(frame => frame.mfcc);
      const newWindows = dropRepeatedWindows(splitIntoWindows(frames), history.flat());
      const newCluster = findNewSpeakerCluster(history, newWindows);
      if (newCluster) {
        speakerIndex = history.length;
        history = [...history.map(windows => difference(windows, newCluster)), newCluster];
      } else if (history.length > 0 && frames.length > 0) {
        speakerIndex = findMostLikelySpeaker(history, frames);
        history[speakerIndex]?.push(...newWindows);
      }
      evictOldestWindows(history);
      return speakerIndex;
    },
  };
}
