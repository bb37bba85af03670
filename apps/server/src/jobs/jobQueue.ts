import type pg from 'pg';
import PgBoss from 'pg-boss';

import type { DatabasePool } from '../db/database';
import { publishNotification } from '../db/notifications';
import type { OwnerTransaction } from '../db/ownerTransaction';
import type { Logger } from '../logger';
import type { JobDefinition } from './jobDefinition';
import { JOB_DEFINITIONS } from './jobDefinitions';

/** How often active jobs are checked against their timeout. */
const MAINTENANCE_INTERVAL_SEC = 10;

export interface JobOptions {
  /** A higher priority is fetched first. The default is 0. */
  priority?: number;
  delaySec?: number;
  /** Overrides the definition's `timeoutSec`. */
  timeoutSec?: number;
}

/** A job is enqueued in the caller's transaction, so it exists only if that commits. */
export interface JobQueue {
  enqueueJob<Payload extends object>(
    transaction: OwnerTransaction,
    definition: JobDefinition<Payload>,
    payload: Payload,
    options?: JobOptions
  ): Promise<void>;
  enqueueJobs<Payload extends object>(
    transaction: OwnerTransaction,
    definition: JobDefinition<Payload>,
    jobs: (JobOptions & { payload: Payload })[]
  ): Promise<void>;
  /** For the job runner. */
  consumer: Pick<PgBoss, 'fetch' | 'complete' | 'fail'>;
  stop(): Promise<void>;
}

export function getJobTopic(queueName: string): string {
  return `job:${queueName}`;
}

export function getDeadLetterQueueName(definition: JobDefinition): string {
  return `${definition.name}-failed`;
}

function createSqlExecutor(client: pg.Pool | pg.PoolClient): PgBoss.Db {
  return { executeSql: (text, values) => client.query(text, values) };
}

async function createQueues(boss: PgBoss): Promise<void> {
  for (const definition of JOB_DEFINITIONS) {
    const { name, schedule, retryLimit, timeoutSec } = definition;
    const deadLetter = getDeadLetterQueueName(definition);
    await boss.createQueue(deadLetter);
    await boss.createQueue(name, { name, deadLetter });
    if (schedule)
      await boss.schedule(name, schedule, {}, { retryLimit, expireInSeconds: timeoutSec });
  }
}

export async function startJobQueue(database: DatabasePool, logger: Logger): Promise<JobQueue> {
  const boss = new PgBoss({
    db: createSqlExecutor(database.$client),
    maintenanceIntervalSeconds: MAINTENANCE_INTERVAL_SEC,
  });
  boss.on('error', error => logger.warn({ error }, 'Job queue maintenance failed'));
  await boss.start();
  await createQueues(boss);

  const enqueueJobs: JobQueue['enqueueJobs'] = async ({ client }, definition, jobs) => {
    const jobRows = jobs.map(
      ({ payload, priority, delaySec = 0, timeoutSec = definition.timeoutSec }) => ({
        name: definition.name,
        data: payload,
        priority,
        startAfter: `${delaySec} seconds`,
        expireInSeconds: timeoutSec,
        retryLimit: definition.retryLimit,
        retryBackoff: true,
      })
    );
    await boss.insert(jobRows, { db: createSqlExecutor(client) });
    await publishNotification(client, getJobTopic(definition.name));
  };

  return {
    enqueueJobs,
    enqueueJob: (transaction, definition, payload, options) =>
      enqueueJobs(transaction, definition, [{ ...options, payload }]),
    consumer: boss,
    stop: () => boss.stop({ graceful: false }),
  };
}
