import type { CreateFileResponse } from '@quotepin/contracts';
import { getPartCount, getUploadPart, type UploadPart } from '@quotepin/core';
import { difference, range, sumBy } from 'es-toolkit';

import type { SendContext } from './queueOperation';
import { sendParts } from './sendParts';

export async function uploadMissingParts(
  context: SendContext,
  localPath: string,
  { file, partSizeBytes, receivedPartNumbers }: CreateFileResponse
): Promise<void> {
  const { api, signal, status } = context;
  const layout = { sizeBytes: file.sizeBytes, partSizeBytes };
  const missingParts = difference(range(1, getPartCount(layout) + 1), receivedPartNumbers).map(
    partNumber => getUploadPart(layout, partNumber)
  );
  let sentBytes = 0;

  function addProgress(addedBytes: number): void {
    sentBytes += addedBytes;
    status.setState(({ uploadProgress }) => ({
      uploadProgress: { ...uploadProgress, [file.id]: sentBytes / file.sizeBytes },
    }));
  }

  async function sendPart({ partNumber, offsetBytes, sizeBytes }: UploadPart): Promise<void> {
    let reportedBytes = 0;
    function onProgress(partBytes: number): void {
      addProgress(partBytes - reportedBytes);
      reportedBytes = partBytes;
    }
    const path = `/files/${file.id}/parts/${partNumber}`;
    await api.uploadRange({ path, localPath, offsetBytes, sizeBytes, signal, onProgress });
    onProgress(sizeBytes);
    await context.resetAttempts();
  }

  addProgress(file.sizeBytes - sumBy(missingParts, part => part.sizeBytes));
  await sendParts(missingParts, sendPart);
}
