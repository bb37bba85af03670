import { type RecognitionStream, type RecognizedWord, SAMPLE_RATE_HZ } from './speechRecognizer';

/** Less new audio than this does not justify another request. */
const MIN_NEW_SAMPLE_COUNT = SAMPLE_RATE_HZ / 2;

export function concatenateSamples(blocks: Int16Array[]): Int16Array {
  const samples = new Int16Array(blocks.reduce((length, block) => length + block.length, 0));
  let offset = 0;
  for (const block of blocks) {
    samples.set(block, offset);
    offset += block.length;
  }
  return samples;
}

/** A stream for an engine that has none: it recognizes the whole open utterance again as it grows. */
export function createRepeatingStream(
  recognizeSamples: (samples: Int16Array) => Promise<RecognizedWord[]>
): RecognitionStream {
  let blocks: Int16Array[] = [];
  let newSampleCount = 0;
  let words: RecognizedWord[] = [];

  return {
    async continueUtterance(samples) {
      blocks.push(samples);
      newSampleCount += samples.length;
      if (newSampleCount >= MIN_NEW_SAMPLE_COUNT) {
        newSampleCount = 0;
        words = await recognizeSamples(concatenateSamples(blocks));
      }
      return words;
    },
    finishUtterance(samples) {
      const utterance = concatenateSamples([...blocks, samples]);
      blocks = [];
      newSampleCount = 0;
      words = [];
      return recognizeSamples(utterance);
    },
  };
}
