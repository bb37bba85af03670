import { createRoute } from '@hono/zod-openapi';
import { syncPageSchema, syncQuerySchema } from '@quotepin/contracts';

import { getAccount, getProfile } from '../account/getAccount';
import { getOwnerTopic } from '../db/ownerTransaction';
import type { ProfileRow } from '../db/tables/profiles';
import type { Dependencies } from '../dependencies';
import { type App, describeJsonResponses } from '../http/openApi';
import { authenticateRequest } from '../http/session';
import { readChanges } from './readChanges';
import { parseSyncCursor } from './syncCursor';

const getChangesRoute = createRoute({
  method: 'get',
  path: '/sync',
  summary: 'Get the next page of changes, waiting up to waitSec for one',
  request: { query: syncQuerySchema },
  responses: describeJsonResponses(syncPageSchema),
});

export function registerSyncRoutes(
  app: App,
  { database, notifications }: Dependencies,
  shutdownSignal: AbortSignal
): void {
  app.openapi(getChangesRoute, async context => {
    const { ownerId } = context.var.session;
    const query = context.req.valid('query');
    const cursor = parseSyncCursor(query.cursor || '0');

    async function findChangedOwner(): Promise<ProfileRow | undefined> {
      const owner = await getProfile(database, ownerId);
      return query.cursor && owner.changeSequence === cursor.syncedSequence ? undefined : owner;
    }

    const waitOptions = { timeoutMs: query.waitSec * 1000, signal: shutdownSignal };
    const changedOwner = await notifications.waitForValue(
      getOwnerTopic(ownerId),
      findChangedOwner,
      waitOptions
    );
    const owner = changedOwner ?? (await getProfile(database, ownerId));
    // The device may have been signed out during the wait.
    await authenticateRequest(database, context.req.header('Authorization'));

    const page = await readChanges(database, owner, cursor);
    return context.json({ ...page, account: await getAccount(database, owner) }, 200);
  });
}
