import { type TokenPair, tokenPairSchema } from '@quotepin/contracts';

import { getErrorCode } from '../appError';
import { createHttpClient, type HttpClient, type HttpClientOptions } from './httpClient';

export type SessionRefusal = 'invalid_token' | 'account_deleted';

/** The HTTP client of one signed-in Profile. */
export interface ApiClient extends HttpClient {
  serverUrl: string;
  /** Calls `sendRequest`. If that throws `invalid_token`, refreshes the tokens and calls it again. */
  runAuthorized<T>(sendRequest: (accessToken: string) => Promise<T>): Promise<T>;
}

export interface ApiClientOptions extends Omit<HttpClientOptions, 'accessToken'> {
  tokens: TokenPair;
  saveTokens(tokens: TokenPair): Promise<void>;
  /** The server refused the refresh token, or the account no longer exists. */
  onSessionRefused(refusal: SessionRefusal): void;
}

export function createApiClient({
  tokens: initialTokens,
  saveTokens,
  onSessionRefused,
  ...httpOptions
}: ApiClientOptions): ApiClient {
  let tokens = initialTokens;
  let activeRefresh: Promise<void> | undefined;

  async function refreshTokens(): Promise<void> {
    try {
      const refreshedTokens = await createHttpClient(httpOptions).sendJson({
        method: 'POST',
        path: '/auth/refresh',
        body: { refreshToken: tokens.refreshToken },
        responseSchema: tokenPairSchema,
      });
      // Saved before use: the stored refresh token stays valid only until its successor is used.
      await saveTokens(refreshedTokens);
      tokens = refreshedTokens;
    } catch (error) {
      if (getErrorCode(error) === 'invalid_token') onSessionRefused('invalid_token');
      throw error;
    } finally {
      activeRefresh = undefined;
    }
  }

  const sendWithRefresh: ApiClient['runAuthorized'] = async sendRequest => {
    const { accessToken } = tokens;
    try {
      return await sendRequest(accessToken);
    } catch (error) {
      if (getErrorCode(error) !== 'invalid_token') throw error;
      if (tokens.accessToken === accessToken) await (activeRefresh ??= refreshTokens());
      return sendRequest(tokens.accessToken);
    }
  };

  const runAuthorized: ApiClient['runAuthorized'] = sendRequest =>
    sendWithRefresh(sendRequest).catch((error: unknown) => {
      if (getErrorCode(error) === 'account_deleted') onSessionRefused('account_deleted');
      throw error;
    });

  const createClient = (accessToken: string): HttpClient =>
    createHttpClient({ ...httpOptions, accessToken });

  return {
    serverUrl: httpOptions.serverUrl,
    runAuthorized,
    sendJson: request => runAuthorized(accessToken => createClient(accessToken).sendJson(request)),
    uploadRange: request =>
      runAuthorized(accessToken => createClient(accessToken).uploadRange(request)),
    downloadFile: request =>
      runAuthorized(accessToken => createClient(accessToken).downloadFile(request)),
  };
}
