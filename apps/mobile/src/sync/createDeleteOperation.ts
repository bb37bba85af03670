import { z } from 'zod';

import { deleteRows } from '../storage/storeChanges';
import type { QueueOperation } from './queueOperation';

/** Deletes one row with `DELETE /{entity}/{id}`. A row that belongs to a file is ordered with that file. */
export function createDeleteOperation(
  entity: 'analyses' | 'bookmarks' | 'templates'
): QueueOperation<{ id: string; fileId?: string }> {
  return {
    entity,
    op: 'delete',
    getTarget: ({ id, fileId }) => ({ entityId: id, orderingKey: fileId ?? id }),
    applyLocally: (queries, { id }) => deleteRows(queries, entity, [id]),
    async send({ api }, { id }) {
      await api.sendJson({ method: 'DELETE', path: `/${entity}/${id}`, responseSchema: z.void() });
      return {};
    },
  };
}
