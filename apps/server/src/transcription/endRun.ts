import { type FailureCode, SUBTITLES_ENGINE } from '@quotepin/contracts';
import { and, eq, gt, ne } from 'drizzle-orm';

import type { Database } from '../db/database';
import type { OwnerTransaction } from '../db/ownerTransaction';
import { transcripts } from '../db/tables/transcripts';
import type { Dependencies } from '../dependencies';
import { updateFile } from '../files/fileRows';
import type { JobQueue } from '../jobs/jobQueue';
import { resumeWaitingFilesJob } from '../jobs/transcriptionJobs';
import { refundMinutes } from '../usage/usageLedger';
import { type ActiveRun, deleteRun, type RunSelector, updateActiveRun } from './runRows';

async function hasRecognizedTranscript(database: Database, fileId: string): Promise<boolean> {
  const isRecognized = and(
    eq(transcripts.fileId, fileId),
    eq(transcripts.kind, 'machine'),
    ne(transcripts.engine, SUBTITLES_ENGINE),
    gt(transcripts.segmentCount, 0)
  );
  return (await database.$count(transcripts, isRecognized)) > 0;
}

/** Refunds a run that produced no text, unless the file's minutes paid for an earlier transcript. */
export async function refundRun(
  jobQueue: JobQueue,
  transaction: OwnerTransaction,
  { file, run }: ActiveRun
): Promise<void> {
  if (run.isRepeat && (await hasRecognizedTranscript(transaction.database, file.id))) return;
  await refundMinutes(transaction, file.id);
  await jobQueue.enqueueJob(transaction, resumeWaitingFilesJob, { ownerId: file.ownerId });
}

/** Deletes the run and makes its file ready. */
export async function finishRun(
  jobQueue: JobQueue,
  transaction: OwnerTransaction,
  fileId: string
): Promise<void> {
  await deleteRun(jobQueue, transaction, fileId);
  await updateFile(transaction, fileId, { status: 'ready', progress: 1 });
}

/**
 * Fails the file and keeps its finished chunks for Retry. After Transcribe again the file returns to
 * `ready` instead, with `failureCode` set, because its existing transcript is still usable.
 */
export async function failRun(
  { database, jobQueue, logger }: Dependencies,
  selector: RunSelector,
  failureCode: FailureCode
): Promise<void> {
  const { fileId } = selector;
  await updateActiveRun(database, selector, async (transaction, activeRun) => {
    logger.warn({ fileId, failureCode }, 'Transcription failed');
    await refundRun(jobQueue, transaction, activeRun);
    await updateFile(transaction, fileId, { status: 'failed', failureCode });
    if (activeRun.run.isRepeat) await finishRun(jobQueue, transaction, fileId);
  });
}
