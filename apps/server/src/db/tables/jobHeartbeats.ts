import { pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { dateTime, NOW } from '../columns';

/** One row for each running job. pg-boss has no heartbeat of its own. */
export const jobHeartbeats = pgTable('job_heartbeats', {
  jobId: uuid().primaryKey(),
  queueName: text().notNull(),
  recordedAt: dateTime().notNull().default(NOW),
});
