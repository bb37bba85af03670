import { eq } from 'drizzle-orm';

import { removeFileFromAnalyses } from '../analysis/removeFileFromAnalyses';
import type { OwnerTransaction } from '../db/ownerTransaction';
import { insertTombstones } from '../db/syncRecords';
import { type FileRow, files } from '../db/tables/files';
import { deleteFileMediaJob } from '../jobs/fileJobs';
import type { JobQueue } from '../jobs/jobQueue';

/** Longer than any job or request that was writing media for the file when it was purged. */
const SECOND_MEDIA_DELETION_DELAY_SEC = 6 * 60 * 60;

/**
 * Permanently deletes a file and all that derives from it. Its rows go by foreign key cascade, which
 * also stops a running job from writing any back. A job deletes its media.
 */
export async function purgeFile(
  jobQueue: JobQueue,
  transaction: OwnerTransaction,
  file: FileRow
): Promise<void> {
  await removeFileFromAnalyses(transaction, file.id);
  await transaction.database.delete(files).where(eq(files.id, file.id));
  await insertTombstones(transaction, 'files', [file.id]);
  const payload = { ownerId: file.ownerId, fileId: file.id };
  await jobQueue.enqueueJobs(transaction, deleteFileMediaJob, [
    { payload },
    { payload, delaySec: SECOND_MEDIA_DELETION_DELAY_SEC },
  ]);
}
