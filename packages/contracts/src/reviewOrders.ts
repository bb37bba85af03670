import type { z } from 'zod';

import { idSchema, syncedEntitySchema } from './common';

export const REVIEW_ORDER_ERROR_STATUSES = {} as const;

export const reviewOrderSchema = syncedEntitySchema.extend({ fileId: idSchema });
export type ReviewOrder = z.infer<typeof reviewOrderSchema>;
