import { delay, Mutex } from 'es-toolkit';
import { afterAll, expect, onTestFinished, test } from 'vitest';

import { createTemporaryEnvironment } from '../../../../../../dev/server/temporaryEnvironment';
import { startScriptedServer } from '../../../../../../tests/support/scriptedServer';
import { createSpeechRecognizer } from '../createSpeechRecognizer';
import { speechSettingsSchema } from '../settings';
import { SAMPLE_RATE_HZ } from '../speechRecognizer';

const RESPONSE_DELAY_MS = 100;

const environment = await createTemporaryEnvironment();
const samples = new Int16Array(SAMPLE_RATE_HZ);
afterAll(environment.remove);

/** The prompt tells the speech server who sent a request. */
const createOptions = (sender, signal = new AbortController().signal) => ({
  language: 'en',
  vocabulary: [sender],
  signal,
});

async function startSerialServer() {
  const mutex = new Mutex();
  const senders = [];
  const server = await startScriptedServer(async request => {
    await mutex.acquire();
    senders.push((await request.formData()).get('prompt'));
    await delay(RESPONSE_DELAY_MS);
    mutex.release();
    return Response.json({ text: 'Hello.' });
  });
  onTestFinished(server.stop);
  return { url: server.url, senders };
}

/** Two recognizers share only the database, as the API and a worker do. */
function createRecognizer(settings) {
  const recognizer = createSpeechRecognizer({
    ...speechSettingsSchema.parse({ SPEECH_ENGINE: 'whisper', ...settings }),
    DATABASE_URL: environment.variables.DATABASE_URL,
  });
  onTestFinished(recognizer.close);
  return recognizer;
}

test('a slow, serial speech server serves live first while file chunks wait', async () => {
  const { url, senders } = await startSerialServer();
  const worker = createRecognizer({ SPEECH_SERVER_URL: url });
  const stream = createRecognizer({ SPEECH_SERVER_URL: url }).createRecognitionStream(
    createOptions('live')
  );

  await stream.continueUtterance(samples);
  const chunks = [1, 2].map(() => worker.recognizeChunk(samples, createOptions('file')));
  await stream.continueUtterance(samples);
  await stream.continueUtterance(samples);
  await stream.finishUtterance(samples);
  await Promise.all(chunks);

  expect(senders).toEqual(['live', 'live', 'live', 'live', 'file', 'file']);
});

test('a stream that is aborted mid-utterance no longer holds chunks back', async () => {
  const recognizer = createRecognizer({ SPEECH_SERVER_URL: (await startSerialServer()).url });
  const controller = new AbortController();
  await recognizer
    .createRecognitionStream(createOptions('live', controller.signal))
    .continueUtterance(samples);
  controller.abort();

  // The timeout is shorter than the delay after which a chunk is sent regardless.
  const words = await recognizer.recognizeChunk(
    samples,
    createOptions('file', AbortSignal.timeout(25_000))
  );
  expect(words).toMatchObject([{ text: 'Hello.' }]);
});

test('LIVE_SPEECH_SERVER_URL takes the live requests only', async () => {
  const [fileServer, liveServer] = [await startSerialServer(), await startSerialServer()];
  const recognizer = createRecognizer({
    SPEECH_SERVER_URL: fileServer.url,
    LIVE_SPEECH_SERVER_URL: liveServer.url,
  });

  await recognizer.createRecognitionStream(createOptions('live')).continueUtterance(samples);
  await recognizer.recognizeChunk(samples, createOptions('file'));

  expect([fileServer.senders, liveServer.senders]).toEqual([['file'], ['live']]);
});
