import { createRoute } from '@hono/zod-openapi';
import {
  accountSchema,
  deleteAccountRequestSchema,
  deviceListSchema,
  idParamsSchema,
  updateAccountRequestSchema,
} from '@quotepin/contracts';

import { runOwnerTransaction } from '../db/ownerTransaction';
import type { Dependencies } from '../dependencies';
import {
  type App,
  BINARY_RESPONSES,
  describeJsonBody,
  describeJsonResponses,
  NO_CONTENT_RESPONSES,
} from '../http/openApi';
import { deleteAccount } from './deleteAccount';
import { listDevices, signOutDevice } from './deviceRows';
import { createAccountArchive } from './export/createAccountArchive';
import { getAccount, getProfile } from './getAccount';
import { updateProfile } from './profileRows';

const getAccountRoute = createRoute({
  method: 'get',
  path: '/account',
  summary: 'Get the Profile, its organization and the usage of the current UTC month',
  responses: describeJsonResponses(accountSchema),
});

const updateAccountRoute = createRoute({
  method: 'patch',
  path: '/account',
  summary: 'Change the display name or replace the vocabulary',
  request: { body: describeJsonBody(updateAccountRequestSchema) },
  responses: describeJsonResponses(accountSchema),
});

const deleteAccountRoute = createRoute({
  method: 'delete',
  path: '/account',
  summary: 'Delete the account and queue the purge of its data',
  request: { body: describeJsonBody(deleteAccountRequestSchema) },
  responses: NO_CONTENT_RESPONSES,
});

const exportAccountRoute = createRoute({
  method: 'get',
  path: '/account/export',
  summary: 'Download the originals, transcripts and analyses as a ZIP archive',
  responses: BINARY_RESPONSES,
});

const listDevicesRoute = createRoute({
  method: 'get',
  path: '/account/devices',
  summary: 'List the signed-in devices',
  responses: describeJsonResponses(deviceListSchema),
});

const signOutDeviceRoute = createRoute({
  method: 'delete',
  path: '/account/devices/{id}',
  summary: 'Invalidate the tokens of a device at once',
  request: { params: idParamsSchema },
  responses: NO_CONTENT_RESPONSES,
});

export function registerAccountRoutes(app: App, dependencies: Dependencies): void {
  const { database, jobQueue } = dependencies;

  app.openapi(getAccountRoute, async context => {
    const profile = await getProfile(database, context.var.session.ownerId);
    return context.json(await getAccount(database, profile), 200);
  });

  app.openapi(updateAccountRoute, async context => {
    const profile = await runOwnerTransaction(database, context.var.session.ownerId, transaction =>
      updateProfile(transaction, context.req.valid('json'))
    );
    return context.json(await getAccount(database, profile), 200);
  });

  app.openapi(deleteAccountRoute, async context => {
    await runOwnerTransaction(database, context.var.session.ownerId, transaction =>
      deleteAccount(jobQueue, transaction, context.req.valid('json').confirmationEmail)
    );
    return context.body(null, 204);
  });

  app.openapi(exportAccountRoute, context =>
    context.body(createAccountArchive(dependencies, context.var.session), 200, {
      'Content-Type': 'application/zip',
      'Content-Disposition': 'attachment; filename="Quotepin-export.zip"',
      // Without this header, @hono/node-server ends a stream that fails at once as a success.
      'Transfer-Encoding': 'chunked',
    })
  );

  app.openapi(listDevicesRoute, async context =>
    context.json({ devices: await listDevices(database, context.var.session) }, 200)
  );

  app.openapi(signOutDeviceRoute, async context => {
    await signOutDevice(database, context.var.session.ownerId, context.req.valid('param').id);
    return context.body(null, 204);
  });
}
