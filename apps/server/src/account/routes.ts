import { createRoute } from '@hono/zod-openapi';
import { accountSchema } from '@quotepin/contracts';

import type { Dependencies } from '../dependencies';
import { type App, describeJsonResponses } from '../http/openApi';
import { getAccount, getProfile } from './getAccount';

const getAccountRoute = createRoute({
  method: 'get',
  path: '/account',
  summary: 'Get the Profile and the usage of the current UTC month',
  responses: describeJsonResponses(accountSchema),
});

export function registerAccountRoutes(app: App, { database }: Dependencies): void {
  app.openapi(getAccountRoute, async context => {
    const profile = await getProfile(database, context.var.session.ownerId);
    return context.json(await getAccount(database, profile), 200);
  });
}
