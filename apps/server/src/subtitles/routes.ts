import { createRoute } from '@hono/zod-openapi';
import { idParamsSchema, subtitlesSchema } from '@quotepin/contracts';

import type { Dependencies } from '../dependencies';
import { type App, describeJsonBody, NO_CONTENT_RESPONSES } from '../http/openApi';
import { attachSubtitles } from './attachSubtitles';

const attachSubtitlesRoute = createRoute({
  method: 'put',
  path: '/files/{id}/transcript',
  summary: 'Attach a WebVTT or SRT transcript in place of machine transcription',
  request: { params: idParamsSchema, body: describeJsonBody(subtitlesSchema) },
  responses: NO_CONTENT_RESPONSES,
});

export function registerSubtitleRoutes(app: App, { database }: Dependencies): void {
  app.openapi(attachSubtitlesRoute, async context => {
    await attachSubtitles(
      database,
      context.var.session.ownerId,
      context.req.valid('param').id,
      context.req.valid('json')
    );
    return context.body(null, 204);
  });
}
