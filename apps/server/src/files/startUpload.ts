import {
  type CreateFileRequest,
  type CreateFileResponse,
  MAX_FILE_DURATION_SEC,
  MAX_FILE_SIZE_BYTES,
} from '@quotepin/contracts';
import { getBillableMinutes, getPartCount } from '@quotepin/core';
import { eq } from 'drizzle-orm';
import { clamp, range } from 'es-toolkit';

import type { Database } from '../db/database';
import type { OwnerTransaction } from '../db/ownerTransaction';
import { type FileRow, uploadParts } from '../db/tables/files';
import { ApiError } from '../http/apiError';
import { hasMinutesForFile } from '../usage/usageLedger';
import { createFileResponse, findFile, insertFile, type NewFile, updateFile } from './fileRows';

const MIN_PART_SIZE_BYTES = 512 * 1024;
const MAX_PART_SIZE_BYTES = 8 * 1024 * 1024;
const TARGET_PART_COUNT = 512;

/** A recording (at most about 220 MB) has the smallest parts, so a weak signal loses little. */
function choosePartSize(sizeBytes: number): number {
  const powerOfTwo = 2 ** Math.ceil(Math.log2(sizeBytes / TARGET_PART_COUNT));
  return clamp(powerOfTwo, MIN_PART_SIZE_BYTES, MAX_PART_SIZE_BYTES);
}

async function checkUploadLimits(
  transaction: OwnerTransaction,
  request: CreateFileRequest
): Promise<void> {
  const { id, sizeBytes, hasTranscript } = request;
  const durationSec = request.durationSec ?? 0;
  if (sizeBytes > MAX_FILE_SIZE_BYTES) {
    throw new ApiError(
      'file_too_large',
      `sizeBytes ${sizeBytes} exceeds the limit of ${MAX_FILE_SIZE_BYTES}`
    );
  }
  if (durationSec > MAX_FILE_DURATION_SEC) {
    throw new ApiError(
      'file_too_long',
      `durationSec ${durationSec} exceeds the limit of ${MAX_FILE_DURATION_SEC}`
    );
  }
  const minutes = getBillableMinutes(Math.round(durationSec));
  if (!hasTranscript && !(await hasMinutesForFile(transaction, id, minutes))) {
    throw new ApiError(
      'minutes_exhausted',
      `The plan has fewer than ${minutes} minutes left this month`
    );
  }
}

async function createUploadingFile(
  transaction: OwnerTransaction,
  request: CreateFileRequest
): Promise<FileRow> {
  const existingFile = await findFile(transaction.database, transaction.owner.id, request.id);
  if (existingFile && existingFile.status !== 'local') {
    if (existingFile.sizeBytes !== request.sizeBytes) {
      throw new ApiError(
        'invalid_request',
        `File ${request.id} was created with sizeBytes ${existingFile.sizeBytes}`
      );
    }
    return existingFile;
  }

  await checkUploadLimits(transaction, request);
  const newFile: NewFile = {
    id: request.id,
    title: request.title,
    tag: request.tag || null,
    language: request.language,
    speakerCount: request.speakerCount,
    mediaType: request.mediaType,
    source: request.source,
    durationSec: Math.round(request.durationSec ?? 0),
    sizeBytes: request.sizeBytes,
    partSizeBytes: choosePartSize(request.sizeBytes),
    expectedSha256: request.sha256,
    status: 'uploading',
    // A date in the future would postpone an organization's retention.
    createdAt:
      request.createdAt && new Date(request.createdAt) < new Date() ? request.createdAt : undefined,
  };
  // A `local` row comes from live transcription or from an abandoned upload.
  return existingFile
    ? updateFile(transaction, request.id, newFile)
    : insertFile(transaction, newFile);
}

async function listReceivedPartNumbers(database: Database, file: FileRow): Promise<number[]> {
  if (file.storageKey) return range(1, getPartCount(file) + 1);
  const parts = await database
    .select()
    .from(uploadParts)
    .where(eq(uploadParts.fileId, file.id))
    .orderBy(uploadParts.partNumber);
  return parts.map(part => part.partNumber);
}

/** Creates the file, or reports the state of its upload when the request is repeated. */
export async function startUpload(
  transaction: OwnerTransaction,
  request: CreateFileRequest
): Promise<CreateFileResponse> {
  const file = await createUploadingFile(transaction, request);
  return {
    ...createFileResponse(file),
    partSizeBytes: file.partSizeBytes,
    receivedPartNumbers: await listReceivedPartNumbers(transaction.database, file),
  };
}
