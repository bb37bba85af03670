import { beforeAll, describe, expect, test } from 'vitest';

import { SAMPLE_RATE_HZ } from '../../apps/server/src/adapters/speech/speechRecognizer';
import { WHISPER_LANGUAGES } from '../../apps/server/src/adapters/speech/whisper/languages';
import { whisperSettingsSchema } from '../../apps/server/src/adapters/speech/whisper/settings';
import { createWhisperRecognizer } from '../../apps/server/src/adapters/speech/whisper/whisperRecognizer';
import { findFreePorts, startProgram } from '../support/startProgram';

const { WHISPER_SERVER_PATH, WHISPER_MODEL_PATH } = process.env;
const toneSamples = Int16Array.from(
  { length: 2 * SAMPLE_RATE_HZ },
  (_, index) => 8000 * Math.sin(index / 10)
);

// The model has no weights and returns no text, so these tests check the protocol only.
describe.skipIf(!WHISPER_SERVER_PATH || !WHISPER_MODEL_PATH)(
  'whisper-server (needs WHISPER_SERVER_PATH and WHISPER_MODEL_PATH)',
  () => {
    let serverUrl;
    beforeAll(async () => {
      const [port] = await findFreePorts(1);
      serverUrl = `http://127.0.0.1:${port}`;
      const program = await startProgram(
        WHISPER_SERVER_PATH,
        [
          '--model',
          WHISPER_MODEL_PATH,
          ...`--host 127.0.0.1 --port ${port} --threads 1 --audio-ctx 128`.split(' '),
        ],
        { healthUrl: `${serverUrl}/health` }
      );
      return program.stop;
    });

    function recognizeChunk(samples, { path = '', language = 'en-US', vocabulary = [] } = {}) {
      const settings = whisperSettingsSchema.parse({ SPEECH_SERVER_URL: serverUrl + path });
      const { signal } = new AbortController();
      return createWhisperRecognizer(settings).recognizeChunk(samples, {
        language,
        vocabulary,
        signal,
      });
    }

    test('a chunk with a regional language tag is accepted', async () => {
      expect(await recognizeChunk(toneSamples)).toEqual([]);
    });

    test('a chunk with a vocabulary is accepted', async () => {
      expect(await recognizeChunk(toneSamples, { vocabulary: ['Łódź', 'voir dire'] })).toEqual([]);
    });

    test('every listed language is accepted', async () => {
      // The server runs no inference on less than 100 ms.
      const shortSamples = toneSamples.subarray(0, SAMPLE_RATE_HZ / 20);
      for (const language of WHISPER_LANGUAGES) {
        expect(await recognizeChunk(shortSamples, { language })).toEqual([]);
      }
    });

    test('a wrong path is reported by its status', async () => {
      await expect(recognizeChunk(toneSamples, { path: '/v1' })).rejects.toThrow('HTTP status 404');
    });
  }
);
