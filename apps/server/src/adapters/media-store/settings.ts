import { z } from 'zod';

import { serviceUrlSchema } from '../serviceRequest';

export const mediaStoreSettingsSchema = z.object({
  MEDIA_DIRECTORY: z.string().default('.data/media'),
  /** Selects the S3-compatible store in place of MEDIA_DIRECTORY. */
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: serviceUrlSchema.optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
});
export type MediaStoreSettings = z.infer<typeof mediaStoreSettingsSchema>;
