import { selectTopicSegments } from '@quotepin/core';

import type { AnalysisDocument } from '../adapters/analyzer/transcriptAnalyzer';
import type { Database } from '../db/database';
import type { FileRow } from '../db/tables/files';
import type { SegmentRow } from '../db/tables/transcripts';
import { getCurrentTranscript, listSegments } from '../transcripts/transcriptRows';

export interface ScopeDocument extends AnalysisDocument {
  segments: SegmentRow[];
  transcriptVersion: number;
  /** The segment count before a topic narrowed it. */
  totalSegmentCount: number;
}

/** Loads the current transcript of each file, narrowed to `topic` unless that is empty. */
export async function loadScope(
  database: Database,
  files: FileRow[],
  topic: string
): Promise<ScopeDocument[]> {
  const documents: ScopeDocument[] = [];
  for (const file of files) {
    const transcript = await getCurrentTranscript(database, file);
    const segments = await listSegments(database, transcript.id);
    documents.push({
      fileId: file.id,
      title: file.title,
      language: file.language,
      recordedAt: file.createdAt,
      segments: selectTopicSegments(segments, topic),
      transcriptVersion: transcript.version,
      totalSegmentCount: segments.length,
    });
  }
  return documents;
}
