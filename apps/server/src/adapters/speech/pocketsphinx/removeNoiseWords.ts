import { windowed } from 'es-toolkit';

import { type RecognizedWord, SAMPLES_PER_MS } from '../speechRecognizer';
import { flagForegroundFrames, FRAME_SAMPLE_COUNT, isVoiced, splitFrames } from '../voicing';

const FRAME_DURATION_MS = FRAME_SAMPLE_COUNT / SAMPLES_PER_MS;
const MIN_VOWEL_FRAME_COUNT = 3;
/** A short or creaky word has no clear vowel, but a word this close to it is voiced. */
const MAX_VOICE_DISTANCE_MS = 300;

function sliceFlags(flags: boolean[], startMs: number, endMs: number): boolean[] {
  return flags.slice(Math.max(0, startMs / FRAME_DURATION_MS), endMs / FRAME_DURATION_MS);
}

/** PocketSphinx finds words in typing and breath. This keeps those with a vowel or beside a voice. */
export function removeNoiseWords(words: RecognizedWord[], samples: Int16Array): RecognizedWord[] {
  const frames = splitFrames(samples, FRAME_DURATION_MS);
  const voicedFlags = frames.map(isVoiced);
  const loudVoiceFlags = flagForegroundFrames(frames).map(
    (isForeground, index) => isForeground && voicedFlags[index] === true
  );

  return words.filter(({ startMs, endMs }) => {
    const hasVowel = windowed(sliceFlags(voicedFlags, startMs, endMs), MIN_VOWEL_FRAME_COUNT).some(
      flags => flags.every(Boolean)
    );
    const nearbyFlags = sliceFlags(
      loudVoiceFlags,
      startMs - MAX_VOICE_DISTANCE_MS,
      endMs + MAX_VOICE_DISTANCE_MS
    );
    return hasVowel || nearbyFlags.includes(true);
  });
}
