import type { OwnerTransaction } from '../db/ownerTransaction';
import type { FileRow } from '../db/tables/files';
import type { JobQueue } from './jobQueue';
import { decodeLongMediaJob, decodeMediaJob } from './transcriptionJobs';

const LONG_MEDIA_DURATION_SEC = 30 * 60;
const LONG_MEDIA_SIZE_BYTES = 512 * 1024 ** 2;

// The lowest rates at which a busy worker is expected to read and to process a file.
const MIN_BYTES_PER_SEC = 4 * 1024 ** 2;
const MIN_REAL_TIME_FACTOR = 15;

/** Chooses the queue and the timeout from the file's size and its estimated `durationSec`. */
export async function enqueueDecodeMedia(
  jobQueue: JobQueue,
  transaction: OwnerTransaction,
  { id, ownerId, sizeBytes, durationSec }: FileRow
): Promise<void> {
  const isLong = durationSec > LONG_MEDIA_DURATION_SEC || sizeBytes > LONG_MEDIA_SIZE_BYTES;
  const definition = isLong ? decodeLongMediaJob : decodeMediaJob;
  const timeoutSec = Math.ceil(
    definition.timeoutSec + sizeBytes / MIN_BYTES_PER_SEC + durationSec / MIN_REAL_TIME_FACTOR
  );
  await jobQueue.enqueueJob(transaction, definition, { ownerId, fileId: id }, { timeoutSec });
}
