import { ConfigError } from '../../../parseSettings';
import { createRepeatingStream } from '../recognitionStream';
import {
  type RecognitionOptions,
  type RecognizedWord,
  SAMPLES_PER_MS,
  type SpeechRecognizer,
} from '../speechRecognizer';
import { extractWords } from './extractWords';
import { requestTranscription, type WhisperServer } from './requestTranscription';
import type { WhisperSettings } from './settings';

const WHISPER_CPP_PATH = '/inference';

/** `serverUrl` is the transcription route. Without a path, it names whisper.cpp's server. */
function getWhisperServer(serverUrl: string, settings: WhisperSettings): WhisperServer {
  const url = new URL(serverUrl);
  if (url.pathname === '/') url.pathname = WHISPER_CPP_PATH;
  return {
    name: 'speech server',
    url,
    apiKey: settings.SPEECH_API_KEY,
    timeoutSec: settings.SPEECH_TIMEOUT_SEC,
    model: settings.SPEECH_MODEL,
  };
}

async function recognizeSamples(
  server: WhisperServer,
  samples: Int16Array,
  options: RecognitionOptions
): Promise<RecognizedWord[]> {
  const durationMs = Math.floor(samples.length / SAMPLES_PER_MS);
  return extractWords(await requestTranscription(server, samples, options), durationMs);
}

export function createWhisperRecognizer(settings: WhisperSettings): SpeechRecognizer {
  if (!settings.SPEECH_SERVER_URL) {
    throw new ConfigError('SPEECH_SERVER_URL: must be set when SPEECH_ENGINE is whisper');
  }
  const server = getWhisperServer(settings.SPEECH_SERVER_URL, settings);
  const liveServer = getWhisperServer(
    settings.LIVE_SPEECH_SERVER_URL ?? settings.SPEECH_SERVER_URL,
    settings
  );
  return {
    engine: 'whisper',
    languages: settings.SPEECH_LANGUAGES,
    concurrency: settings.SPEECH_CONCURRENCY,
    recognizeChunk: (samples, options) => recognizeSamples(server, samples, options),
    createRecognitionStream: options =>
      createRepeatingStream(samples => recognizeSamples(liveServer, samples, options)),
    close: () => Promise.resolve(),
  };
}
