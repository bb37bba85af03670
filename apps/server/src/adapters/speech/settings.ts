import { z } from 'zod';

import { pocketSphinxSettingsSchema } from './pocketsphinx/settings';
import { whisperSettingsSchema } from './whisper/settings';

export const speechSettingsSchema = z.object({
  SPEECH_ENGINE: z.enum(['whisper', 'pocketsphinx'], 'must be set to whisper or pocketsphinx'),
  ...pocketSphinxSettingsSchema.shape,
  ...whisperSettingsSchema.shape,
});
export type SpeechSettings = z.infer<typeof speechSettingsSchema>;
