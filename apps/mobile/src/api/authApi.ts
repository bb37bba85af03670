import {
  type Account,
  accountSchema,
  type IdentitySignInRequest,
  type OrganizationSignInRequest,
  type PasswordSignInRequest,
  type ResetPasswordRequest,
  type SignInMethods,
  signInMethodsSchema,
  type SignInResponse,
  signInResponseSchema,
} from '@quotepin/contracts';
import { z } from 'zod';

import type { HttpClient } from './httpClient';

const SIGN_OUT_TIMEOUT_MS = 3000;

/** The body of each route under `/auth` that signs a device in. */
interface SignInRequests {
  password: PasswordSignInRequest;
  'password-reset': ResetPasswordRequest;
  apple: IdentitySignInRequest;
  google: IdentitySignInRequest;
  organization: OrganizationSignInRequest;
}
export type SignInRoute = keyof SignInRequests;
export type Credentials<Route extends SignInRoute> = Omit<SignInRequests[Route], 'deviceName'>;

export function fetchSignInMethods(http: HttpClient): Promise<SignInMethods> {
  return http.sendJson({
    method: 'GET',
    path: '/auth/methods',
    responseSchema: signInMethodsSchema,
  });
}

export function postSignIn<Route extends SignInRoute>(
  http: HttpClient,
  route: Route,
  credentials: Credentials<Route>,
  deviceName: string
): Promise<SignInResponse> {
  return http.sendJson({
    method: 'POST',
    path: `/auth/${route}`,
    body: { ...credentials, deviceName },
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

export function requestPasswordResetCode(http: HttpClient, email: string): Promise<void> {
  return http.sendJson({
    method: 'POST',
    path: '/auth/password-reset/code',
    body: { email },
    responseSchema: z.void(),
  });
}

export function requestVerificationCode(api: HttpClient): Promise<void> {
  return api.sendJson({
    method: 'POST',
    path: '/auth/email-verification/code',
    responseSchema: z.void(),
  });
}

export function postEmailVerification(api: HttpClient, code: string): Promise<Account> {
  return api.sendJson({
    method: 'POST',
    path: '/auth/email-verification',
    body: { code },
    responseSchema: accountSchema,
  });
}
