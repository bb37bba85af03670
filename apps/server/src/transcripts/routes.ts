import { createRoute } from '@hono/zod-openapi';
import { idParamsSchema, transcriptResponseSchema } from '@quotepin/contracts';

import type { Dependencies } from '../dependencies';
import { getFile } from '../files/fileRows';
import { ApiError } from '../http/apiError';
import { type App, describeJsonResponses } from '../http/openApi';
import { findCurrentTranscript, listSegments } from './transcriptRows';

const getTranscriptRoute = createRoute({
  method: 'get',
  path: '/files/{id}/transcript',
  summary: 'Get the current transcript with its segments',
  request: { params: idParamsSchema },
  responses: describeJsonResponses(transcriptResponseSchema),
});

export function registerTranscriptRoutes(app: App, { database }: Dependencies): void {
  app.openapi(getTranscriptRoute, async context => {
    const file = await getFile(
      database,
      context.var.session.ownerId,
      context.req.valid('param').id
    );
    const transcript = await findCurrentTranscript(database, file);
    if (!transcript)
      throw new ApiError(
        'transcript_not_ready',
        `File ${file.id} has status ${file.status} and no transcript`
      );
    const segments = await listSegments(database, transcript.id);
    return context.json(transcriptResponseSchema.parse({ transcript, segments }), 200);
  });
}
