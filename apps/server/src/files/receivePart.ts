import type { Readable } from 'node:stream';

import { getPartCount, getUploadPart, type UploadPart } from '@quotepin/core';
import { and, eq } from 'drizzle-orm';

import { getOriginalKey } from '../adapters/media-store/mediaKeys';
import { type FileRow, uploadParts } from '../db/tables/files';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';

/** Yields the chunks of `body`, and throws before any byte past the end of `part` is written. */
async function* readPartBody(body: Readable, part: UploadPart): AsyncGenerator<Uint8Array> {
  let receivedBytes = 0;
  // Destroying the request would close the socket before the refusal is sent.
  for await (const chunk of body.iterator({
    destroyOnReturn: false,
  }) as AsyncIterable<Uint8Array>) {
    receivedBytes += chunk.length;
    if (receivedBytes > part.sizeBytes) break;
    yield chunk;
  }
  if (receivedBytes !== part.sizeBytes) {
    throw new ApiError(
      'invalid_part',
      `Part ${part.partNumber} must have exactly ${part.sizeBytes} bytes`
    );
  }
}

/** Streams one part to the media store. A part that was already received is left unchanged. */
export async function receivePart(
  { database, mediaStore }: Dependencies,
  file: FileRow,
  partNumber: number,
  body: Readable
): Promise<void> {
  if (file.status === 'local')
    throw new ApiError('invalid_file_status', `File ${file.id} has no active upload`);
  const partCount = getPartCount(file);
  if (partNumber > partCount)
    throw new ApiError(
      'invalid_part',
      `Part number ${partNumber} exceeds the part count ${partCount}`
    );

  const isSamePart = and(eq(uploadParts.fileId, file.id), eq(uploadParts.partNumber, partNumber));
  if (file.storageKey || (await database.$count(uploadParts, isSamePart)) > 0) return;

  const part = getUploadPart(file, partNumber);
  await mediaStore.writePart(getOriginalKey(file), part, readPartBody(body, part));
  await database.insert(uploadParts).values({ fileId: file.id, partNumber }).onConflictDoNothing();
}
