import { z } from 'zod';

import { textSchema } from './common';

export const SUBTITLE_ERROR_STATUSES = { invalid_subtitles: 400 } as const;

/** The `engine` of an attached transcript. */
export const SUBTITLES_ENGINE = 'subtitles';

export const MAX_SUBTITLE_LENGTH = 4_000_000;

export const subtitlesSchema = z.object({
  format: z.enum(['vtt', 'srt']),
  content: textSchema.max(MAX_SUBTITLE_LENGTH),
});
export type Subtitles = z.infer<typeof subtitlesSchema>;
