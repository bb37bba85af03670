// SCAFFOLD
import type { SpeechRecognizer } from '../speechRecognizer';
import type { PocketSphinxSettings } from './settings';

export function isPocketSphinxInstalled(settings: PocketSphinxSettings): boolean {
  return false;
}

export function createPocketSphinxRecognizer(settings: PocketSphinxSettings): SpeechRecognizer {
  return { close: async () => {} } as SpeechRecognizer;
}
