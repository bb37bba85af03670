import type { Word } from '@quotepin/contracts';

/** Every recognizer takes mono signed 16-bit PCM at this rate. */
export const SAMPLE_RATE_HZ = 16_000;
export const SAMPLES_PER_MS = SAMPLE_RATE_HZ / 1000;

export interface RecognizedWord extends Word {
  /** From 0 to 1. */
  confidence: number;
  /** The engine's own speaker label, where it gives one. */
  speaker?: string;
}

export interface RecognitionOptions {
  /** A BCP-47 tag. */
  language: string;
  /** Names and terms that the speech is likely to contain. */
  vocabulary: string[];
  signal: AbortSignal;
}

/**
 * Recognizes utterances while they are spoken, one call at a time. Each call appends `samples` and
 * returns all the words of the open utterance, with times relative to its first sample.
 */
export interface RecognitionStream {
  continueUtterance(samples: Int16Array): Promise<RecognizedWord[]>;
  /** The next call starts a new utterance. */
  finishUtterance(samples: Int16Array): Promise<RecognizedWord[]>;
}

export interface SpeechRecognizer {
  /** Recorded as the transcript's `engine`. */
  engine: string;
  /** The primary language subtags that the engine recognizes. */
  languages: string[];
  /** How many chunks one worker process sends to the engine at a time. */
  concurrency: number;
  /** Recognizes up to 30 s of audio. Word times are relative to the first sample. */
  recognizeChunk(samples: Int16Array, options: RecognitionOptions): Promise<RecognizedWord[]>;
  /** The stream holds its resources until `options.signal` aborts. */
  createRecognitionStream(options: RecognitionOptions): RecognitionStream;
  close(): Promise<void>;
}
