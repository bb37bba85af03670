import { z } from 'zod';

import { profileSchema } from './account';
import { textSchema } from './common';

export const AUTH_ERROR_STATUSES = {
  invalid_credentials: 401,
  invalid_token: 401,
  account_deleted: 401,
} as const;

export const MIN_PASSWORD_LENGTH = 8;

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());

export const passwordSignInRequestSchema = z.object({
  email: emailSchema,
  password: textSchema.min(MIN_PASSWORD_LENGTH).max(256),
  deviceName: textSchema.trim().min(1).max(120),
});
export type PasswordSignInRequest = z.infer<typeof passwordSignInRequestSchema>;

export const refreshRequestSchema = z.object({ refreshToken: textSchema.max(256) });

export const tokenPairSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type TokenPair = z.infer<typeof tokenPairSchema>;

export const signInResponseSchema = tokenPairSchema.extend({ profile: profileSchema });
export type SignInResponse = z.infer<typeof signInResponseSchema>;
