import { and, eq, inArray } from 'drizzle-orm';

import type { Database, DatabasePool } from '../db/database';
import { type OwnerTransaction, runOwnerTransaction } from '../db/ownerTransaction';
import { type FileRow, files } from '../db/tables/files';
import { type RunRow, transcriptionRuns } from '../db/tables/transcriptionRuns';
import type { JobQueue } from '../jobs/jobQueue';
import type { FilePayload } from '../jobs/payloads';
import { deleteChunkAudioJob, type RunPayload } from '../jobs/transcriptionJobs';

export interface ActiveRun {
  file: FileRow;
  run: RunRow;
}

/** Without `runId`, it selects whichever run the file has. */
export type RunSelector = FilePayload & { runId?: string };

export function getRunPayload({ file, run }: ActiveRun): RunPayload {
  return { ownerId: file.ownerId, fileId: file.id, runId: run.id };
}

/** Returns undefined when the file was purged, or the run has ended, failed or lacks minutes. */
export async function findActiveRun(
  database: Database,
  { fileId, runId }: RunSelector
): Promise<ActiveRun | undefined> {
  const [activeRun] = await database
    .select({ file: files, run: transcriptionRuns })
    .from(transcriptionRuns)
    .innerJoin(files, eq(files.id, transcriptionRuns.fileId))
    .where(
      and(
        eq(files.id, fileId),
        inArray(files.status, ['uploaded', 'transcribing']),
        eq(files.isWaitingForMinutes, false),
        runId ? eq(transcriptionRuns.id, runId) : undefined
      )
    );
  return activeRun;
}

/** Calls `writeChanges` only if the run is still active, so a late or repeated job changes nothing. */
export async function updateActiveRun(
  database: DatabasePool,
  selector: RunSelector,
  writeChanges: (transaction: OwnerTransaction, activeRun: ActiveRun) => Promise<unknown>
): Promise<void> {
  await runOwnerTransaction(database, selector.ownerId, async transaction => {
    const activeRun = await findActiveRun(transaction.database, selector);
    if (activeRun) await writeChanges(transaction, activeRun);
  });
}

/** Deletes the file's run, if it has one, with the text of its chunks. A job deletes their audio. */
export async function deleteRun(
  jobQueue: JobQueue,
  transaction: OwnerTransaction,
  fileId: string
): Promise<void> {
  const [run] = await transaction.database
    .delete(transcriptionRuns)
    .where(eq(transcriptionRuns.fileId, fileId))
    .returning();
  if (!run) return;
  const payload = { ownerId: transaction.owner.id, fileId, runId: run.id };
  await jobQueue.enqueueJob(transaction, deleteChunkAudioJob, payload);
}
