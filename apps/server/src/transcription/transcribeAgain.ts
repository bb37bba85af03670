import type { TranscribeRequest } from '@quotepin/contracts';
import { getBillableMinutes } from '@quotepin/core';

import type { OwnerTransaction } from '../db/ownerTransaction';
import { recordMutation } from '../db/syncRecords';
import type { FileRow } from '../db/tables/files';
import { transcriptionRuns } from '../db/tables/transcriptionRuns';
import { getFile, updateFile } from '../files/fileRows';
import { ApiError } from '../http/apiError';
import { enqueueDecodeMedia } from '../jobs/enqueueDecodeMedia';
import type { JobQueue } from '../jobs/jobQueue';
import { findCurrentTranscript } from '../transcripts/transcriptRows';
import { reserveMinutes } from '../usage/usageLedger';
import { deleteRun } from './runRows';

async function checkFileStatus({ database }: OwnerTransaction, file: FileRow): Promise<void> {
  if (file.status !== 'ready' && file.status !== 'failed')
    throw new ApiError(
      'invalid_file_status',
      `File ${file.id} has status ${file.status}; expected ready or failed`
    );
  if ((await findCurrentTranscript(database, file))?.kind === 'human')
    throw new ApiError('invalid_file_status', `File ${file.id} has a human transcript`);
}

/** Starts a new run from the original. A replayed `mutationId` returns the file unchanged. */
export async function transcribeAgain(
  jobQueue: JobQueue,
  transaction: OwnerTransaction,
  fileId: string,
  request: TranscribeRequest
): Promise<FileRow> {
  const file = await getFile(transaction.database, transaction.owner.id, fileId);
  const { mutationId, language = file.language, speakerCount = file.speakerCount } = request;
  if (!(await recordMutation(transaction, mutationId))) return file;
  await checkFileStatus(transaction, file);

  // A ready file is refused here, so that it never becomes a file that waits for minutes.
  const isRepeat = file.status === 'ready';
  const minutes = getBillableMinutes(file.durationSec);
  if (isRepeat && !(await reserveMinutes(transaction, fileId, minutes)))
    throw new ApiError(
      'minutes_exhausted',
      `The plan has fewer than ${minutes} minutes left this month`
    );

  await deleteRun(jobQueue, transaction, fileId);
  await transaction.database
    .insert(transcriptionRuns)
    .values({ fileId, language, speakerCount, isRepeat });
  await enqueueDecodeMedia(jobQueue, transaction, file);
  return updateFile(transaction, fileId, {
    status: 'transcribing',
    progress: 0,
    failureCode: null,
  });
}
