import { z } from 'zod';

export const speechSettingsSchema = z.object({
  SPEECH_ENGINE: z.enum(['whisper', 'pocketsphinx'], 'must be set to whisper or pocketsphinx'),
  SPEECH_SERVER_URL: z.url().optional(),
});
export type SpeechSettings = z.infer<typeof speechSettingsSchema>;
