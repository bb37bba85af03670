import { createRoute } from '@hono/zod-openapi';
import {
  analysisResponseSchema,
  createAnalysisRequestSchema,
  idParamsSchema,
} from '@quotepin/contracts';

import { runOwnerTransaction } from '../db/ownerTransaction';
import { analyses } from '../db/tables/analyses';
import type { Dependencies } from '../dependencies';
import {
  type App,
  describeJsonBody,
  describeJsonResponses,
  NO_CONTENT_RESPONSES,
} from '../http/openApi';
import { deleteOwnedRow, requireRow } from '../http/ownedRows';
import { createAnalysisResponse, findAnalysis } from './analysisRows';
import { createAnalysis } from './createAnalysis';

const createAnalysisRoute = createRoute({
  method: 'post',
  path: '/analyses',
  summary: 'Start an analysis of up to 20 files',
  request: { body: describeJsonBody(createAnalysisRequestSchema) },
  responses: describeJsonResponses(analysisResponseSchema),
});

const getAnalysisRoute = createRoute({
  method: 'get',
  path: '/analyses/{id}',
  summary: 'Get an analysis with its citations',
  request: { params: idParamsSchema },
  responses: describeJsonResponses(analysisResponseSchema),
});

const deleteAnalysisRoute = createRoute({
  method: 'delete',
  path: '/analyses/{id}',
  summary: 'Delete an analysis; its run is not refunded',
  request: { params: idParamsSchema },
  responses: NO_CONTENT_RESPONSES,
});

export function registerAnalysisRoutes(app: App, dependencies: Dependencies): void {
  const { database } = dependencies;

  app.openapi(createAnalysisRoute, async context => {
    const analysis = await createAnalysis(
      dependencies,
      context.var.session.ownerId,
      context.req.valid('json')
    );
    return context.json(await createAnalysisResponse(database, analysis), 200);
  });

  app.openapi(getAnalysisRoute, async context => {
    const { id } = context.req.valid('param');
    const analysis = requireRow(
      await findAnalysis(database, context.var.session.ownerId, id),
      'analyses',
      id
    );
    return context.json(await createAnalysisResponse(database, analysis), 200);
  });

  app.openapi(deleteAnalysisRoute, async context => {
    await runOwnerTransaction(database, context.var.session.ownerId, transaction =>
      deleteOwnedRow(transaction, 'analyses', analyses, context.req.valid('param').id)
    );
    return context.body(null, 204);
  });
}
