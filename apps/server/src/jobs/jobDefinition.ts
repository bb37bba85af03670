import type { z } from 'zod';

export interface JobDefinition<Payload extends object = object> {
  name: string;
  /** A payload holds ids only: completed jobs stay in the queue's tables after a purge. */
  payloadSchema: z.ZodType<Payload>;
  retryLimit: number;
  /** An attempt is aborted after this time. */
  timeoutSec: number;
  /** A cron expression in UTC. A scheduled job has an empty payload. */
  schedule?: string;
}

export interface JobHandler<Payload extends object = object> {
  definition: JobDefinition<Payload>;
  /** How many of these jobs one worker process runs at a time. The default is 1. */
  concurrency?: number;
  /** Must be idempotent. `signal` aborts at the timeout and at shutdown. */
  runJob(payload: Payload, signal: AbortSignal): Promise<void>;
  /** Runs after the last attempt has failed or timed out. */
  handleFailure?(payload: Payload): Promise<void>;
}

/** Checks the callbacks of `handler` against the payload type of its definition. */
export function createJobHandler<Payload extends object>(handler: JobHandler<Payload>): JobHandler {
  return handler;
}
