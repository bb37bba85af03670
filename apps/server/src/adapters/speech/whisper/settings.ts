import { z } from 'zod';

import { serviceTimeoutSchema, serviceUrlSchema } from '../../serviceRequest';
import { WHISPER_LANGUAGES } from './languages';

export const whisperSettingsSchema = z.object({
  SPEECH_SERVER_URL: serviceUrlSchema.optional(),
  LIVE_SPEECH_SERVER_URL: serviceUrlSchema.optional(),
  SPEECH_API_KEY: z.string().optional(),
  SPEECH_MODEL: z.string().default('whisper-1'),
  SPEECH_LANGUAGES: z
    .string()
    .transform(list => list.split(',').map(language => language.trim()))
    .pipe(z.array(z.enum(WHISPER_LANGUAGES, 'must be a language that Whisper has, such as en')))
    .default(WHISPER_LANGUAGES),
  SPEECH_CONCURRENCY: z.coerce.number().int().min(1).default(1),
  SPEECH_TIMEOUT_SEC: serviceTimeoutSchema.default(120),
});
export type WhisperSettings = z.infer<typeof whisperSettingsSchema>;
