import { idSchema } from '@quotepin/contracts';
import { z } from 'zod';

import { ApiError } from '../http/apiError';

/**
 * A round delivers, table by table, the rows whose `changeSequence` is above `syncedSequence` and at
 * most `targetSequence`. A row that changes during a round belongs to the next round.
 */
export interface SyncCursor {
  syncedSequence: number;
  /** Where an unfinished round continues. */
  round?: { targetSequence: number; tableIndex: number; lastSequence: number; lastId: string };
}

const countSchema = z.coerce.number<string>().int().min(0);
const cursorFieldsSchema = z.union([
  z.tuple([countSchema]),
  z.tuple([countSchema, countSchema, countSchema, countSchema, idSchema]),
]);

export function formatSyncCursor({ syncedSequence, round }: SyncCursor): string {
  if (!round) return String(syncedSequence);
  return [
    syncedSequence,
    round.targetSequence,
    round.tableIndex,
    round.lastSequence,
    round.lastId,
  ].join('_');
}

export function parseSyncCursor(text: string): SyncCursor {
  const { data: fields } = cursorFieldsSchema.safeParse(text.split('_'));
  if (!fields)
    throw new ApiError('invalid_request', 'cursor is not a value that GET /sync returned');
  if (fields.length === 1) return { syncedSequence: fields[0] };
  const [syncedSequence, targetSequence, tableIndex, lastSequence, lastId] = fields;
  return { syncedSequence, round: { targetSequence, tableIndex, lastSequence, lastId } };
}
