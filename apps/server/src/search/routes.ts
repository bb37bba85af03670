import { createRoute } from '@hono/zod-openapi';
import {
  fileSearchRequestSchema,
  idParamsSchema,
  searchHitPageSchema,
  searchRequestSchema,
  searchResponseSchema,
} from '@quotepin/contracts';

import type { Dependencies } from '../dependencies';
import { getFile } from '../files/fileRows';
import { type App, describeJsonResponses } from '../http/openApi';
import { searchFile } from './searchFile';
import { searchLibrary } from './searchLibrary';

const searchLibraryRoute = createRoute({
  method: 'get',
  path: '/search',
  summary: 'Search titles and transcripts',
  request: { query: searchRequestSchema },
  responses: describeJsonResponses(searchResponseSchema),
});

const searchFileRoute = createRoute({
  method: 'get',
  path: '/files/{id}/search',
  summary: 'List every hit in one transcript',
  request: { params: idParamsSchema, query: fileSearchRequestSchema },
  responses: describeJsonResponses(searchHitPageSchema),
});

export function registerSearchRoutes(app: App, { database }: Dependencies): void {
  app.openapi(searchLibraryRoute, async context => {
    const { ownerId } = context.var.session;
    return context.json(await searchLibrary(database, ownerId, context.req.valid('query')), 200);
  });

  app.openapi(searchFileRoute, async context => {
    const { ownerId } = context.var.session;
    const file = await getFile(database, ownerId, context.req.valid('param').id);
    return context.json(await searchFile(database, file, context.req.valid('query')), 200);
  });
}
