import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { basename, extname, join } from 'node:path';

import { MAX_SUBTITLE_LENGTH, type Subtitles, subtitlesSchema } from '@quotepin/contracts';
import { formatVtt } from '@quotepin/core';

import { getProfile } from '../account/getAccount';
import { getPlaybackKey } from '../adapters/media-store/mediaKeys';
import type { AdminContext } from '../admin/adminContext';
import type { Database } from '../db/database';
import type { FileRow } from '../db/tables/files';
import { getFile } from '../files/fileRows';
import { ApiError } from '../http/apiError';
import { recordAuditEvent } from '../organizations/auditLog';
import { getCurrentTranscript, listSegments } from '../transcripts/transcriptRows';
import { checkStatusChange, getOrder, setOrderStatus } from './orderRows';

const OWNER_ONLY_FILE_MODE = 0o600;
const UUID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/;

/** Returns the file's current transcript as WebVTT. */
export async function createDraft(database: Database, file: FileRow): Promise<string> {
  const transcript = await getCurrentTranscript(database, file);
  return formatVtt({ segments: await listSegments(database, transcript.id) });
}

async function auditExport(database: Database, { id, ownerId }: FileRow): Promise<void> {
  const { orgId } = await getProfile(database, ownerId);
  await recordAuditEvent(
    database,
    { ownerId, orgId },
    { action: 'export', operation: 'export-order', resourceIds: [id] }
  );
}

/**
 * Writes a paid order's audio and draft, marks it `in_review`, and returns the paths. They are named
 * by the order id, and the audio is the playback copy, so the reviewer sees no title and no video.
 */
export async function exportOrder(
  { database, mediaStore }: AdminContext,
  orderId: string,
  outputDirectory: string
): Promise<string[]> {
  const order = await getOrder(database, orderId);
  checkStatusChange(order, 'in_review');
  const file = await getFile(database, order.ownerId, order.fileId);
  if (file.deletedAt)
    throw new ApiError('file_not_reviewable', `The file of order ${orderId} is in the trash`);

  const audioPath = join(outputDirectory, `${order.id}.m4a`);
  const draftPath = join(outputDirectory, `${order.id}.vtt`);
  await mkdir(outputDirectory, { recursive: true });
  await auditExport(database, file);
  await writeFile(audioPath, await mediaStore.readObject(getPlaybackKey(file)), {
    mode: OWNER_ONLY_FILE_MODE,
  });
  // `wx` keeps an existing draft, which can already hold the reviewer's corrections.
  await writeFile(draftPath, await createDraft(database, file), {
    mode: OWNER_ONLY_FILE_MODE,
    flag: 'wx',
  });
  await setOrderStatus(database, orderId, 'in_review');
  return [audioPath, draftPath];
}

/** Refuses a file that is named after another order, whose text would reach the wrong user. */
export async function readCorrectedDraft(orderId: string, path: string): Promise<Subtitles> {
  const fileName = basename(path).toLowerCase();
  const namedOrderId = fileName.match(UUID_PATTERN)?.[0];
  if (namedOrderId && namedOrderId !== orderId)
    throw new ApiError(
      'invalid_subtitles',
      `${path} is named after order ${namedOrderId}; expected ${orderId}`
    );

  const { data: subtitles } = subtitlesSchema.safeParse({
    format: extname(fileName).slice(1),
    content: await readFile(path, 'utf8'),
  });
  if (!subtitles)
    throw new ApiError(
      'invalid_subtitles',
      `${path} must be a .vtt or .srt file in UTF-8, of up to ${MAX_SUBTITLE_LENGTH} characters`
    );
  return subtitles;
}
