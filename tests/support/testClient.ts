import { randomUUID } from 'node:crypto';

import type {
  AnalysisResponse,
  CreateAnalysisRequest,
  CreateFileRequest,
  CreateFileResponse,
  FileResponse,
  MediaFile,
  SignInResponse,
  Subtitles,
} from '@quotepin/contracts';

import { TEST_LOGIN } from '../../dev/testLogin';
import { waitUntil } from './waitUntil';

export const TEST_PASSWORD = TEST_LOGIN.password;

export interface ApiResponse<Body> {
  status: number;
  body: Body;
}

/** One signed-in device that calls the API over HTTP. It imports no server code, so Jest can load it. */
export interface TestClient extends SignInResponse {
  /** Sends a Uint8Array `body` as bytes and any other as JSON. */
  sendRequest<Body>(method: string, path: string, body?: unknown): Promise<ApiResponse<Body>>;
  /** Like `sendRequest`, but returns the body and throws unless the status is 2xx. */
  fetchJson<Body>(method: string, path: string, body?: unknown): Promise<Body>;
  startUpload(fields: Partial<CreateFileRequest>): Promise<ApiResponse<CreateFileResponse>>;
  uploadFile(
    bytes: Uint8Array,
    fields?: Partial<CreateFileRequest>,
    subtitles?: Subtitles
  ): Promise<MediaFile>;
  /** Waits until the file is ready, has failed, or is waiting for minutes. */
  waitForTranscription(fileId: string, timeoutMs?: number): Promise<MediaFile>;
  /** Starts an analysis and waits until it is done or has failed. */
  runAnalysis(request: Omit<CreateAnalysisRequest, 'id'>): Promise<AnalysisResponse>;
}

export function createTestEmail(): string {
  return `${randomUUID()}@example.com`;
}

export async function sendApiRequest<Body>(
  method: string,
  url: string,
  body?: unknown,
  accessToken?: string
): Promise<ApiResponse<Body>> {
  const isBinary = ArrayBuffer.isView(body);
  const response = await fetch(url, {
    method,
    headers: {
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
      ...(body !== undefined && {
        'Content-Type': isBinary ? 'application/octet-stream' : 'application/json',
      }),
    },
    body: isBinary ? (body as Uint8Array<ArrayBuffer>) : JSON.stringify(body),
  });
  const isJson = response.headers.get('Content-Type')?.includes('json');
  return {
    status: response.status,
    body: (isJson ? await response.json() : Buffer.from(await response.arrayBuffer())) as Body,
  };
}

function requireSuccess<Body>({ status, body }: ApiResponse<Body>): Body {
  if (status >= 300) throw new Error(`HTTP status ${status}: ${JSON.stringify(body)}`);
  return body;
}

export function createTestClient(serverUrl: string, signInResponse: SignInResponse): TestClient {
  const client: TestClient = {
    ...signInResponse,
    sendRequest: (method, path, body) =>
      sendApiRequest(method, serverUrl + path, body, signInResponse.accessToken),
    fetchJson: async (method, path, body) =>
      requireSuccess(await client.sendRequest(method, path, body)),
    startUpload: fields =>
      client.sendRequest('POST', '/files', {
        id: randomUUID(),
        title: 'Interview',
        language: 'en',
        mediaType: 'audio',
        source: 'imported',
        ...fields,
      }),
    async uploadFile(bytes, fields, subtitles) {
      const { file, partSizeBytes } = requireSuccess(
        await client.startUpload({
          sizeBytes: bytes.length,
          hasTranscript: subtitles !== undefined,
          ...fields,
        })
      );
      for (let index = 0; index * partSizeBytes < bytes.length; index++) {
        const part = bytes.subarray(index * partSizeBytes, (index + 1) * partSizeBytes);
        await client.fetchJson('PUT', `/files/${file.id}/parts/${index + 1}`, part);
      }
      if (subtitles) await client.fetchJson('PUT', `/files/${file.id}/transcript`, subtitles);
      return (await client.fetchJson<FileResponse>('POST', `/files/${file.id}/complete`)).file;
    },
    waitForTranscription: (fileId, timeoutMs) =>
      waitUntil(async () => {
        const { file } = await client.fetchJson<FileResponse>('GET', `/files/${fileId}`);
        return (
          (file.status === 'ready' || file.status === 'failed' || file.isWaitingForMinutes) && file
        );
      }, timeoutMs),
    async runAnalysis(request) {
      const id = randomUUID();
      await client.fetchJson('POST', '/analyses', { ...request, id });
      return waitUntil(async () => {
        const response = await client.fetchJson<AnalysisResponse>('GET', `/analyses/${id}`);
        return response.analysis.status !== 'pending' && response;
      });
    },
  };
  return client;
}

export async function signInClient(
  serverUrl: string,
  email = createTestEmail()
): Promise<TestClient> {
  const credentials = { email, password: TEST_PASSWORD, deviceName: 'Test client' };
  const response = await sendApiRequest<SignInResponse>(
    'POST',
    `${serverUrl}/auth/password`,
    credentials
  );
  return createTestClient(serverUrl, requireSuccess(response));
}
