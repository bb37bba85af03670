import { getBillableMinutes } from '@quotepin/core';
import { and, eq, isNull } from 'drizzle-orm';

import { type OwnerTransaction, runOwnerTransaction } from '../db/ownerTransaction';
import { type FileRow, files } from '../db/tables/files';
import { transcriptionRuns } from '../db/tables/transcriptionRuns';
import type { Dependencies } from '../dependencies';
import { getFile, updateFile } from '../files/fileRows';
import { enqueueDecodeMedia } from '../jobs/enqueueDecodeMedia';
import type { JobQueue } from '../jobs/jobQueue';
import { reserveMinutes } from '../usage/usageLedger';
import { enqueueRemainingJobs, hasChunks } from './chunkRows';
import { type ActiveRun, getRunPayload } from './runRows';

/** A file in the trash does not take minutes from the others. */
const IS_WAITING = and(eq(files.isWaitingForMinutes, true), isNull(files.deletedAt));

/**
 * Charges a decoded file and enqueues its remaining jobs, or leaves it waiting when the plan has too
 * few minutes. A file without chunks has no speech and needs none.
 */
export async function continueRun(
  jobQueue: JobQueue,
  transaction: OwnerTransaction,
  { file, run }: ActiveRun
): Promise<FileRow> {
  const hasSpeech = await hasChunks(transaction.database, run.id);
  const minutes = hasSpeech ? getBillableMinutes(file.durationSec) : 0;
  if (await reserveMinutes(transaction, file.id, minutes)) {
    await enqueueRemainingJobs(jobQueue, transaction, getRunPayload({ file, run }));
    return updateFile(transaction, file.id, { status: 'transcribing', isWaitingForMinutes: false });
  }
  if (file.isWaitingForMinutes) return file;
  return updateFile(transaction, file.id, { status: 'uploaded', isWaitingForMinutes: true });
}

/** Resumes a failed or waiting file from its last checkpoint. Any other file is returned unchanged. */
export async function resumeFile(
  jobQueue: JobQueue,
  transaction: OwnerTransaction,
  fileId: string
): Promise<FileRow> {
  const { database, owner } = transaction;
  let file = await getFile(database, owner.id, fileId);
  if (file.status === 'failed') {
    file = await updateFile(transaction, fileId, { status: 'uploaded', failureCode: null });
  } else if (!file.isWaitingForMinutes) {
    return file;
  }

  const [run] = await database
    .select()
    .from(transcriptionRuns)
    .where(eq(transcriptionRuns.fileId, fileId));
  const isDecoded = run && (await hasChunks(database, run.id));
  if (isDecoded) return continueRun(jobQueue, transaction, { file, run });
  await enqueueDecodeMedia(jobQueue, transaction, file);
  return file;
}

/** Resumes, oldest first, each of the owner's waiting files that the remaining minutes cover. */
export function resumeWaitingFiles(
  { database, jobQueue }: Dependencies,
  ownerId: string
): Promise<void> {
  return runOwnerTransaction(database, ownerId, async transaction => {
    const waitingFiles = await transaction.database
      .select({ id: files.id })
      .from(files)
      .where(and(eq(files.ownerId, ownerId), IS_WAITING))
      .orderBy(files.createdAt);
    for (const { id } of waitingFiles) await resumeFile(jobQueue, transaction, id);
  });
}

export async function sweepWaitingFiles(dependencies: Dependencies): Promise<void> {
  const owners = await dependencies.database
    .selectDistinct({ ownerId: files.ownerId })
    .from(files)
    .where(IS_WAITING);
  for (const { ownerId } of owners) await resumeWaitingFiles(dependencies, ownerId);
}
