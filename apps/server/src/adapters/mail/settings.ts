// SCAFFOLD
import { z } from 'zod';

export const mailSettingsSchema = z.object({});
export type MailSettings = object;
