import { createRoute } from '@hono/zod-openapi';
import { clipQuerySchema, idParamsSchema } from '@quotepin/contracts';

import { getPlaybackKey } from '../adapters/media-store/mediaKeys';
import type { FileRow } from '../db/tables/files';
import type { Dependencies } from '../dependencies';
import { getFile } from '../files/fileRows';
import { ApiError } from '../http/apiError';
import { type App, BINARY_RESPONSES } from '../http/openApi';
import { cutClip } from './cutClip';
import { type MediaObject, sendMediaObject } from './sendMediaObject';

const getPlaybackCopyRoute = createRoute({
  method: 'get',
  path: '/files/{id}/playback',
  summary: 'Download the AAC playback copy; supports Range',
  request: { params: idParamsSchema },
  responses: BINARY_RESPONSES,
});

const getClipRoute = createRoute({
  method: 'get',
  path: '/files/{id}/clip',
  summary: 'Download 45 s of the playback copy, from startMs',
  request: { params: idParamsSchema, query: clipQuerySchema },
  responses: BINARY_RESPONSES,
});

const getOriginalRoute = createRoute({
  method: 'get',
  path: '/files/{id}/original',
  summary: 'Download the uploaded bytes; supports Range',
  request: { params: idParamsSchema },
  responses: BINARY_RESPONSES,
});

function getPlaybackCopy(file: FileRow): MediaObject {
  if (file.playbackSizeBytes === null)
    throw new ApiError('invalid_file_status', `File ${file.id} has no playback copy`);
  return { key: getPlaybackKey(file), sizeBytes: file.playbackSizeBytes, contentType: 'audio/mp4' };
}

export function registerPlaybackRoutes(app: App, { database, mediaStore }: Dependencies): void {
  app.openapi(getPlaybackCopyRoute, async context => {
    const file = await getFile(
      database,
      context.var.session.ownerId,
      context.req.valid('param').id
    );

    return sendMediaObject(context, mediaStore, getPlaybackCopy(file));
  });

  app.openapi(getClipRoute, async context => {
    const file = await getFile(
      database,
      context.var.session.ownerId,
      context.req.valid('param').id
    );
    const { key, contentType } = getPlaybackCopy(file);
    const clip = await mediaStore.readObjectByPath(key, path =>
      cutClip(path, context.req.valid('query').startMs)
    );
    return context.body(clip, 200, { 'Content-Type': contentType });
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
