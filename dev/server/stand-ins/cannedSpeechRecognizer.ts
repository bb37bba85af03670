import { createRepeatingStream } from '../../../apps/server/src/adapters/speech/recognitionStream';
import {
  type RecognizedWord,
  SAMPLES_PER_MS,
  type SpeechRecognizer,
} from '../../../apps/server/src/adapters/speech/speechRecognizer';

const CANNED_WORDS = 'The contract was signed on the third of March.'.split(' ');
const LOW_CONFIDENCE_WORD = 'third';

async function recognizeChunk(samples: Int16Array): Promise<RecognizedWord[]> {
  const wordDurationMs = Math.floor(samples.length / SAMPLES_PER_MS / CANNED_WORDS.length);
  return CANNED_WORDS.map((text, index) => ({
    text,
    startMs: index * wordDurationMs,
    endMs: (index + 1) * wordDurationMs,
    confidence: text === LOW_CONFIDENCE_WORD ? 0.05 : 0.98,
  }));
}

/** Spreads one fixed sentence over each chunk or live utterance, whatever the audio holds. */
export function createCannedSpeechRecognizer(): SpeechRecognizer {
  return {
    engine: 'canned',
    languages: ['en', 'de', 'es', 'fr', 'ja', 'ko', 'pl', 'pt'],
    concurrency: 2,
    recognizeChunk,
    createRecognitionStream: () => createRepeatingStream(recognizeChunk),
    async close() {},
  };
}
