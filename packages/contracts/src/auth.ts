import { z } from 'zod';

import { profileSchema } from './account';
import { textSchema } from './common';

export const AUTH_ERROR_STATUSES = {
  invalid_code: 400,
  confirmation_mismatch: 400,
  method_not_configured: 400,
  invalid_credentials: 401,
  invalid_identity_token: 401,
  invalid_token: 401,
  account_deleted: 401,
  organization_sign_in_required: 403,
  account_not_found: 404,
  organization_not_found: 404,
  email_in_use: 409,
  identity_provider_unavailable: 502,
  mail_unavailable: 502,
} as const;

const MIN_PASSWORD_LENGTH = 8;
export const EMAIL_CODE_LENGTH = 8;

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());

const passwordSchema = textSchema.min(MIN_PASSWORD_LENGTH).max(256);
const deviceNameSchema = textSchema.trim().min(1).max(120);
const emailCodeSchema = z.string().trim().length(EMAIL_CODE_LENGTH).regex(/^\d+$/);

/** What the server offers besides sign-in with a password. */
export const signInMethodsSchema = z.object({
  hasApple: z.boolean(),
  /** Null when sign-in with Google is not configured. */
  googleWebClientId: z.string().nullable(),
  hasOrganizations: z.boolean(),
  /** Email verification and password reset need mail. */
  hasMail: z.boolean(),
});
export type SignInMethods = z.infer<typeof signInMethodsSchema>;

export const passwordSignInRequestSchema = z.object({
  email: emailSchema,
  password: passwordSchema,
  deviceName: deviceNameSchema,
  /** False answers an unknown email with `account_not_found`, so that the app can ask first. */
  canCreateAccount: z.boolean().optional(),
});
export type PasswordSignInRequest = z.infer<typeof passwordSignInRequestSchema>;

export const identitySignInRequestSchema = z.object({
  identityToken: textSchema.min(1).max(32_768),
  /** The raw nonce of the provider request. Required for Apple, whose token holds its SHA-256. */
  nonce: textSchema.min(1).max(256).optional(),
  /** Names a new Profile. Apple reports the name outside the token. */
  displayName: textSchema.trim().max(256).optional(),
  deviceName: deviceNameSchema,
});
export type IdentitySignInRequest = z.infer<typeof identitySignInRequestSchema>;

/** The domain of `email` selects the organization. The token alone identifies the user. */
export const organizationSignInRequestSchema = identitySignInRequestSchema.extend({
  email: emailSchema,
});
export type OrganizationSignInRequest = z.infer<typeof organizationSignInRequestSchema>;

export const emailRequestSchema = z.object({ email: emailSchema });

export const verifyEmailRequestSchema = z.object({ code: emailCodeSchema });

export const resetPasswordRequestSchema = z.object({
  email: emailSchema,
  code: emailCodeSchema,
  password: passwordSchema,
  deviceName: deviceNameSchema,
});
export type ResetPasswordRequest = z.infer<typeof resetPasswordRequestSchema>;

export const deleteAccountRequestSchema = z.object({ confirmationEmail: emailSchema });

export const refreshRequestSchema = z.object({ refreshToken: textSchema.max(256) });

export const tokenPairSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type TokenPair = z.infer<typeof tokenPairSchema>;

export const signInResponseSchema = tokenPairSchema.extend({ profile: profileSchema });
export type SignInResponse = z.infer<typeof signInResponseSchema>;
