import BlobUtil, { type FetchBlobResponse, type StatefulPromise } from 'react-native-blob-util';
import { v4 as createUuid } from 'uuid';

import { withFileSlice } from './fileSliceAdapter';
import type { FileSystem } from './fileSystem';
import type { FileTransfer } from './fileTransfer';

const FIRST_NON_SUCCESS_STATUS = 300;

async function sendRequest(
  signal: AbortSignal,
  startRequest: () => StatefulPromise<FetchBlobResponse>
): Promise<FetchBlobResponse> {
  if (signal.aborted) throw new Error('signal aborted before the transfer started');
  const request = startRequest();
  const cancelRequest = (): void => void request.cancel();
  signal.addEventListener('abort', cancelRequest);
  try {
    return await request;
  } finally {
    signal.removeEventListener('abort', cancelRequest);
  }
}

/** Returns 0 for a chunked response. */
function getContentLength(response: FetchBlobResponse): number {
  return Number(new Headers(response.info().headers).get('Content-Length'));
}

export function createFileTransfer(fileSystem: FileSystem): FileTransfer {
  return {
    uploadRange: ({ url, headers, signal, onProgress, ...range }) =>
      withFileSlice(range, async slicePath => {
        const uploadHeaders = { 'Content-Type': 'application/octet-stream', ...headers };
        // Without `config`, the library passes its whole module object as the request options.
        const response = await sendRequest(signal, () =>
          BlobUtil.config({})
            .fetch('PUT', url, uploadHeaders, BlobUtil.wrap(slicePath))
            .uploadProgress(sentBytes => onProgress(sentBytes))
        );
        return { status: response.info().status, text: await response.text() };
      }),

    async downloadFile({ url, headers, path, signal, onProgress }) {
      // The library also writes error bodies and partial bodies, which must not reach `path`.
      const temporaryPath = `${fileSystem.cacheDirectory}/download-${createUuid()}`;
      try {
        const response = await sendRequest(signal, () =>
          BlobUtil.config({ path: temporaryPath })
            .fetch('GET', url, headers)
            .progress(receivedBytes => onProgress(receivedBytes))
        );
        const { status } = response.info();
        if (status >= FIRST_NON_SUCCESS_STATUS) return { status, text: await response.text() };

        // On iOS, the library ignores write errors such as a full disk.
        const sizeBytes = (await fileSystem.getFileSize(temporaryPath)) ?? 0;
        const expectedBytes = getContentLength(response);
        if (sizeBytes < expectedBytes) {
          throw new Error(`The download wrote ${sizeBytes} of ${expectedBytes} bytes`);
        }
        await fileSystem.moveFile(temporaryPath, path);
        return { status, text: '' };
      } finally {
        await fileSystem.deletePath(temporaryPath);
      }
    },
  };
}
