import { uniq } from 'es-toolkit';

import { fitSpeakerModels, getLogLikelihood, type SpeakerModel } from './speakerModel';
import { listFrames, type WordFeatures, type WordWindow } from './speechWindows';
import { findViterbiPath, type ViterbiStep } from './viterbi';

// The cost of a speaker change, as a log-likelihood.
const SWITCH_PENALTY_AFTER_PAUSE = 8;
const SWITCH_PENALTY_WITHOUT_PAUSE = 25;

function* iterateSteps(
  words: Iterable<WordFeatures>,
  models: SpeakerModel[]
): Generator<ViterbiStep> {
  for (const { frames, followsPause } of words) {
    yield {
      logLikelihoods: models.map(model => getLogLikelihood(model, frames)),
      switchPenalty: followsPause ? SWITCH_PENALTY_AFTER_PAUSE : SWITCH_PENALTY_WITHOUT_PAUSE,
    };
  }
}

/** Returns the index in `models` of each word's speaker. */
export function labelWords(words: Iterable<WordFeatures>, models: SpeakerModel[]): number[] {
  return findViterbiPath(iterateSteps(words, models), models.length);
}

/**
 * Fits `models` again to the words assigned to each, which corrects the windows that hold two
 * speakers. A model with no word is dropped.
 */
export function refitModels(models: SpeakerModel[], windows: WordWindow[]): SpeakerModel[] {
  const words = windows.flatMap(window => window.words).filter(word => word.frames.length > 0);
  const labels = labelWords(words, models);
  return fitSpeakerModels(
    uniq(labels).map(label => listFrames(words.filter((_, index) => labels[index] === label)))
  );
}
