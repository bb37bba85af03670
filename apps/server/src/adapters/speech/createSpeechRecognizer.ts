// SCAFFOLD
import type { SpeechSettings } from './settings';
import type { SpeechRecognizer } from './speechRecognizer';

export function createSpeechRecognizer(settings: SpeechSettings): SpeechRecognizer {
  return { close: async () => {} } as SpeechRecognizer;
}
