import { z } from 'zod';

import { dateTimeSchema, idSchema } from './common';

export const ACCOUNT_ERROR_STATUSES = {
  minutes_exhausted: 402,
  analysis_runs_exhausted: 402,
} as const;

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

export const usageSchema = z.object({
  ownerId: idSchema,
  /** The UTC month, as YYYY-MM. */
  month: z.string(),
  machineMinutes: z.int(),
  analysisRuns: z.int(),
});
export type Usage = z.infer<typeof usageSchema>;

export const accountSchema = z.object({ profile: profileSchema, usage: usageSchema });
export type Account = z.infer<typeof accountSchema>;
