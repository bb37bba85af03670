import type { TranscriptAnalyzer } from '../adapters/analyzer/transcriptAnalyzer';
import { createLanguageModelAnalyzer } from '../adapters/language-model/languageModelAnalyzer';
import type { LanguageModelSettings } from '../adapters/language-model/settings';
import { createExtractiveAnalyzer } from './extractive/extractiveAnalyzer';

export function createTranscriptAnalyzer(settings: LanguageModelSettings): TranscriptAnalyzer {
  return settings.LLM_SERVER_URL
    ? createLanguageModelAnalyzer(settings.LLM_SERVER_URL, settings)
    : createExtractiveAnalyzer();
}
