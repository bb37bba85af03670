import { z } from 'zod';

export const mediaStoreSettingsSchema = z.object({
  MEDIA_DIRECTORY: z.string().default('.data/media'),
});
export type MediaStoreSettings = z.infer<typeof mediaStoreSettingsSchema>;
