import type { OwnerTransaction } from '../db/ownerTransaction';
import type { FileRow } from '../db/tables/files';
import type { JobQueue } from './jobQueue';
import { decodeMediaJob } from './transcriptionJobs';

export async function enqueueDecodeMedia(
  jobQueue: JobQueue,
  transaction: OwnerTransaction,
  file: FileRow
): Promise<void> {
  await jobQueue.enqueueJob(transaction, decodeMediaJob, {
    ownerId: file.ownerId,
    fileId: file.id,
  });
}
