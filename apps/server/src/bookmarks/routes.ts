import { createRoute } from '@hono/zod-openapi';
import {
  type Bookmark,
  bookmarkResponseSchema,
  bookmarkSchema,
  type CreateBookmarkRequest,
  createBookmarkRequestSchema,
  idParamsSchema,
} from '@quotepin/contracts';
import { eq } from 'drizzle-orm';

import { type OwnerTransaction, runOwnerTransaction } from '../db/ownerTransaction';
import { bookmarks } from '../db/tables/bookmarks';
import type { Dependencies } from '../dependencies';
import { getFile } from '../files/fileRows';
import {
  type App,
  describeJsonBody,
  describeJsonResponses,
  NO_CONTENT_RESPONSES,
} from '../http/openApi';
import { deleteOwnedRow, refuseDeletedId, requireRow } from '../http/ownedRows';

const createBookmarkRoute = createRoute({
  method: 'post',
  path: '/bookmarks',
  summary: 'Bookmark a time in a file',
  request: { body: describeJsonBody(createBookmarkRequestSchema) },
  responses: describeJsonResponses(bookmarkResponseSchema),
});

const deleteBookmarkRoute = createRoute({
  method: 'delete',
  path: '/bookmarks/{id}',
  summary: 'Delete a bookmark',
  request: { params: idParamsSchema },
  responses: NO_CONTENT_RESPONSES,
});

async function createBookmark(
  transaction: OwnerTransaction,
  request: CreateBookmarkRequest
): Promise<Bookmark> {
  const { database, owner, changeSequence } = transaction;
  await getFile(database, owner.id, request.fileId);
  await refuseDeletedId(transaction, request.id);
  const [row] = await database
    .insert(bookmarks)
    .values({ ...request, ownerId: owner.id, changeSequence })
    .onConflictDoUpdate({
      target: bookmarks.id,
      set: { changeSequence },
      setWhere: eq(bookmarks.ownerId, owner.id),
    })
    .returning();
  return bookmarkSchema.parse(requireRow(row, 'bookmarks', request.id));
}

export function registerBookmarkRoutes(app: App, { database }: Dependencies): void {
  app.openapi(createBookmarkRoute, async context => {
    const bookmark = await runOwnerTransaction(database, context.var.session.ownerId, transaction =>
      createBookmark(transaction, context.req.valid('json'))
    );
    return context.json({ bookmark }, 200);
  });

  app.openapi(deleteBookmarkRoute, async context => {
    await runOwnerTransaction(database, context.var.session.ownerId, transaction =>
      deleteOwnedRow(transaction, 'bookmarks', bookmarks, context.req.valid('param').id)
    );
    return context.body(null, 204);
  });
}
