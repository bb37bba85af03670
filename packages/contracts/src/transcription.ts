import { z } from 'zod';

import { idSchema } from './common';

export const MAX_SPEAKER_COUNT = 12;

/** A BCP-47 language tag. */
export const languageSchema = z
  .string()
  .max(35)
  .regex(/^[A-Za-z]{2,3}(-[A-Za-z0-9]{1,8})*$/);

export const speakerCountSchema = z.int().min(1).max(MAX_SPEAKER_COUNT);

/** Why the server could not transcribe a file. */
export const failureCodeSchema = z.enum([
  'unsupported_media',
  'unsupported_dictation_format',
  'truncated_media',
  'no_audio_track',
  'media_too_long',
  'unsupported_language',
  'no_speech_engine',
  'speech_engine_failed',
  'processing_failed',
]);
export type FailureCode = z.infer<typeof failureCodeSchema>;

/** The response of `GET /speech-engine`. `languages` holds primary language subtags. */
export const speechEngineSchema = z.object({ engine: z.string(), languages: z.array(z.string()) });
export type SpeechEngine = z.infer<typeof speechEngineSchema>;

/** Transcribe again. An absent field keeps the file's value; a null `speakerCount` is estimated. */
export const transcribeRequestSchema = z.object({
  mutationId: idSchema,
  language: languageSchema.optional(),
  speakerCount: speakerCountSchema.nullish(),
});
export type TranscribeRequest = z.infer<typeof transcribeRequestSchema>;
