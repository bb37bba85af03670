import { z } from 'zod';

export const authSettingsSchema = z.object({
  ACCESS_TOKEN_LIFETIME_SEC: z.coerce.number().int().min(1).default(900),
});
