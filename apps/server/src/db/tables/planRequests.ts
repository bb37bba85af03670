import type { PaidPlan } from '@quotepin/contracts';
import { pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { dateTime, NOW } from '../columns';
import { ownerColumns } from './profiles';

/** A purchase that the operator has not answered yet. It grants nothing. */
export const planRequests = pgTable(
  'plan_requests',
  {
    ...ownerColumns,
    plan: text().$type<PaidPlan>().notNull(),
    createdAt: dateTime().notNull().default(NOW),
  },
  table => [primaryKey({ columns: [table.ownerId] })]
);
