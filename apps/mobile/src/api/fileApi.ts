import {
  type CreateFileRequest,
  type CreateFileResponse,
  createFileResponseSchema,
  fileResponseSchema,
  type MediaFile,
  type SpeechEngine,
  speechEngineSchema,
  type Subtitles,
  type TranscribeRequest,
  type UpdateFileRequest,
} from '@quotepin/contracts';
import { z } from 'zod';

import type { HttpClient, JsonRequest } from './httpClient';

/** The server hashes up to 4 GB, or receives up to 4 MB of subtitles, before it responds. */
const LONG_REQUEST_TIMEOUT_MS = 10 * 60_000;

async function sendFileRequest(
  api: HttpClient,
  request: Omit<JsonRequest<unknown>, 'responseSchema'>
): Promise<MediaFile> {
  const { file } = await api.sendJson({ ...request, responseSchema: fileResponseSchema });
  return file;
}

export function postFile(
  api: HttpClient,
  body: CreateFileRequest,
  signal: AbortSignal
): Promise<CreateFileResponse> {
  return api.sendJson({
    method: 'POST',
    path: '/files',
    body,
    signal,
    responseSchema: createFileResponseSchema,
  });
}

export async function putSubtitles(
  api: HttpClient,
  fileId: string,
  body: Subtitles,
  signal: AbortSignal
): Promise<void> {
  await api.sendJson({
    method: 'PUT',
    path: `/files/${fileId}/transcript`,
    body,
    signal,
    timeoutMs: LONG_REQUEST_TIMEOUT_MS,
    responseSchema: z.unknown(),
  });
}

export function postComplete(
  api: HttpClient,
  fileId: string,
  signal: AbortSignal
): Promise<MediaFile> {
  return sendFileRequest(api, {
    method: 'POST',
    path: `/files/${fileId}/complete`,
    signal,
    timeoutMs: LONG_REQUEST_TIMEOUT_MS,
  });
}

export function postRetry(api: HttpClient, fileId: string): Promise<MediaFile> {
  return sendFileRequest(api, { method: 'POST', path: `/files/${fileId}/retry` });
}

export function postTranscribe(
  api: HttpClient,
  fileId: string,
  body: TranscribeRequest
): Promise<MediaFile> {
  return sendFileRequest(api, { method: 'POST', path: `/files/${fileId}/transcribe`, body });
}

export function patchFile(
  api: HttpClient,
  fileId: string,
  body: UpdateFileRequest
): Promise<MediaFile> {
  return sendFileRequest(api, { method: 'PATCH', path: `/files/${fileId}`, body });
}

export function deleteFile(
  api: HttpClient,
  fileId: string,
  mutationId: string
): Promise<MediaFile> {
  return sendFileRequest(api, {
    method: 'DELETE',
    path: `/files/${fileId}?mutationId=${mutationId}`,
  });
}

export function postRestore(
  api: HttpClient,
  fileId: string,
  mutationId: string
): Promise<MediaFile> {
  return sendFileRequest(api, {
    method: 'POST',
    path: `/files/${fileId}/restore?mutationId=${mutationId}`,
  });
}

export function postPurge(api: HttpClient, fileId: string): Promise<void> {
  return api.sendJson({ method: 'POST', path: `/files/${fileId}/purge`, responseSchema: z.void() });
}

export function fetchSpeechEngine(api: HttpClient): Promise<SpeechEngine> {
  return api.sendJson({
    method: 'GET',
    path: '/speech-engine',
    responseSchema: speechEngineSchema,
  });
}
