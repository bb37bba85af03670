import { afterAll, describe, expect, onTestFinished, test } from 'vitest';

import {
  createPocketSphinxRecognizer,
  isPocketSphinxInstalled,
} from '../../apps/server/src/adapters/speech/pocketsphinx/pocketSphinxRecognizer';
import { pocketSphinxSettingsSchema } from '../../apps/server/src/adapters/speech/pocketsphinx/settings';
import { createFilteredSamples } from '../support/mediaFixtures';

const CONTRACT_TEXT = 'the contract was signed on the third of march';
const POLICE_TEXT = 'the police arrived at the house after midnight';

const settings = pocketSphinxSettingsSchema.parse({
  ...process.env,
  POCKETSPHINX_PROCESS_COUNT: 1,
});
const recognizer = createPocketSphinxRecognizer(settings);
afterAll(recognizer.close);

const contractSamples = await createFilteredSamples('[0]anull');
const policeSamples = await createFilteredSamples('[1]anull');

const recognizeWords = (samples, signal = new AbortController().signal) =>
  recognizer.recognizeChunk(samples, { language: 'en', vocabulary: [], signal });
const joinWords = words => words.map(word => word.text).join(' ');

describe.skipIf(!isPocketSphinxInstalled(settings))(
  'PocketSphinx (needs libpocketsphinx3 and pocketsphinx-en-us)',
  () => {
    test('concurrent requests each receive their own words', async () => {
      const results = await Promise.all([
        recognizeWords(contractSamples),
        recognizeWords(policeSamples),
      ]);
      expect(results.map(joinWords)).toEqual([CONTRACT_TEXT, POLICE_TEXT]);
    });

    test('word times are relative to the first sample of each request', async () => {
      await recognizeWords(policeSamples);
      const [firstWord] = await recognizeWords(await createFilteredSamples('[0]adelay=2s'));
      expect(firstWord.startMs / 1000).toBeCloseTo(2, 0);
    });

    test('a clear word has a high confidence', async () => {
      const [, word] = await recognizeWords(contractSamples);
      expect(word.confidence).toSatisfy(confidence => confidence > 0.5 && confidence <= 1);
    });

    test('the words of an aborted request never reach the next request', async () => {
      const longSamples = await createFilteredSamples('[0]aloop=loop=10:size=40000');
      await expect(recognizeWords(longSamples, AbortSignal.timeout(20))).rejects.toThrow();
      expect(joinWords(await recognizeWords(policeSamples))).toBe(POLICE_TEXT);
    });

    test('a stream continues after a short utterance that arrived whole', async () => {
      const controller = new AbortController();
      onTestFinished(() => controller.abort());
      const stream = recognizer.createRecognitionStream({ signal: controller.signal });
      await stream.finishUtterance(policeSamples.slice(0, 3200));
      for (let offset = 0; offset < contractSamples.length; offset += 4800)
        await stream.continueUtterance(contractSamples.slice(offset, offset + 4800));
      // The decoder has adapted to the voice only after this utterance.
      await stream.finishUtterance(new Int16Array());
      expect(joinWords(await stream.finishUtterance(contractSamples))).toBe(CONTRACT_TEXT);
    });

    test('a request fails when its process exits', async () => {
      const result = recognizeWords(contractSamples);
      setImmediate(recognizer.close);
      await expect(result).rejects.toThrow();
    });
  }
);
