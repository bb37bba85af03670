import { execFileSync } from 'node:child_process';

import { expect, onTestFinished, test } from 'vitest';

import { stallResponse, startScriptedServer } from '../../../../../../tests/support/scriptedServer';
import { LoggableError } from '../../../logger';
import { SAMPLE_RATE_HZ } from '../speechRecognizer';
import { whisperSettingsSchema } from './settings';
import { createWhisperRecognizer } from './whisperRecognizer';

/** 4 s, as a view into a larger buffer. */
const samples = Int16Array.from({ length: 5 * SAMPLE_RATE_HZ }, (_, index) => index).subarray(
  SAMPLE_RATE_HZ
);

async function startRecognizer({
  createResponse = () => Response.json({ text: '' }),
  path = '',
  environment = {},
} = {}) {
  const server = await startScriptedServer(createResponse);
  onTestFinished(server.stop);
  const recognizer = createWhisperRecognizer(
    whisperSettingsSchema.parse({ SPEECH_SERVER_URL: server.url + path, ...environment })
  );
  const defaultOptions = { language: 'en', vocabulary: [], signal: new AbortController().signal };
  const recognizeChunk = (options = {}) =>
    recognizer.recognizeChunk(samples, { ...defaultOptions, ...options });
  return { recognizer, recognizeChunk, requests: server.requests };
}

async function recognizeResponse(body, init = {}) {
  const { recognizeChunk } = await startRecognizer({
    createResponse: () => Response.json(body, init),
  });
  return recognizeChunk();
}

async function captureRequest({ options, ...setup } = {}) {
  const { recognizeChunk, requests } = await startRecognizer(setup);
  await recognizeChunk(options);
  const [request] = requests;
  return {
    path: new URL(request.url).pathname,
    headers: request.headers,
    form: await request.formData(),
  };
}

test("whisper.cpp's tokens are joined into words", async () => {
  const words = [
    { word: ' Call', start: 0.1, end: 0.4, probability: 0.9 },
    { word: ' Ok', start: 0.5, end: 0.7, probability: 0.4 },
    { word: 'af', start: 0.7, end: 0.9, probability: 0.8 },
    { word: 'or', start: 0.9, end: 1.15, probability: 0.99 },
    { word: '.', start: 1.15, end: 2, probability: 0.2 },
  ];
  const segments = [{ id: 0, text: ' Call Okafor.', start: 0, end: 2, words }];
  expect(await recognizeResponse({ text: ' Call Okafor.\n', segments })).toEqual([
    { text: 'Call', startMs: 100, endMs: 400, confidence: 0.9 },
    { text: 'Okafor.', startMs: 500, endMs: 1150, confidence: 0.4 },
  ]);
});

test("words in OpenAI's format take punctuation and confidence from their segment", async () => {
  const body = {
    text: 'You signed? Yes.',
    segments: [
      { text: ' You signed?', start: 0, end: 1.5, avg_logprob: Math.log(0.5) },
      { text: ' Yes.', start: 1.5, end: 3, avg_logprob: Math.log(0.25) },
    ],
    words: [
      { word: 'You', start: 0.2, end: 0.4 },
      { word: 'signed', start: 0.4, end: 1 },
      { word: 'Yes', start: 1.4, end: 2.3 },
    ],
  };
  expect(await recognizeResponse(body)).toEqual([
    { text: 'You', startMs: 200, endMs: 400, confidence: 0.5 },
    { text: 'signed?', startMs: 400, endMs: 1000, confidence: 0.5 },
    { text: 'Yes.', startMs: 1400, endMs: 2300, confidence: 0.25 },
  ]);
});

test("Speaches' words, which it lists twice, are returned once with their speaker", async () => {
  const words = [{ word: ' Yes.', start: 0, end: 1, probability: 0.7, speaker: 'SPEAKER_01' }];
  const segments = [{ text: ' Yes.', start: 0, end: 1, speaker: 'SPEAKER_01', words }];
  expect(await recognizeResponse({ text: 'Yes.', segments, words })).toEqual([
    { text: 'Yes.', startMs: 0, endMs: 1000, confidence: 0.7, speaker: 'SPEAKER_01' },
  ]);
});

test("without word times, words share their segment's time by length", async () => {
  const segments = [{ text: ' We agreed.', start: 1, end: 3 }];
  expect(await recognizeResponse({ text: 'We agreed.', segments, words: null })).toEqual([
    { text: 'We', startMs: 1000, endMs: 1400, confidence: 1 },
    { text: 'agreed.', startMs: 1600, endMs: 2800, confidence: 1 },
  ]);
});

test('the uploaded WAV decodes to the samples', async () => {
  const { form } = await captureRequest();
  const input = Buffer.from(await form.get('file').arrayBuffer());
  const pcm = execFileSync('ffmpeg', '-v error -i - -ac 1 -ar 16000 -f s16le -'.split(' '), {
    input,
  });
  expect(pcm.equals(Buffer.copyBytesFrom(samples))).toBe(true);
});

test.for([
  [['Okafor', 'voir dire'], 'Okafor, voir dire'],
  [[], ''],
])('the vocabulary %j is sent as the prompt %j', async ([vocabulary, expectedPrompt]) => {
  const { form } = await captureRequest({ options: { vocabulary } });
  expect(form.get('prompt')).toBe(expectedPrompt);
});

test.for([
  ['pt-BR', 'pt'],
  ['jv', 'jw'],
])('the language %s is sent as %s', async ([language, expectedCode]) => {
  const { form } = await captureRequest({ options: { language } });
  expect(form.get('language')).toBe(expectedCode);
});

test.for([
  ['', '/inference'],
  ['/v1/audio/transcriptions', '/v1/audio/transcriptions'],
])('a URL with the path %j is called at %s', async ([path, expectedPath]) => {
  expect((await captureRequest({ path })).path).toBe(expectedPath);
});

test('SPEECH_API_KEY is sent as a bearer token', async () => {
  const { headers } = await captureRequest({ environment: { SPEECH_API_KEY: 'key-1' } });
  expect(headers.get('Authorization')).toBe('Bearer key-1');
});

test('SPEECH_LANGUAGES limits the languages', async () => {
  const { recognizer } = await startRecognizer({ environment: { SPEECH_LANGUAGES: 'en, es' } });
  expect(recognizer.languages).toEqual(['en', 'es']);
});

test.for([
  [200, 'The speech server returned HTTP status 200 without a transcription'],
  [500, 'The speech server returned HTTP status 500'],
])('an error under status %i throws without quoting the body', async ([status, message]) => {
  await expect(recognizeResponse({ error: 'Okafor' }, { status })).rejects.toEqual(
    new LoggableError(message)
  );
});

test('a redirect is not followed', async () => {
  const { recognizeChunk, requests } = await startRecognizer({
    createResponse: request => Response.redirect(new URL('/other', request.url), 307),
  });
  await expect(recognizeChunk()).rejects.toThrow('HTTP status 307');
  expect(requests).toHaveLength(1);
});

test('a stalled server times out', async () => {
  const { recognizeChunk } = await startRecognizer({
    createResponse: stallResponse,
    environment: { SPEECH_TIMEOUT_SEC: '0.05' },
  });
  await expect(recognizeChunk()).rejects.toThrow('timed out after 0.05 s');
});

test('the signal aborts a pending request', async () => {
  const controller = new AbortController();
  const { recognizeChunk } = await startRecognizer({ createResponse: stallResponse });
  const recognition = recognizeChunk({ signal: controller.signal });
  controller.abort();
  await expect(recognition).rejects.toBe(controller.signal.reason);
});
