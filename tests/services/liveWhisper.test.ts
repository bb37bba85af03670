import { describe, expect, onTestFinished, test } from 'vitest';

import { whisperSettingsSchema } from '../../apps/server/src/adapters/speech/whisper/settings';
import { createWhisperRecognizer } from '../../apps/server/src/adapters/speech/whisper/whisperRecognizer';
import { loadSpeechFrames } from '../support/adtsFrames';
import { createStartMessage, startLiveClient } from '../support/liveClient';
import { findFreePorts, startProgram } from '../support/startProgram';
import { startTestServer } from '../support/testServer';

const { WHISPER_SERVER_PATH, WHISPER_MODEL_PATH } = process.env;

// The model has no weights and returns no text, so this checks the protocol only.
describe.skipIf(!WHISPER_SERVER_PATH || !WHISPER_MODEL_PATH)(
  'live whisper-server (needs WHISPER_SERVER_PATH and WHISPER_MODEL_PATH)',
  () => {
    test('the server accepts an open utterance and its end', async () => {
      const [port] = await findFreePorts(1);
      const url = `http://127.0.0.1:${port}`;
      const serverArguments = `--host 127.0.0.1 --port ${port} --threads 1 --audio-ctx 128`.split(
        ' '
      );
      const program = await startProgram(
        WHISPER_SERVER_PATH,
        ['--model', WHISPER_MODEL_PATH, ...serverArguments],
        { healthUrl: `${url}/health` }
      );
      onTestFinished(program.stop);
      const speechRecognizer = createWhisperRecognizer(
        whisperSettingsSchema.parse({ SPEECH_SERVER_URL: url })
      );
      const server = await startTestServer({ adapters: { speechRecognizer }, hasWorker: false });
      onTestFinished(server.stop);

      const live = await startLiveClient(
        server.url,
        createStartMessage((await server.signIn()).accessToken)
      );
      live.socket.send((await loadSpeechFrames(3))(0, 2));
      await live.finish();

      expect(live.messages.map(message => message.type)).toEqual(
        expect.arrayContaining(['partial', 'final'])
      );
      expect(await live.closed).toEqual({ closeCode: 1000 });
    });
  }
);
