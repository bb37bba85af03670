import { createPocketSphinxRecognizer } from './pocketsphinx/pocketSphinxRecognizer';
import type { SpeechSettings } from './settings';
import type { SpeechRecognizer } from './speechRecognizer';
import { createWhisperRecognizer } from './whisper/whisperRecognizer';

export function createSpeechRecognizer(settings: SpeechSettings): SpeechRecognizer {
  return settings.SPEECH_ENGINE === 'whisper'
    ? createWhisperRecognizer(settings)
    : createPocketSphinxRecognizer(settings);
}
