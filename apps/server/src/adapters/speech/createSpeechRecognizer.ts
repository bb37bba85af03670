import type { DatabaseSettings } from '../../config';
import { createPocketSphinxRecognizer } from './pocketsphinx/pocketSphinxRecognizer';
import type { SpeechSettings } from './settings';
import type { SpeechRecognizer } from './speechRecognizer';
import { prioritizeLiveStreams } from './whisper/prioritizeLiveStreams';
import { createWhisperRecognizer } from './whisper/whisperRecognizer';

/** With `DATABASE_URL`, live requests go before file chunks on a Whisper server that serves both. */
export function createSpeechRecognizer(
  settings: SpeechSettings & Partial<DatabaseSettings>
): SpeechRecognizer {
  if (settings.SPEECH_ENGINE === 'pocketsphinx') return createPocketSphinxRecognizer(settings);
  const recognizer = createWhisperRecognizer(settings);
  return settings.DATABASE_URL && !settings.LIVE_SPEECH_SERVER_URL
    ? prioritizeLiveStreams(recognizer, settings.DATABASE_URL)
    : recognizer;
}
