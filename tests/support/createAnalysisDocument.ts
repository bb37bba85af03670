import { randomUUID } from 'node:crypto';

import type { AnalysisDocument } from '../../apps/server/src/adapters/analyzer/transcriptAnalyzer';

const SEGMENT_DURATION_MS = 5000;

/** Creates an English document with one segment for each of `turns`. */
export function createAnalysisDocument(
  turns: [speaker: string, text: string][],
  overrides: Partial<AnalysisDocument> = {}
): AnalysisDocument {
  return {
    fileId: randomUUID(),
    title: 'Interview',
    language: 'en-US',
    recordedAt: '2026-05-12T12:00:00.000Z',
    segments: turns.map(([speaker, text], index) => ({
      id: randomUUID(),
      index,
      speaker,
      startMs: index * SEGMENT_DURATION_MS,
      text,
      words: [],
      lowConfidenceWordIdx: [],
    })),
    ...overrides,
  };
}
