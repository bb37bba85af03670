import { z } from 'zod';

import { identitySettingsSchema } from './adapters/identity/settings';
import { languageModelSettingsSchema } from './adapters/language-model/settings';
import { mailSettingsSchema } from './adapters/mail/settings';
import { mediaStoreSettingsSchema } from './adapters/media-store/settings';
import { speechSettingsSchema } from './adapters/speech/settings';
import { authSettingsSchema } from './auth/settings';
import { billingSettingsSchema } from './billing/settings';

export const databaseSettingsSchema = z.object({
  DATABASE_URL: z.string('must be set to the address of a PostgreSQL database'),
  /** Comma-separated hosts to which production accepts an unencrypted connection. */
  TRUSTED_HOSTS: z.string().optional(),
});
export type DatabaseSettings = z.infer<typeof databaseSettingsSchema>;

/** Every environment variable. Each adapter and feature declares its own in a `settings.ts`. */
export const configSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  ...databaseSettingsSchema.shape,
  ...authSettingsSchema.shape,
  ...billingSettingsSchema.shape,
  ...identitySettingsSchema.shape,
  ...languageModelSettingsSchema.shape,
  ...mailSettingsSchema.shape,
  ...mediaStoreSettingsSchema.shape,
  ...speechSettingsSchema.shape,
});
export type Config = z.infer<typeof configSchema>;
