import { createRoute } from '@hono/zod-openapi';
import { idParamsSchema } from '@quotepin/contracts';

import { runOwnerTransaction } from '../db/ownerTransaction';
import type { Dependencies } from '../dependencies';
import { getFile } from '../files/fileRows';
import { ApiError } from '../http/apiError';
import { type App, NO_CONTENT_RESPONSES } from '../http/openApi';
import { purgeFile } from './purgeFile';

const purgeFileRoute = createRoute({
  method: 'post',
  path: '/files/{id}/purge',
  summary: 'Permanently delete a file that is in the trash',
  request: { params: idParamsSchema },
  responses: NO_CONTENT_RESPONSES,
});

export function registerPurgeRoutes(app: App, { database, jobQueue }: Dependencies): void {
  app.openapi(purgeFileRoute, async context => {
    const { ownerId } = context.var.session;
    await runOwnerTransaction(database, ownerId, async transaction => {
      const file = await getFile(transaction.database, ownerId, context.req.valid('param').id);
      if (!file.deletedAt)
        throw new ApiError('invalid_file_status', `File ${file.id} is not in the trash`);
      await purgeFile(jobQueue, transaction, file);
    });
    return context.body(null, 204);
  });
}
