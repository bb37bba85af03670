import { setMaxListeners } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';

import type PgBoss from 'pg-boss';

import type { Database } from '../db/database';
import type { NotificationListener } from '../db/notifications';
import type { Logger } from '../logger';
import { failAbandonedJobs, HEARTBEAT_INTERVAL_MS, runWithHeartbeat } from './heartbeats';
import type { JobHandler } from './jobDefinition';
import { getDeadLetterQueueName, getJobTopic, type JobQueue } from './jobQueue';

/** New jobs arrive by notification. Polling finds retries, delayed jobs and scheduled jobs. */
const POLL_INTERVAL_MS = 2000;

interface JobRunnerDependencies {
  database: Database;
  jobQueue: JobQueue;
  logger: Logger;
  notifications: NotificationListener;
}

export interface JobRunner {
  /** Aborts the active jobs, which another worker then retries, and waits for them to end. */
  stop(): Promise<void>;
}

type ProcessPayload = (payload: unknown, signal: AbortSignal) => Promise<void>;

/**
 * Fetches jobs in a loop of its own, because pg-boss's `work()` does not await `complete()` and
 * `fail()`: a database outage would end the process with an unhandled rejection.
 */
export function startJobRunner(
  { database, jobQueue, logger, notifications }: JobRunnerDependencies,
  handlers: JobHandler[]
): JobRunner {
  const { consumer } = jobQueue;
  const shutdown = new AbortController();
  setMaxListeners(0, shutdown.signal);

  async function runAttempt(
    job: PgBoss.Job<unknown>,
    processPayload: ProcessPayload
  ): Promise<void> {
    const attempt = new AbortController();
    const abortAttempt = (): void => attempt.abort();
    const timer = setTimeout(abortAttempt, job.expireInSeconds * 1000);
    shutdown.signal.addEventListener('abort', abortAttempt);
    try {
      shutdown.signal.throwIfAborted();
      await processPayload(job.data, attempt.signal);
      await consumer.complete(job.name, job.id);
    } catch (error) {
      logger.warn({ error, jobName: job.name, jobId: job.id }, 'Job attempt failed');
      await consumer.fail(job.name, job.id);
    } finally {
      clearTimeout(timer);
      shutdown.signal.removeEventListener('abort', abortAttempt);
    }
  }

  async function consumeQueue(queueName: string, processPayload: ProcessPayload): Promise<void> {
    const waitOptions = { timeoutMs: POLL_INTERVAL_MS, signal: shutdown.signal };
    const fetchJob = async (): Promise<PgBoss.Job<unknown> | undefined> =>
      (await consumer.fetch(queueName))[0];
    while (!shutdown.signal.aborted) {
      try {
        const job = await notifications.waitForValue(getJobTopic(queueName), fetchJob, waitOptions);
        if (job) await runWithHeartbeat(database, job, () => runAttempt(job, processPayload));
      } catch (error) {
        logger.warn({ error, queueName }, 'Job queue is unavailable');
        await delay(POLL_INTERVAL_MS);
      }
    }
  }

  const loops = handlers.flatMap(({ definition, concurrency = 1, runJob, handleFailure }) => {
    const { name, payloadSchema } = definition;
    return [
      ...Array.from({ length: concurrency }, () =>
        consumeQueue(name, (payload, signal) => runJob(payloadSchema.parse(payload), signal))
      ),
      ...(handleFailure
        ? [
            consumeQueue(getDeadLetterQueueName(definition), payload =>
              handleFailure(payloadSchema.parse(payload))
            ),
          ]
        : []),
    ];
  });

  const sweepTimer = setInterval(() => {
    failAbandonedJobs(database, jobQueue).catch((error: unknown) =>
      logger.warn({ error }, 'Job queue is unavailable')
    );
  }, HEARTBEAT_INTERVAL_MS);

  return {
    async stop() {
      clearInterval(sweepTimer);
      shutdown.abort();
      await Promise.all(loops);
    },
  };
}
