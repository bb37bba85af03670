import { range } from 'es-toolkit';

import { SAMPLES_PER_MS } from '../adapters/speech/speechRecognizer';
import { detectSpeech } from '../transcription/audio/detectSpeech';
import { FRAME_DURATION_MS } from '../transcription/audio/frameLevels';
import { type AudioBlock, BLOCK_DURATION_MS } from './audioBacklog';

export const MAX_UTTERANCE_MS = 20_000;

const FRAME_SAMPLE_COUNT = FRAME_DURATION_MS * SAMPLES_PER_MS;
/** Covers the noise window and the padding of `detectSpeech`. */
const HISTORY_FRAME_COUNT = 3000 / FRAME_DURATION_MS;
/** Speech is detected only after it has begun. */
const PRE_ROLL_BLOCK_COUNT = 400 / BLOCK_DURATION_MS;

/** Consecutive audio of one utterance. */
export interface UtterancePart {
  utteranceStartMs: number;
  blocks: AudioBlock[];
  isLast: boolean;
}

export interface UtteranceDetector {
  /** Returns the speech in `blocks` as one part for each utterance, and drops the silence. */
  splitBlocks(blocks: AudioBlock[]): UtterancePart[];
  /** Ends the open utterance, if there is one, before a gap in the audio or its end. */
  flush(): UtterancePart[];
}

function measureLevels(samples: Int16Array): number[] {
  return range(0, samples.length, FRAME_SAMPLE_COUNT).map(offset => {
    const frame = samples.subarray(offset, offset + FRAME_SAMPLE_COUNT);
    const energy = frame.reduce((total, sample) => total + sample * sample, 0);
    return Math.round(10 * Math.log10(1 + energy / frame.length));
  });
}

export function createUtteranceDetector(): UtteranceDetector {
  let levels: number[] = [];
  let preRollBlocks: AudioBlock[] = [];
  let openPart: UtterancePart | undefined;

  function endsInSpeech({ samples }: AudioBlock): boolean {
    levels = [...levels, ...measureLevels(samples)].slice(-HISTORY_FRAME_COUNT);
    return (
      detectSpeech(Uint8Array.from(levels)).at(-1)?.endMs === levels.length * FRAME_DURATION_MS
    );
  }

  function flush(): UtterancePart[] {
    const lastParts = openPart ? [{ ...openPart, isLast: true }] : [];
    openPart = undefined;
    preRollBlocks = [];
    return lastParts;
  }

  /** Returns the last part of the utterance that `block` ends, if it ends one. */
  function appendBlock(block: AudioBlock): UtterancePart[] {
    const isSpeech = endsInSpeech(block);
    if (!openPart && !isSpeech) {
      preRollBlocks = [...preRollBlocks, block].slice(-PRE_ROLL_BLOCK_COUNT);
      return [];
    }
    openPart ??= {
      utteranceStartMs: (preRollBlocks[0] ?? block).startMs,
      blocks: preRollBlocks,
      isLast: false,
    };
    openPart.blocks.push(block);
    const durationMs = block.startMs + BLOCK_DURATION_MS - openPart.utteranceStartMs;
    return isSpeech && durationMs < MAX_UTTERANCE_MS ? [] : flush();
  }

  return {
    splitBlocks(blocks) {
      const parts = blocks.flatMap(appendBlock);
      return openPart ? [...parts, { ...openPart, blocks: openPart.blocks.splice(0) }] : parts;
    },
    flush,
  };
}
