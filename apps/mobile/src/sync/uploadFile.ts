import type { MediaFile } from '@quotepin/contracts';
import { omit } from 'es-toolkit';

import { postComplete, postFile, putSubtitles } from '../api/fileApi';
import { AppError } from '../appError';
import type { FileDraft } from './fileDraft';
import type { SendContext } from './queueOperation';
import { uploadMissingParts } from './uploadMissingParts';

async function sendDraft(
  context: SendContext,
  { file, localUri, subtitles }: FileDraft
): Promise<MediaFile> {
  const { api, device, signal, storage } = context;
  const localPath = storage.resolveUri(localUri);
  const sizeBytes = await device.fileSystem.getFileSize(localPath);
  if (sizeBytes === null) throw new AppError('local_media_missing');
  if (sizeBytes === 0) throw new AppError('file_empty');

  const sha256 = await device.fileSystem.hashFile(localPath);
  const upload = await postFile(
    api,
    { ...file, sizeBytes, sha256, hasTranscript: subtitles !== undefined },
    signal
  );
  // The response to an earlier `complete` was lost.
  if (upload.file.storageKey) return upload.file;

  if (subtitles) {
    const content = await device.fileSystem.readText(storage.resolveUri(subtitles.uri));
    await putSubtitles(api, file.id, { format: subtitles.format, content }, signal);
  }
  await uploadMissingParts(context, localPath, upload);
  return postComplete(api, file.id, signal);
}

/** Sends the parts that the server lacks. It resolves only when the server has verified the SHA-256. */
export async function uploadFile(context: SendContext, draft: FileDraft): Promise<MediaFile> {
  const { device, status, storage, t } = context;
  const endBackgroundTask = await device.backgroundExecution.beginTask({
    kind: 'upload',
    title: t('library.uploadNotificationTitle'),
    description: t('library.uploadNotificationText'),
  });
  try {
    const file = await sendDraft(context, draft);
    if (draft.subtitles)
      await device.fileSystem.deletePath(storage.resolveUri(draft.subtitles.uri));
    return file;
  } finally {
    status.setState(({ uploadProgress }) => ({
      uploadProgress: omit(uploadProgress, [draft.file.id]),
    }));
    await endBackgroundTask();
  }
}
