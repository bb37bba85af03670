import { z } from 'zod';

import { idSchema, syncedEntitySchema } from './common';

export const bookmarkSchema = syncedEntitySchema.extend({ fileId: idSchema, timeMs: z.int() });
export type Bookmark = z.infer<typeof bookmarkSchema>;
