import { randomUUID } from 'node:crypto';

import { type LiveStart, MAX_FILE_DURATION_SEC } from '@quotepin/contracts';
import { getBillableMinutes } from '@quotepin/core';
import { and, eq, sql } from 'drizzle-orm';

import { NOW } from '../db/columns';
import { getOnlyRow } from '../db/database';
import type { OwnerTransaction } from '../db/ownerTransaction';
import type { FileRow } from '../db/tables/files';
import { liveAudio } from '../db/tables/liveAudio';
import { segments, type TranscriptRow, transcripts } from '../db/tables/transcripts';
import { findFile, getFile, insertFile } from '../files/fileRows';
import { ApiError } from '../http/apiError';
import { indexSegments } from '../search/searchIndex';
import {
  insertSegments,
  type NewSegment,
  replaceTranscript,
} from '../transcripts/replaceTranscript';
import { findCurrentTranscript } from '../transcripts/transcriptRows';
import { hasMinutesForFile, reserveMinutes } from '../usage/usageLedger';

/** Throws once the file has its final result, which live text must neither replace nor charge for. */
async function getLiveFile(
  { database, owner }: OwnerTransaction,
  fileId: string
): Promise<FileRow> {
  const file = await getFile(database, owner.id, fileId);
  if (file.status === 'failed' || (file.transcriptId && !file.liveDraft))
    throw new ApiError(
      'invalid_file_status',
      `File ${fileId} has failed or has its final transcript`
    );
  return file;
}

/** Returns the file's total. */
async function addDecodedMs(
  { database }: OwnerTransaction,
  fileId: string,
  addedMs: number
): Promise<number> {
  const { decodedMs } = await database
    .insert(liveAudio)
    .values({ fileId, decodedMs: addedMs })
    .onConflictDoUpdate({
      target: liveAudio.fileId,
      set: { decodedMs: sql`${liveAudio.decodedMs} + ${addedMs}` },
    })
    .returning()
    .then(getOnlyRow);
  return decodedMs;
}

/** Creates the `local` file, which `POST /files` later takes over. Throws unless it can take more audio. */
export async function openLiveFile(
  transaction: OwnerTransaction,
  file: LiveStart['file']
): Promise<void> {
  if (!(await findFile(transaction.database, transaction.owner.id, file.id)))
    await insertFile(transaction, {
      ...file,
      mediaType: 'audio',
      source: 'recorded',
      status: 'local',
    });
  await getLiveFile(transaction, file.id);
  const nextSecond = Math.floor((await addDecodedMs(transaction, file.id, 0)) / 1000) + 1;
  if (nextSecond > MAX_FILE_DURATION_SEC)
    throw new ApiError(
      'file_too_long',
      `File ${file.id} has ${MAX_FILE_DURATION_SEC} s of live audio`
    );
  if (!(await hasMinutesForFile(transaction, file.id, getBillableMinutes(nextSecond))))
    throw new ApiError('minutes_exhausted', 'The plan has no minutes left this month');
}

/** Charges for `addedMs` more of decoded audio. Returns false when the plan has too few minutes. */
export async function chargeLiveAudio(
  transaction: OwnerTransaction,
  fileId: string,
  addedMs: number
): Promise<boolean> {
  await getLiveFile(transaction, fileId);
  // Rounded down, so that the charge never exceeds that of the uploaded file.
  const decodedSec = Math.floor((await addDecodedMs(transaction, fileId, addedMs)) / 1000);
  return reserveMinutes(transaction, fileId, getBillableMinutes(decodedSec));
}

async function extendDraft(
  transaction: OwnerTransaction,
  draft: TranscriptRow,
  newSegments: NewSegment[]
): Promise<void> {
  const { database, changeSequence } = transaction;
  const [lastSegment] = await database
    .select({ startMs: segments.startMs })
    .from(segments)
    .where(and(eq(segments.transcriptId, draft.id), eq(segments.index, draft.segmentCount - 1)));
  // The client chooses each socket's start time, and a transcript must stay in time order.
  const laterSegments = newSegments.filter(
    segment => !lastSegment || segment.startMs > lastSegment.startMs
  );
  const rows = await insertSegments(transaction, draft, laterSegments, draft.segmentCount);
  await database
    .update(transcripts)
    .set({ segmentCount: draft.segmentCount + rows.length, changeSequence, updatedAt: NOW })
    .where(eq(transcripts.id, draft.id));
  await indexSegments(transaction, draft.fileId, rows);
}

/** Appends to the file's live draft, which its first segments create. */
export async function appendDraftSegments(
  transaction: OwnerTransaction,
  fileId: string,
  engine: string,
  newSegments: NewSegment[]
): Promise<void> {
  const draft = await findCurrentTranscript(
    transaction.database,
    await getLiveFile(transaction, fileId)
  );
  if (draft) return extendDraft(transaction, draft, newSegments);
  await replaceTranscript(transaction, fileId, {
    kind: 'machine',
    engine,
    providerJobId: randomUUID(),
    // A draft claims no overall confidence.
    confidence: 0,
    segments: newSegments,
    isLiveDraft: true,
  });
}
