import { z } from 'zod';

import { dateTimeSchema, idSchema, textSchema } from './common';
import { organizationSchema } from './organizations';

export const ACCOUNT_ERROR_STATUSES = {
  minutes_exhausted: 402,
  analysis_runs_exhausted: 402,
} as const;

export const MAX_DISPLAY_NAME_LENGTH = 80;
export const MAX_VOCABULARY_TERM_COUNT = 50;
export const MAX_VOCABULARY_TERM_LENGTH = 40;

export const planSchema = z.enum(['free', 'pro']);
export type Plan = z.infer<typeof planSchema>;

export const profileSchema = z.object({
  id: idSchema,
  email: z.string(),
  emailVerifiedAt: dateTimeSchema.nullable(),
  displayName: z.string(),
  orgId: idSchema.nullable(),
  plan: planSchema,
  /** Names and terms that the speech engine receives as its prompt. */
  vocabulary: z.array(z.string()),
  createdAt: dateTimeSchema,
});
export type Profile = z.infer<typeof profileSchema>;

const usageSchema = z.object({
  ownerId: idSchema,
  /** The UTC month, as YYYY-MM. */
  month: z.string(),
  machineMinutes: z.int(),
  analysisRuns: z.int(),
});
export type Usage = z.infer<typeof usageSchema>;

export const accountSchema = z.object({
  profile: profileSchema,
  usage: usageSchema,
  /** Present for a member of an organization. */
  organization: organizationSchema.optional(),
});
export type Account = z.infer<typeof accountSchema>;

const vocabularyTermSchema = textSchema.trim().min(1).max(MAX_VOCABULARY_TERM_LENGTH);

export const updateAccountRequestSchema = z.object({
  displayName: textSchema.trim().min(1).max(MAX_DISPLAY_NAME_LENGTH).optional(),
  vocabulary: z.array(vocabularyTermSchema).max(MAX_VOCABULARY_TERM_COUNT).optional(),
});
export type UpdateAccountRequest = z.infer<typeof updateAccountRequestSchema>;

export const signedInDeviceSchema = z.object({
  id: idSchema,
  name: z.string(),
  /** True for the device that sent the request. */
  isCurrent: z.boolean(),
  createdAt: dateTimeSchema,
  /** The time of the last sign-in or token refresh. */
  lastSeenAt: dateTimeSchema,
});
export type SignedInDevice = z.infer<typeof signedInDeviceSchema>;

export const deviceListSchema = z.object({ devices: z.array(signedInDeviceSchema) });
