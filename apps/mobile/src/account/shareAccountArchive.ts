import { isNotNull, sum } from 'drizzle-orm';

import { downloadAccountArchive } from '../api/accountApi';
import { AppError } from '../appError';
import type { FileSystem } from '../native/fileSystem';
import { files } from '../storage/schema';
import type { SyncContext } from '../sync/syncContext';

const ARCHIVE_FILE_NAME = 'Quotepin-export.zip';
/** A ZIP archive without a comment ends with this record. */
const END_RECORD = { signature: [0x50, 0x4b, 0x05, 0x06], sizeBytes: 22 };

async function checkFreeStorage({ database, device }: SyncContext): Promise<void> {
  const [originals] = await database.read(queries =>
    queries
      .select({ sizeBytes: sum(files.sizeBytes) })
      .from(files)
      .where(isNotNull(files.storageKey))
  );
  if (Number(originals?.sizeBytes) > (await device.fileSystem.getFreeBytes()))
    throw new AppError('device_storage_full');
}

/** The archive has no Content-Length, and iOS does not report a download that filled the disk. */
async function checkArchiveEnd(fileSystem: FileSystem, path: string): Promise<void> {
  const { signature, sizeBytes } = END_RECORD;
  const offsetBytes = Math.max(0, ((await fileSystem.getFileSize(path)) ?? 0) - sizeBytes);
  const bytes = await fileSystem.readRange(path, offsetBytes, signature.length);
  if (signature.some((byte, index) => bytes[index] !== byte))
    throw new AppError('export_incomplete');
}

/** Downloads everything that the server holds for the account, and opens the share sheet on it. */
export async function shareAccountArchive(
  context: SyncContext,
  signal: AbortSignal
): Promise<void> {
  const { api, device, storage } = context;
  const path = await storage.createCachePath(ARCHIVE_FILE_NAME);
  await device.fileSystem.deletePath(path);
  await checkFreeStorage(context);
  const releaseWakeLock = device.wakeLock.acquireLock();
  await downloadAccountArchive(api, path, signal).finally(releaseWakeLock);
  await checkArchiveEnd(device.fileSystem, path);
  await device.shareSheet.shareFile(path, 'application/zip');
}
