// SCAFFOLD
import type { TranscriptAnalyzer } from '../adapters/analyzer/transcriptAnalyzer';
import type { LanguageModelSettings } from '../adapters/language-model/settings';

export function createTranscriptAnalyzer(settings: LanguageModelSettings): TranscriptAnalyzer {
  return {} as TranscriptAnalyzer;
}
