import { createSpeechRecognizer } from '../../apps/server/src/adapters/speech/createSpeechRecognizer';
import { isPocketSphinxInstalled } from '../../apps/server/src/adapters/speech/pocketsphinx/pocketSphinxRecognizer';
import type { SpeechRecognizer } from '../../apps/server/src/adapters/speech/speechRecognizer';
import type { Config } from '../../apps/server/src/config';

export const ENGINE_DESCRIPTIONS: Record<string, string> = {
  whisper: 'Whisper, at SPEECH_SERVER_URL',
  pocketsphinx: 'PocketSphinx (rough, English only; docs/transcription.md sets up Whisper)',
  canned: 'canned text',
  none: 'none, so new files will fail. Install libpocketsphinx3 and pocketsphinx-en-us, or set SPEECH_SERVER_URL (docs/transcription.md)',
};

/** Unlike production, the dev server also starts without a speech engine. */
export function selectSpeechRecognizer(config: Config): SpeechRecognizer {
  const recognizer = createSpeechRecognizer(config);
  const isAvailable = config.SPEECH_ENGINE === 'whisper' || isPocketSphinxInstalled(config);
  // With no language, the pipeline fails each file with `no_speech_engine`.
  return isAvailable ? recognizer : { ...recognizer, engine: 'none', languages: [] };
}
