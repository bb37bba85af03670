import { getPartCount } from '@quotepin/core';
import { eq } from 'drizzle-orm';

import { getOriginalKey } from '../adapters/media-store/mediaKeys';
import { runOwnerTransaction } from '../db/ownerTransaction';
import { type FileRow, uploadParts } from '../db/tables/files';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import { enqueueDecodeMedia } from '../jobs/enqueueDecodeMedia';
import { getFile, updateFile } from './fileRows';

/** Assembles the parts into the original and starts transcription. Safe to repeat. */
export async function completeUpload(
  { database, jobQueue, mediaStore }: Dependencies,
  ownerId: string,
  fileId: string
): Promise<FileRow> {
  // Counted before the file is read: a concurrent `complete` deletes the part rows.
  const receivedCount = await database.$count(uploadParts, eq(uploadParts.fileId, fileId));
  const file = await getFile(database, ownerId, fileId);
  if (file.storageKey) return file;
  if (file.status === 'local')
    throw new ApiError('invalid_file_status', `File ${fileId} has no active upload`);
  if (receivedCount < getPartCount(file)) {
    throw new ApiError(
      'upload_incomplete',
      `Received ${receivedCount} of ${getPartCount(file)} parts`
    );
  }

  const storageKey = getOriginalKey(file);
  const sha256 = await mediaStore.assembleParts(storageKey, file);
  if (file.expectedSha256 && file.expectedSha256 !== sha256) {
    await database.delete(uploadParts).where(eq(uploadParts.fileId, fileId));
    throw new ApiError(
      'checksum_mismatch',
      `The upload has SHA-256 ${sha256}; send every part again`
    );
  }

  const uploadedFile = await runOwnerTransaction(database, ownerId, async transaction => {
    const currentFile = await getFile(transaction.database, ownerId, fileId);
    if (currentFile.storageKey) return currentFile;
    await transaction.database.delete(uploadParts).where(eq(uploadParts.fileId, fileId));
    await enqueueDecodeMedia(jobQueue, transaction, currentFile);
    return updateFile(transaction, fileId, { status: 'uploaded', storageKey, sha256 });
  });
  await mediaStore.deleteParts(storageKey);
  return uploadedFile;
}
