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
import { carryCorrections } from './carryCorrections';
import { findCurrentTranscript, listSegments } from './transcriptRows';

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

/** Inserts `newSegments` into `transcript`, numbered from `firstIndex`. */
export async function insertSegments(
  { database, changeSequence }: OwnerTransaction,
  { id: transcriptId, fileId, ownerId }: TranscriptRow,
  newSegments: NewSegment[],
  firstIndex: number
): Promise<SegmentRow[]> {
  const values = newSegments.map((segment, offset) => ({
    ...segment,
    transcriptId,
    fileId,
    ownerId,
    changeSequence,
    index: firstIndex + offset,
  }));
  const rows: SegmentRow[] = [];
  for (const batch of chunk(values, INSERT_BATCH_SIZE))
    rows.push(...(await database.insert(segments).values(batch).returning()));
  return rows;
}

/**
 * Makes `newTranscript` the file's current transcript at the next version. The previous one is kept,
 * and its corrections become conflicts. A machine transcript is stored beside a human one, but does
 * not replace it. The file's status is left to the caller.
 */
export async function replaceTranscript(
  transaction: OwnerTransaction,
  fileId: string,
  newTranscript: NewTranscript
): Promise<TranscriptRow> {
  const { database, owner, changeSequence } = transaction;
  const { segments: sourceSegments, isLiveDraft = false, ...transcriptFields } = newTranscript;
  const previousTranscript = await findCurrentTranscript(
    database,
    await getFile(database, owner.id, fileId)
  );

  const newSegments = sourceSegments.map(segment => ({ ...segment, conflicts: [] }));
  if (previousTranscript)
    carryCorrections(await listSegments(database, previousTranscript.id), newSegments);

  const transcript = await database
    .insert(transcripts)
    .values({
      ...transcriptFields,
      fileId,
      ownerId: owner.id,
      changeSequence,
      version: (previousTranscript?.version ?? 0) + 1,
      segmentCount: newSegments.length,
    })
    .returning()
    .then(getOnlyRow);
  const segmentRows = await insertSegments(transaction, transcript, newSegments, 0);

  if (transcript.kind === 'human' || previousTranscript?.kind !== 'human') {
    await updateFile(transaction, fileId, { transcriptId: transcript.id, liveDraft: isLiveDraft });
    await indexTranscript(transaction, fileId, segmentRows);
  }
  return transcript;
}
