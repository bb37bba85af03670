import { z } from 'zod';

import { serviceTimeoutSchema, serviceUrlSchema } from '../serviceRequest';

export const languageModelSettingsSchema = z.object({
  LLM_SERVER_URL: serviceUrlSchema.optional(),
  LLM_MODEL: z.string().optional(),
  LLM_API_KEY: z.string().optional(),
  LLM_CONTEXT_TOKENS: z.coerce.number().int().min(2048).default(16_384),
  LLM_TIMEOUT_SEC: serviceTimeoutSchema.default(180),
});
export type LanguageModelSettings = z.infer<typeof languageModelSettingsSchema>;
