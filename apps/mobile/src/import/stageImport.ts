import { MAX_FILE_DURATION_SEC, MAX_FILE_SIZE_BYTES } from '@quotepin/contracts';
import { v4 as createUuid } from 'uuid';

import { AppError } from '../appError';
import { createFileDraft } from '../library/createFileDraft';
import type { PickedFile } from '../native/filePicker';
import type { FileDraft } from '../sync/fileDraft';
import type { SyncContext } from '../sync/syncContext';
import { describePickedFile } from './describePickedFile';

export interface StagedImport {
  draft: FileDraft;
  stagedPath: string;
}

function checkMediaLimits({
  sizeBytes,
  durationSec,
}: Pick<PickedFile, 'sizeBytes' | 'durationSec'>): void {
  if ((sizeBytes ?? 0) > MAX_FILE_SIZE_BYTES) throw new AppError('file_too_large');
  if ((durationSec ?? 0) > MAX_FILE_DURATION_SEC) throw new AppError('file_too_long');
}

/** Checks a picked file and copies it to the cache, where it waits for Name & Save. */
export async function stageImport(
  context: SyncContext,
  pickedFile: PickedFile
): Promise<StagedImport> {
  const { device, storage, t } = context;
  const { title, mediaType, extension } = describePickedFile(pickedFile);
  checkMediaLimits(pickedFile);
  if ((pickedFile.sizeBytes ?? 0) > (await device.fileSystem.getFreeBytes()))
    throw new AppError('device_storage_full');

  const stagedPath = await storage.createCachePath(`${createUuid()}.${extension}`);
  try {
    await pickedFile.copyTo(stagedPath);
    const sizeBytes = await device.fileSystem.getFileSize(stagedPath);
    if (!sizeBytes) throw new AppError('file_empty');
    const durationSec = Math.round(
      pickedFile.durationSec ?? (await readDurationSec(context, stagedPath))
    );
    checkMediaLimits({ sizeBytes, durationSec });
    const fields = {
      title: title || t('import.defaultTitle'),
      mediaType,
      source: 'imported',
      durationSec,
      sizeBytes,
    } as const;
    return { draft: await createFileDraft(context, fields, extension), stagedPath };
  } catch (error) {
    await device.fileSystem.deletePath(stagedPath);
    throw error;
  }
}

/** Returns 0 when the duration is unknown. The server then applies the limits after decoding. */
async function readDurationSec({ device }: SyncContext, path: string): Promise<number> {
  // These formats store no duration. A player estimates it from the first frames, and can be several times off.
  if (/\.(mp3|aac|media)$/.test(path)) return 0;
  return ((await device.audioPlayer.readDurationMs(path)) ?? 0) / 1000;
}
