import { and, count, eq, isNull, type SQL } from 'drizzle-orm';

import { type Database, getOnlyRow } from '../db/database';
import type { OwnerTransaction } from '../db/ownerTransaction';
import { type ChunkRow, transcriptionChunks } from '../db/tables/transcriptionRuns';
import type { JobQueue } from '../jobs/jobQueue';
import {
  assembleTranscriptJob,
  type ChunkPayload,
  type RunPayload,
  transcribeChunkJob,
} from '../jobs/transcriptionJobs';

export function matchChunk({ runId, chunkIndex }: ChunkPayload): SQL | undefined {
  return and(eq(transcriptionChunks.runId, runId), eq(transcriptionChunks.index, chunkIndex));
}

export async function findPendingChunk(
  database: Database,
  payload: ChunkPayload
): Promise<ChunkRow | undefined> {
  const [chunk] = await database
    .select()
    .from(transcriptionChunks)
    .where(and(matchChunk(payload), isNull(transcriptionChunks.words)));
  return chunk;
}

export function countChunks(
  database: Database,
  runId: string
): Promise<{ chunkCount: number; finishedCount: number }> {
  return database
    .select({ chunkCount: count(), finishedCount: count(transcriptionChunks.words) })
    .from(transcriptionChunks)
    .where(eq(transcriptionChunks.runId, runId))
    .then(getOnlyRow);
}

/** The chunks are the checkpoint of the decode: a run that has them is never decoded again. */
export async function hasChunks(database: Database, runId: string): Promise<boolean> {
  return (await countChunks(database, runId)).chunkCount > 0;
}

/** Enqueues a job for each chunk that has no words yet, or the assembly when there is none. */
export async function enqueueRemainingJobs(
  jobQueue: JobQueue,
  transaction: OwnerTransaction,
  payload: RunPayload
): Promise<void> {
  const pendingChunks = await transaction.database
    .select({ chunkIndex: transcriptionChunks.index })
    .from(transcriptionChunks)
    .where(and(eq(transcriptionChunks.runId, payload.runId), isNull(transcriptionChunks.words)));
  if (pendingChunks.length === 0)
    return jobQueue.enqueueJob(transaction, assembleTranscriptJob, payload);
  // Priority falls with the index, so a new file's chunks precede the rest of a long file's.
  const jobs = pendingChunks.map(({ chunkIndex }) => ({
    payload: { ...payload, chunkIndex },
    priority: -chunkIndex,
  }));
  await jobQueue.enqueueJobs(transaction, transcribeChunkJob, jobs);
}
