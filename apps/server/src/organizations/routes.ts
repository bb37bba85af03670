import { createRoute } from '@hono/zod-openapi';
import { idParamsSchema, recordExportRequestSchema } from '@quotepin/contracts';

import { runOwnerTransaction } from '../db/ownerTransaction';
import { recordMutation } from '../db/syncRecords';
import type { Dependencies } from '../dependencies';
import { getFile } from '../files/fileRows';
import { type App, describeJsonBody, NO_CONTENT_RESPONSES } from '../http/openApi';
import { recordAuditEvent } from './auditLog';

export const RECORD_EXPORT_OPERATION = 'POST /files/:id/exports';

const recordExportRoute = createRoute({
  method: 'post',
  path: '/files/{id}/exports',
  summary: "Record in the organization's audit log that a device exported a file",
  request: { params: idParamsSchema, body: describeJsonBody(recordExportRequestSchema) },
  responses: NO_CONTENT_RESPONSES,
});

export function registerOrganizationRoutes(app: App, { database }: Dependencies): void {
  app.openapi(recordExportRoute, async context => {
    const { session } = context.var;
    const fileId = context.req.valid('param').id;
    await runOwnerTransaction(database, session.ownerId, async transaction => {
      await getFile(transaction.database, session.ownerId, fileId);
      if (!(await recordMutation(transaction, context.req.valid('json').mutationId))) return;
      await recordAuditEvent(transaction.database, session, {
        action: 'export',
        operation: RECORD_EXPORT_OPERATION,
        resourceIds: [fileId],
      });
    });
    return context.body(null, 204);
  });
}
