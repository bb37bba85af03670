import { createRoute } from '@hono/zod-openapi';
import { sql } from 'drizzle-orm';
import { z } from 'zod';

import type { Database } from '../db/database';
import { type App, describeJsonResponses } from './openApi';

const getHealthRoute = createRoute({
  method: 'get',
  path: '/health',
  summary: 'Report that the API can reach its database',
  security: [],
  responses: describeJsonResponses(z.object({ status: z.string() })),
});

export function registerHealthRoute(app: App, database: Database): void {
  app.openapi(getHealthRoute, async context => {
    await database.execute(sql`select 1`);
    return context.json({ status: 'ok' }, 200);
  });
}
