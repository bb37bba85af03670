import { createRoute } from '@hono/zod-openapi';
import {
  createFileRequestSchema,
  createFileResponseSchema,
  fileResponseSchema,
  idParamsSchema,
  partParamsSchema,
} from '@quotepin/contracts';

import { runOwnerTransaction } from '../db/ownerTransaction';
import type { Dependencies } from '../dependencies';
import {
  type App,
  describeJsonBody,
  describeJsonResponses,
  NO_CONTENT_RESPONSES,
} from '../http/openApi';
import { completeUpload } from './completeUpload';
import { createFileResponse, getFile } from './fileRows';
import { receivePart } from './receivePart';
import { startUpload } from './startUpload';

const startUploadRoute = createRoute({
  method: 'post',
  path: '/files',
  summary: 'Create a file, or resume its upload',
  request: { body: describeJsonBody(createFileRequestSchema) },
  responses: describeJsonResponses(createFileResponseSchema),
});

const putPartRoute = createRoute({
  method: 'put',
  path: '/files/{id}/parts/{n}',
  summary: 'Upload part n, counted from 1; every part but the last has partSizeBytes bytes',
  request: {
    params: partParamsSchema,
    body: {
      content: { 'application/octet-stream': { schema: { type: 'string', format: 'binary' } } },
    },
  },
  responses: NO_CONTENT_RESPONSES,
});

const completeUploadRoute = createRoute({
  method: 'post',
  path: '/files/{id}/complete',
  summary: 'Assemble the parts and start transcription',
  request: { params: idParamsSchema },
  responses: describeJsonResponses(fileResponseSchema),
});

export function registerUploadRoutes(app: App, dependencies: Dependencies): void {
  const { database } = dependencies;

  app.openapi(startUploadRoute, async context => {
    const response = await runOwnerTransaction(database, context.var.session.ownerId, transaction =>
      startUpload(transaction, context.req.valid('json'))
    );
    return context.json(response, 200);
  });

  app.openapi(putPartRoute, async context => {
    const { id, n: partNumber } = context.req.valid('param');
    const file = await getFile(database, context.var.session.ownerId, id);
    await receivePart(dependencies, file, partNumber, context.env.incoming);
    return context.body(null, 204);
  });

  app.openapi(completeUploadRoute, async context => {
    const file = await completeUpload(
      dependencies,
      context.var.session.ownerId,
      context.req.valid('param').id
    );
    return context.json(createFileResponse(file), 200);
  });
}
