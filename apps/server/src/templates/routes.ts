import { createRoute } from '@hono/zod-openapi';
import {
  idParamsSchema,
  saveTemplateRequestSchema,
  templateListResponseSchema,
  templateResponseSchema,
} from '@quotepin/contracts';

import { runOwnerTransaction } from '../db/ownerTransaction';
import { templates } from '../db/tables/templates';
import type { Dependencies } from '../dependencies';
import {
  type App,
  describeJsonBody,
  describeJsonResponses,
  NO_CONTENT_RESPONSES,
} from '../http/openApi';
import { deleteOwnedRow } from '../http/ownedRows';
import { listTemplates, saveTemplate } from './templateRows';

const listTemplatesRoute = createRoute({
  method: 'get',
  path: '/templates',
  summary: "List the built-in templates and the user's own",
  responses: describeJsonResponses(templateListResponseSchema),
});

const saveTemplateRoute = createRoute({
  method: 'put',
  path: '/templates/{id}',
  summary: "Create or replace one of the user's templates",
  request: { params: idParamsSchema, body: describeJsonBody(saveTemplateRequestSchema) },
  responses: describeJsonResponses(templateResponseSchema),
});

const deleteTemplateRoute = createRoute({
  method: 'delete',
  path: '/templates/{id}',
  summary: "Delete one of the user's templates",
  request: { params: idParamsSchema },
  responses: NO_CONTENT_RESPONSES,
});

export function registerTemplateRoutes(app: App, { database }: Dependencies): void {
  app.openapi(listTemplatesRoute, async context =>
    context.json({ templates: await listTemplates(database, context.var.session.ownerId) }, 200)
  );

  app.openapi(saveTemplateRoute, async context => {
    const { mutationId, ...content } = context.req.valid('json');
    const template = await runOwnerTransaction(database, context.var.session.ownerId, transaction =>
      saveTemplate(transaction, context.req.valid('param').id, content, mutationId)
    );
    return context.json({ template }, 200);
  });

  app.openapi(deleteTemplateRoute, async context => {
    await runOwnerTransaction(database, context.var.session.ownerId, transaction =>
      deleteOwnedRow(transaction, 'templates', templates, context.req.valid('param').id)
    );
    return context.body(null, 204);
  });
}
