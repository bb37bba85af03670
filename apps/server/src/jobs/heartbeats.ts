import { eq, lt, sql } from 'drizzle-orm';
import { noop } from 'es-toolkit';
import type PgBoss from 'pg-boss';

import { NOW } from '../db/columns';
import type { Database } from '../db/database';
import { jobHeartbeats } from '../db/tables/jobHeartbeats';
import type { JobQueue } from './jobQueue';

export const HEARTBEAT_INTERVAL_MS = 10_000;

const IS_STALE = lt(jobHeartbeats.recordedAt, sql`now() - interval '60 seconds'`);

/** If `runAttempt` rejects, the queue may not have the job's outcome, so the heartbeat stays. */
export async function runWithHeartbeat(
  database: Database,
  job: PgBoss.Job<unknown>,
  runAttempt: () => Promise<void>
): Promise<void> {
  const recordHeartbeat = (): Promise<unknown> =>
    database
      .insert(jobHeartbeats)
      .values({ jobId: job.id, queueName: job.name })
      .onConflictDoUpdate({ target: jobHeartbeats.jobId, set: { recordedAt: NOW } })
      // The next interval repeats it.
      .catch(noop);

  await recordHeartbeat();
  const timer = setInterval(recordHeartbeat, HEARTBEAT_INTERVAL_MS);
  await runAttempt().finally(() => clearInterval(timer));
  await database.delete(jobHeartbeats).where(eq(jobHeartbeats.jobId, job.id));
}

/** Fails the attempts of killed workers, so that a retry does not wait for a long timeout. */
export async function failAbandonedJobs(database: Database, { consumer }: JobQueue): Promise<void> {
  const staleHeartbeats = await database.delete(jobHeartbeats).where(IS_STALE).returning();
  for (const { queueName, jobId } of staleHeartbeats) await consumer.fail(queueName, jobId);
}
