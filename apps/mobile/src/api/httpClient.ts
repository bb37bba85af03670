import { errorResponseSchema } from '@quotepin/contracts';
import { attempt } from 'es-toolkit';
import type { z } from 'zod';

import { AppError } from '../appError';
import type { Device } from '../native/device';
import type { TransferResponse } from '../native/fileTransfer';

const DEFAULT_TIMEOUT_MS = 30_000;

export interface RequestOptions {
  signal?: AbortSignal;
  /** The request is aborted after this long without progress. */
  timeoutMs?: number;
}

export interface JsonRequest<T> extends RequestOptions {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  body?: unknown;
  /** `z.void()` for a route without a response body. */
  responseSchema: z.ZodType<T>;
}

export interface DownloadRequest extends RequestOptions {
  path: string;
  localPath: string;
  onProgress?(transferredBytes: number): void;
}

export interface UploadRequest extends DownloadRequest {
  offsetBytes: number;
  sizeBytes: number;
}

/** Each call rejects with an AppError: the API's error code, or `network_unavailable`. */
export interface HttpClient {
  sendJson<T>(request: JsonRequest<T>): Promise<T>;
  uploadRange(request: UploadRequest): Promise<void>;
  downloadFile(request: DownloadRequest): Promise<void>;
}

export interface HttpClientOptions {
  device: Device;
  serverUrl: string;
  accessToken?: string;
  /** Aborts every request of this client. */
  signal?: AbortSignal;
}

type SendRequest = (signal: AbortSignal, restartTimeout: () => void) => Promise<TransferResponse>;

async function sendWithTimeout(
  signals: (AbortSignal | undefined)[],
  timeoutMs: number,
  sendRequest: SendRequest
): Promise<TransferResponse> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let timer = setTimeout(abortRequest, timeoutMs);
  const restartTimeout = (): void => {
    clearTimeout(timer);
    timer = setTimeout(abortRequest, timeoutMs);
  };
  for (const signal of signals) signal?.addEventListener('abort', abortRequest);
  try {
    if (signals.some(signal => signal?.aborted)) throw new Error('The request was aborted');
    return await sendRequest(controller.signal, restartTimeout);
  } catch (error) {
    throw new AppError('network_unavailable', String(error));
  } finally {
    clearTimeout(timer);
    for (const signal of signals) signal?.removeEventListener('abort', abortRequest);
  }
}

function createResponseError({ status, text }: TransferResponse): AppError {
  const [, body] = attempt(() => errorResponseSchema.parse(JSON.parse(text)));
  // A body of another form comes from a proxy or a captive portal, not from the API.
  return body
    ? new AppError(body.error.code, body.error.message)
    : new AppError('network_unavailable', `HTTP status ${status}`);
}

export function createHttpClient({
  device,
  serverUrl,
  accessToken,
  signal: clientSignal,
}: HttpClientOptions): HttpClient {
  const headers: Record<string, string> = accessToken
    ? { Authorization: `Bearer ${accessToken}` }
    : {};

  async function fetchText(
    { signal, timeoutMs = DEFAULT_TIMEOUT_MS }: RequestOptions,
    sendRequest: SendRequest
  ): Promise<string> {
    const response = await sendWithTimeout([clientSignal, signal], timeoutMs, sendRequest);
    if (response.status < 200 || response.status >= 300) throw createResponseError(response);
    return response.text;
  }

  async function transferFile(
    request: DownloadRequest,
    startTransfer: Device['fileTransfer']['downloadFile']
  ): Promise<void> {
    await fetchText(request, (signal, restartTimeout) =>
      startTransfer({
        url: serverUrl + request.path,
        path: request.localPath,
        headers,
        signal,
        onProgress(transferredBytes) {
          restartTimeout();
          request.onProgress?.(transferredBytes);
        },
      })
    );
  }

  return {
    async sendJson(request) {
      const { method, path, body, responseSchema } = request;
      const text = await fetchText(request, async signal => {
        const response = await device.fetch(serverUrl + path, {
          method,
          signal,
          headers:
            body === undefined ? headers : { ...headers, 'Content-Type': 'application/json' },
          body: JSON.stringify(body),
        });
        return { status: response.status, text: await response.text() };
      });
      return responseSchema.parse(text ? JSON.parse(text) : undefined);
    },
    uploadRange: ({ offsetBytes, sizeBytes, ...request }) =>
      transferFile(request, transfer =>
        device.fileTransfer.uploadRange({ ...transfer, offsetBytes, sizeBytes })
      ),
    downloadFile: request =>
      transferFile(request, transfer => device.fileTransfer.downloadFile(transfer)),
  };
}
