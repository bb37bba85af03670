import { createRoute } from '@hono/zod-openapi';
import {
  fileResponseSchema,
  idParamsSchema,
  mutationQuerySchema,
  updateFileRequestSchema,
} from '@quotepin/contracts';
import { sql } from 'drizzle-orm';

import { files } from '../db/tables/files';
import type { Dependencies } from '../dependencies';
import { type App, describeJsonBody, describeJsonResponses } from '../http/openApi';
import { createFileResponse, getFile } from './fileRows';
import { mutateFile } from './mutateFile';

const getFileRoute = createRoute({
  method: 'get',
  path: '/files/{id}',
  summary: 'Get a file, also from the trash',
  request: { params: idParamsSchema },
  responses: describeJsonResponses(fileResponseSchema),
});

const updateFileRoute = createRoute({
  method: 'patch',
  path: '/files/{id}',
  summary: 'Change the title or the tag',
  request: { params: idParamsSchema, body: describeJsonBody(updateFileRequestSchema) },
  responses: describeJsonResponses(fileResponseSchema),
});

const trashFileRoute = createRoute({
  method: 'delete',
  path: '/files/{id}',
  summary: 'Move a file to the trash',
  request: { params: idParamsSchema, query: mutationQuerySchema },
  responses: describeJsonResponses(fileResponseSchema),
});

const restoreFileRoute = createRoute({
  method: 'post',
  path: '/files/{id}/restore',
  summary: 'Restore a file from the trash',
  request: { params: idParamsSchema, query: mutationQuerySchema },
  responses: describeJsonResponses(fileResponseSchema),
});

export function registerFileRoutes(app: App, { database }: Dependencies): void {
  app.openapi(getFileRoute, async context => {
    const file = await getFile(
      database,
      context.var.session.ownerId,
      context.req.valid('param').id
    );
    return context.json(createFileResponse(file), 200);
  });

  app.openapi(updateFileRoute, async context => {
    const { mutationId, title, tag } = context.req.valid('json');
    const file = await mutateFile(database, context.var.session.ownerId, {
      fileId: context.req.valid('param').id,
      mutationId,
      changes: { title, tag: tag === '' ? null : tag },
    });
    return context.json(createFileResponse(file), 200);
  });

  app.openapi(trashFileRoute, async context => {
    const file = await mutateFile(database, context.var.session.ownerId, {
      fileId: context.req.valid('param').id,
      mutationId: context.req.valid('query').mutationId,
      changes: { deletedAt: sql`coalesce(${files.deletedAt}, now())` },
    });
    return context.json(createFileResponse(file), 200);
  });

  app.openapi(restoreFileRoute, async context => {
    const file = await mutateFile(database, context.var.session.ownerId, {
      fileId: context.req.valid('param').id,
      mutationId: context.req.valid('query').mutationId,
      changes: { deletedAt: null },
    });
    return context.json(createFileResponse(file), 200);
  });
}
