import { join } from 'node:path';

import type { RecognizedWord } from '../speechRecognizer';
import { loadBinding, type PocketSphinxBinding, type Pointer } from './binding';
import { removeNoiseWords } from './removeNoiseWords';

const FRAME_DURATION_MS = 10;
/** PocketSphinx reports probabilities as logarithms to this base. */
const LOG_BASE = 1.0001;
/** Silence and noise, such as `<sil>` and `[NOISE]`. */
const FILLER_PATTERN = /^[<[]/;
/** The number of an alternative pronunciation, as in `the(2)`. */
const PRONUNCIATION_SUFFIX_PATTERN = /\(\d+\)$/;

const SEARCH_OPTIONS = {
  // The library's own silence removal would shift the word times.
  '-remove_silence': 'no',
  // A single pass with tighter pruning is much faster, at almost the same error rate.
  '-fwdflat': 'no',
  '-maxhmmpf': '3000',
};

/** Its calls block the thread, so it belongs in a child process. */
export interface Decoder {
  binding: PocketSphinxBinding;
  pointer: Pointer;
  hasOpenUtterance: boolean;
}

export interface DecoderRequest {
  /**
   * `whole` is normalized over all its samples, which lowers the error rate. A decoder that streams
   * must never get one: the library would keep that utterance's buffer size, and abort later.
   */
  kind: 'whole' | 'continue' | 'finish';
  samples: Int16Array;
}

export function getModelOptions(modelDirectory: string): Record<string, string> {
  return {
    '-hmm': join(modelDirectory, 'en-us'),
    '-lm': join(modelDirectory, 'en-us.lm.bin'),
    '-dict': join(modelDirectory, 'cmudict-en-us.dict'),
  };
}

export function createDecoder(modelDirectory: string): Decoder {
  const binding = loadBinding();
  // The library logs the words that it recognizes.
  binding.err_set_logfp(null);
  const options = Object.entries({ ...getModelOptions(modelDirectory), ...SEARCH_OPTIONS }).flat();
  const config = binding.cmd_ln_parse_r(null, binding.ps_args(), options.length, options, 1);
  const pointer = config && binding.ps_init(config);
  if (!pointer) throw new Error(`ps_init failed for modelDirectory ${modelDirectory}`);
  return { binding, pointer, hasOpenUtterance: false };
}

function checkStatus(functionName: string, status: number): void {
  if (status < 0) throw new Error(`${functionName} returned status ${status}`);
}

function readWords({ binding, pointer }: Decoder): RecognizedWord[] {
  const words: RecognizedWord[] = [];
  // Computes the posteriors that ps_seg_prob returns.
  binding.ps_get_prob(pointer);
  for (
    let segment = binding.ps_seg_iter(pointer);
    segment;
    segment = binding.ps_seg_next(segment)
  ) {
    const token = binding.ps_seg_word(segment);
    if (FILLER_PATTERN.test(token)) continue;
    const firstFrame: [number] = [0];
    const lastFrame: [number] = [0];
    binding.ps_seg_frames(segment, firstFrame, lastFrame);
    words.push({
      text: token.replace(PRONUNCIATION_SUFFIX_PATTERN, ''),
      startMs: firstFrame[0] * FRAME_DURATION_MS,
      endMs: (lastFrame[0] + 1) * FRAME_DURATION_MS,
      confidence: Math.min(1, LOG_BASE ** binding.ps_seg_prob(segment, null, null, null)),
    });
  }
  return words;
}

/** Returns all the words of the utterance so far. */
export function decodeSamples(
  decoder: Decoder,
  { kind, samples }: DecoderRequest
): RecognizedWord[] {
  const { binding, pointer } = decoder;
  if (!decoder.hasOpenUtterance) {
    // A new stream resets the frame counter and the noise estimate of the previous utterance.
    checkStatus('ps_start_stream', binding.ps_start_stream(pointer));
    checkStatus('ps_start_utt', binding.ps_start_utt(pointer));
  }
  checkStatus(
    'ps_process_raw',
    binding.ps_process_raw(pointer, samples, samples.length, 0, kind === 'whole' ? 1 : 0)
  );
  decoder.hasOpenUtterance = kind === 'continue';
  if (!decoder.hasOpenUtterance) checkStatus('ps_end_utt', binding.ps_end_utt(pointer));
  const words = readWords(decoder);
  return kind === 'whole' ? removeNoiseWords(words, samples) : words;
}
