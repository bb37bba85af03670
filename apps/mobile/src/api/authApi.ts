import {
  type PasswordSignInRequest,
  type SignInResponse,
  signInResponseSchema,
} from '@quotepin/contracts';
import { z } from 'zod';

import type { HttpClient } from './httpClient';

const SIGN_OUT_TIMEOUT_MS = 3000;

export function postPasswordSignIn(
  http: HttpClient,
  body: PasswordSignInRequest
): Promise<SignInResponse> {
  return http.sendJson({
    method: 'POST',
    path: '/auth/password',
    body,
    responseSchema: signInResponseSchema,
  });
}

export function postSignOut(api: HttpClient): Promise<void> {
  return api.sendJson({
    method: 'POST',
    path: '/auth/sign-out',
    responseSchema: z.void(),
    timeoutMs: SIGN_OUT_TIMEOUT_MS,
  });
}
