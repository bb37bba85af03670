import type { FailureCode, MediaFile } from '@quotepin/contracts';

import type { AppErrorCode } from '../appError';
import type { QueueItem } from '../sync/queueOperation';

/** A file's status as this device sees it: the server's status combined with the local upload. */
export type FileState =
  | { kind: 'local' | 'remote' | 'uploaded' | 'outOfMinutes' | 'ready' }
  | { kind: 'uploading' | 'transcribing'; fraction: number }
  | { kind: 'uploadFailed'; errorCode: AppErrorCode }
  | { kind: 'failed'; failureCode: FailureCode };

export function getFileState(
  file: MediaFile,
  uploadItem: QueueItem | undefined,
  uploadFraction?: number
): FileState {
  switch (file.status) {
    case 'local':
    case 'uploading':
      if (!uploadItem) return { kind: file.changeSequence === 0 ? 'uploaded' : 'remote' };
      if (uploadItem.state === 'overQuota') return { kind: 'outOfMinutes' };
      if (uploadItem.state === 'failed')
        return { kind: 'uploadFailed', errorCode: uploadItem.errorCode ?? 'unknown' };
      return uploadFraction === undefined
        ? { kind: 'local' }
        : { kind: 'uploading', fraction: uploadFraction };
    case 'uploaded':
      return { kind: file.isWaitingForMinutes ? 'outOfMinutes' : 'uploaded' };
    case 'transcribing':
      return { kind: 'transcribing', fraction: file.progress };
    case 'ready':
      return { kind: 'ready' };
    case 'failed':
      return { kind: 'failed', failureCode: file.failureCode ?? 'processing_failed' };
  }
}
