import { z } from 'zod';

export const identitySettingsSchema = z.object({
  /** The bundle identifier of the iOS app, which is the audience of Apple's tokens. */
  APPLE_CLIENT_ID: z.string().optional(),
  /** The OAuth client of type "Web application", which is the audience of Google's tokens. */
  GOOGLE_WEB_CLIENT_ID: z.string().optional(),
  /** The OAuth client of type "iOS", accepted as a second audience. */
  GOOGLE_IOS_CLIENT_ID: z.string().optional(),
});
export type IdentitySettings = z.infer<typeof identitySettingsSchema>;
