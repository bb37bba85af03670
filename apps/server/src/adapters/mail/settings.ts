import { z } from 'zod';

/** Mail is sent only when both are set. */
export const mailSettingsSchema = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }).optional(),
  MAIL_FROM: z.string().optional(),
});
export type MailSettings = z.infer<typeof mailSettingsSchema>;
