import type { Segment, Transcript } from '@quotepin/contracts';
import { chunk } from 'es-toolkit';

import { getOnlyRow } from '../db/database';
import type { OwnerTransaction } from '../db/ownerTransaction';
import { INSERT_BATCH_SIZE } from '../db/syncRecords';
import {
  type SegmentRow,
  segments,
  type TranscriptRow,
  transcripts,
} from '../db/tables/transcripts';
import { getFile, updateFile } from '../files/fileRows';
import { indexTranscript } from '../search/searchIndex';
import { findCurrentTranscript } from './transcriptRows';

export type NewSegment = Pick<
  Segment,
  'speaker' | 'startMs' | 'endMs' | 'text' | 'words' | 'lowConfidenceWordIdx'
>;

export interface NewTranscript extends Pick<
  Transcript,
  'kind' | 'engine' | 'providerJobId' | 'confidence'
> {
  /** Sorted by `startMs`. */
  segments: NewSegment[];
  isLiveDraft?: boolean;
}

/**
 * Makes `newTranscript` the file's current transcript at the next version, and keeps the previous
 * one. It leaves the file's status to the caller.
 */
export async function replaceTranscript(
  transaction: OwnerTransaction,
  fileId: string,
  newTranscript: NewTranscript
): Promise<TranscriptRow> {
  const { database, owner, changeSequence } = transaction;
  const { segments: newSegments, isLiveDraft = false, ...transcriptFields } = newTranscript;
  const previousTranscript = await findCurrentTranscript(
    database,
    await getFile(database, owner.id, fileId)
  );
  const sharedColumns = { fileId, ownerId: owner.id, changeSequence };

  const transcript = await database
    .insert(transcripts)
    .values({
      ...transcriptFields,
      ...sharedColumns,
      version: (previousTranscript?.version ?? 0) + 1,
      segmentCount: newSegments.length,
    })
    .returning()
    .then(getOnlyRow);

  const segmentValues = newSegments.map((segment, index) => ({
    ...segment,
    ...sharedColumns,
    transcriptId: transcript.id,
    index,
  }));
  const segmentRows: SegmentRow[] = [];
  for (const batch of chunk(segmentValues, INSERT_BATCH_SIZE)) {
    segmentRows.push(...(await database.insert(segments).values(batch).returning()));
  }

  await updateFile(transaction, fileId, { transcriptId: transcript.id, liveDraft: isLiveDraft });
  await indexTranscript(transaction, fileId, segmentRows);
  return transcript;
}
