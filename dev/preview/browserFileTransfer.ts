import type { FileTransfer, TransferRequest } from '../../apps/mobile/src/native/fileTransfer';
import { readBlob, writeBlob } from './browserFileSystem';

/** Uses XMLHttpRequest, because `fetch` reports no progress. */
function sendRequest(
  { url, headers, signal, onProgress }: TransferRequest,
  body?: Blob
): Promise<{ status: number; blob: Blob }> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open(body ? 'PUT' : 'GET', url);
    request.responseType = 'blob';
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    (body ? request.upload : request).onprogress = (event: ProgressEvent) =>
      onProgress(event.loaded);
    request.onload = () => resolve({ status: request.status, blob: request.response });
    request.onerror = request.onabort = () => reject(new Error(`Transfer failed: ${url}`));
    signal.addEventListener('abort', () => request.abort());
    request.send(body);
  });
}

export const browserFileTransfer: FileTransfer = {
  async uploadRange({ offsetBytes, sizeBytes, ...request }) {
    const range = (await readBlob(request.path)).slice(offsetBytes, offsetBytes + sizeBytes);
    const { status, blob } = await sendRequest(request, range);
    return { status, text: await blob.text() };
  },
  async downloadFile(request) {
    const { status, blob } = await sendRequest(request);
    if (status >= 300) return { status, text: await blob.text() };
    await writeBlob(request.path, blob);
    return { status, text: '' };
  },
};
