// SCAFFOLD
import type { AnalysisDocument, Claim } from '../../../adapters/analyzer/transcriptAnalyzer';

export function findContradictions(documents: AnalysisDocument[]): Claim[] {
  return [];
}
