import { afterAll, describe, expect, test } from 'vitest';

import {
  createPocketSphinxRecognizer,
  isPocketSphinxInstalled,
} from '../../apps/server/src/adapters/speech/pocketsphinx/pocketSphinxRecognizer';
import { pocketSphinxSettingsSchema } from '../../apps/server/src/adapters/speech/pocketsphinx/settings';
import { MEDIA_DEFECTS } from '../support/mediaDefects';
import { startTestServer } from '../support/testServer';
import { uploadMedia } from '../support/transcriptionHarness';

const settings = pocketSphinxSettingsSchema.parse(process.env);
const server = await startTestServer({
  adapters: { speechRecognizer: createPocketSphinxRecognizer(settings) },
});
afterAll(server.stop);

describe.skipIf(!isPocketSphinxInstalled(settings))(
  'PocketSphinx (needs libpocketsphinx3 and pocketsphinx-en-us)',
  () => {
    test.each(MEDIA_DEFECTS)(
      'a file with $name gives each sentence once, at its time',
      async ({ createFile, sentences }) => {
        const upload = await uploadMedia(server, await createFile());
        await upload.client.waitForTranscription(upload.id);
        const keywords = (await upload.getTranscript()).segments
          .flatMap(segment => segment.words)
          .filter(word => word.text === 'contract' || word.text === 'police');
        expect(keywords.map(word => [word.text, Math.floor(word.startMs / 1000)])).toEqual(
          sentences
        );
      }
    );
  }
);
