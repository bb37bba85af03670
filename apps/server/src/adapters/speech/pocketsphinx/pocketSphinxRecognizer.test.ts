import { expect, test } from 'vitest';

import { createPocketSphinxRecognizer } from './pocketSphinxRecognizer';
import { pocketSphinxSettingsSchema } from './settings';

test('a recognizer that is not installed has no languages', () => {
  const settings = pocketSphinxSettingsSchema.parse({
    POCKETSPHINX_MODEL_DIRECTORY: import.meta.dirname,
  });
  expect(createPocketSphinxRecognizer(settings).languages).toEqual([]);
});
