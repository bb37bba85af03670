import { availableParallelism } from 'node:os';

import { z } from 'zod';

export const pocketSphinxSettingsSchema = z.object({
  /** The default is where Debian's pocketsphinx-en-us package installs the model. */
  POCKETSPHINX_MODEL_DIRECTORY: z.string().default('/usr/share/pocketsphinx/model/en-us'),
  POCKETSPHINX_PROCESS_COUNT: z.coerce.number().int().min(1).default(availableParallelism),
});
export type PocketSphinxSettings = z.infer<typeof pocketSphinxSettingsSchema>;
