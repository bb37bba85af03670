// SCAFFOLD
import type { TranscriptAnalyzer } from '../../adapters/analyzer/transcriptAnalyzer';

export function createExtractiveAnalyzer(): TranscriptAnalyzer {
  return {} as TranscriptAnalyzer;
}
