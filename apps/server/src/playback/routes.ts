import { createRoute } from '@hono/zod-openapi';
import { idParamsSchema } from '@quotepin/contracts';

import { getPlaybackKey } from '../adapters/media-store/mediaKeys';
import type { Dependencies } from '../dependencies';
import { getFile } from '../files/fileRows';
import { ApiError } from '../http/apiError';
import { type App, BINARY_RESPONSES } from '../http/openApi';
import { sendMediaObject } from './sendMediaObject';

const getPlaybackCopyRoute = createRoute({
  method: 'get',
  path: '/files/{id}/playback',
  summary: 'Download the AAC playback copy; supports Range',
  request: { params: idParamsSchema },
  responses: BINARY_RESPONSES,
});

const getOriginalRoute = createRoute({
  method: 'get',
  path: '/files/{id}/original',
  summary: 'Download the uploaded bytes; supports Range',
  request: { params: idParamsSchema },
  responses: BINARY_RESPONSES,
});

export function registerPlaybackRoutes(app: App, { database, mediaStore }: Dependencies): void {
  app.openapi(getPlaybackCopyRoute, async context => {
    const file = await getFile(
      database,
      context.var.session.ownerId,
      context.req.valid('param').id
    );
    if (file.playbackSizeBytes === null)
      throw new ApiError('invalid_file_status', `File ${file.id} has no playback copy`);
    return sendMediaObject(context, mediaStore, {
      key: getPlaybackKey(file),
      sizeBytes: file.playbackSizeBytes,
      contentType: 'audio/mp4',
    });
  });

  app.openapi(getOriginalRoute, async context => {
    const file = await getFile(
      database,
      context.var.session.ownerId,
      context.req.valid('param').id
    );
    if (file.storageKey === null)
      throw new ApiError('invalid_file_status', `File ${file.id} is not uploaded`);
    return sendMediaObject(context, mediaStore, {
      key: file.storageKey,
      sizeBytes: file.sizeBytes,
      contentType: 'application/octet-stream',
    });
  });
}
