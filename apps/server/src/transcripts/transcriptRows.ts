import { and, eq, sql } from 'drizzle-orm';

import { NOW } from '../db/columns';
import type { Database } from '../db/database';
import type { OwnerTransaction } from '../db/ownerTransaction';
import type { FileRow } from '../db/tables/files';
import {
  type SegmentRow,
  segments,
  type TranscriptRow,
  transcripts,
} from '../db/tables/transcripts';
import { ApiError } from '../http/apiError';
import { requireRow } from '../http/ownedRows';

export async function getTranscript(
  database: Database,
  ownerId: string,
  transcriptId: string
): Promise<TranscriptRow> {
  const [transcript] = await database
    .select()
    .from(transcripts)
    .where(and(eq(transcripts.id, transcriptId), eq(transcripts.ownerId, ownerId)));
  return requireRow(transcript, 'transcripts', transcriptId);
}

export async function findCurrentTranscript(
  database: Database,
  file: FileRow
): Promise<TranscriptRow | undefined> {
  return file.transcriptId ? getTranscript(database, file.ownerId, file.transcriptId) : undefined;
}

export async function getCurrentTranscript(
  database: Database,
  file: FileRow
): Promise<TranscriptRow> {
  const transcript = await findCurrentTranscript(database, file);
  if (!transcript)
    throw new ApiError(
      'transcript_not_ready',
      `File ${file.id} has status ${file.status} and no transcript`
    );
  return transcript;
}

export async function incrementTranscriptVersion(
  { database, changeSequence }: OwnerTransaction,
  transcriptId: string
): Promise<void> {
  await database
    .update(transcripts)
    .set({ version: sql`${transcripts.version} + 1`, updatedAt: NOW, changeSequence })
    .where(eq(transcripts.id, transcriptId));
}

export function listSegments(database: Database, transcriptId: string): Promise<SegmentRow[]> {
  return database
    .select()
    .from(segments)
    .where(eq(segments.transcriptId, transcriptId))
    .orderBy(segments.index);
}
