import { eq } from 'drizzle-orm';

import { type Database, getOnlyRow } from '../db/database';
import type { FileRow } from '../db/tables/files';
import {
  type SegmentRow,
  segments,
  type TranscriptRow,
  transcripts,
} from '../db/tables/transcripts';

export async function findCurrentTranscript(
  database: Database,
  file: FileRow
): Promise<TranscriptRow | undefined> {
  if (!file.transcriptId) return undefined;
  return database
    .select()
    .from(transcripts)
    .where(eq(transcripts.id, file.transcriptId))
    .then(getOnlyRow);
}

export function listSegments(database: Database, transcriptId: string): Promise<SegmentRow[]> {
  return database
    .select()
    .from(segments)
    .where(eq(segments.transcriptId, transcriptId))
    .orderBy(segments.index);
}
