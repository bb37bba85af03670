import { MAX_SUBTITLE_LENGTH, type Subtitles, subtitlesSchema } from '@quotepin/contracts';
import { v4 as createUuid } from 'uuid';

import { AppError } from '../appError';
import type { PickedFile } from '../native/filePicker';
import type { SyncContext } from '../sync/syncContext';
import { getExtension } from './describePickedFile';

export interface AttachedSubtitles extends Subtitles {
  fileName: string;
}

export async function readSubtitles(
  { device: { fileSystem }, storage }: SyncContext,
  pickedFile: PickedFile
): Promise<AttachedSubtitles> {
  const { name: fileName, sizeBytes } = pickedFile;
  const { data: format } = subtitlesSchema.shape.format.safeParse(getExtension(fileName));
  if (!fileName || !format || (sizeBytes ?? 0) > MAX_SUBTITLE_LENGTH)
    throw new AppError('not_subtitles');

  const path = await storage.createCachePath(`${createUuid()}.${format}`);
  await pickedFile.copyTo(path);
  try {
    return {
      fileName,
      ...subtitlesSchema.parse({ format, content: await fileSystem.readText(path) }),
    };
  } catch {
    throw new AppError('subtitles_not_utf8');
  } finally {
    await fileSystem.deletePath(path);
  }
}
