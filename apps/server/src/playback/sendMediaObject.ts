import { Readable } from 'node:stream';

import type { Context } from 'hono';
import parseRange from 'range-parser';

import type { MediaStore } from '../adapters/media-store/mediaStore';
import { ApiError } from '../http/apiError';

const UNSATISFIABLE_RANGE = -1;

export interface MediaObject {
  key: string;
  sizeBytes: number;
  contentType: string;
}

/** Streams a stored object, or the one byte range of it that the Range header names. */
export async function sendMediaObject(
  context: Context,
  mediaStore: MediaStore,
  { key, sizeBytes, contentType }: MediaObject
): Promise<Response> {
  const ranges = parseRange(sizeBytes, context.req.header('Range') ?? '', { combine: true });
  if (ranges === UNSATISFIABLE_RANGE) {
    context.header('Content-Range', `bytes */${sizeBytes}`);
    throw new ApiError(
      'invalid_range',
      `The Range header lies outside the ${sizeBytes} bytes of the media`
    );
  }
  // HTTP lets a server answer a malformed or multipart range with the whole object.
  const range = Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
  const status = range ? 206 : 200;
  const headers = {
    'Accept-Ranges': 'bytes',
    'Content-Type': contentType,
    'Content-Length': String(range ? range.end - range.start + 1 : sizeBytes),
    ...(range && { 'Content-Range': `bytes ${range.start}-${range.end}/${sizeBytes}` }),
  };
  // Hono discards the body of a HEAD response without closing its stream.
  if (context.req.method === 'HEAD') return context.body(null, status, headers);
  return context.body(Readable.toWeb(await mediaStore.readObject(key, range)), status, headers);
}
