import { randomUUID } from 'node:crypto';

import { noop } from 'es-toolkit';
import { afterAll, expect, test } from 'vitest';

import { startTestServer } from '../../../../tests/support/testServer';
import { runOwnerTransaction } from '../db/ownerTransaction';
import { jobHeartbeats } from '../db/tables/jobHeartbeats';
import { runAnalysisJob } from './analysisJobs';
import { failAbandonedJobs, runWithHeartbeat } from './heartbeats';

const server = await startTestServer({ hasWorker: false });
afterAll(server.stop);
const { database, jobQueue } = server.dependencies;

async function createActiveJob() {
  const ownerId = (await server.signIn()).profile.id;
  await runOwnerTransaction(database, ownerId, transaction =>
    jobQueue.enqueueJob(transaction, runAnalysisJob, { ownerId, analysisId: randomUUID() })
  );
  const [job] = await jobQueue.consumer.fetch(runAnalysisJob.name);
  return job;
}

test.each([
  ['a job with a recent heartbeat stays active', new Date(), 'active'],
  ['a job whose heartbeat has stopped is retried', new Date(0), 'retry'],
])('%s', async (_name, recordedAt, expectedState) => {
  const job = await createActiveJob();
  await runWithHeartbeat(database, job, () => Promise.reject(new Error('Connection lost'))).catch(
    noop
  );
  await database.update(jobHeartbeats).set({ recordedAt });

  await failAbandonedJobs(database, jobQueue);

  expect((await jobQueue.consumer.getJobById(job.name, job.id)).state).toBe(expectedState);
});
