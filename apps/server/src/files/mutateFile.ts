import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';

import type { DatabasePool } from '../db/database';
import { runOwnerTransaction } from '../db/ownerTransaction';
import { recordMutation } from '../db/syncRecords';
import type { FileRow, files } from '../db/tables/files';
import { getFile, updateFile } from './fileRows';

interface FileMutation {
  fileId: string;
  mutationId: string | undefined;
  changes: PgUpdateSetSource<typeof files>;
}

/** Applies a client's change to a file. A replayed `mutationId` returns the file unchanged. */
export function mutateFile(
  database: DatabasePool,
  ownerId: string,
  { fileId, mutationId, changes }: FileMutation
): Promise<FileRow> {
  return runOwnerTransaction(database, ownerId, async transaction => {
    const isReplay = mutationId !== undefined && !(await recordMutation(transaction, mutationId));
    return isReplay
      ? getFile(transaction.database, ownerId, fileId)
      : updateFile(transaction, fileId, changes);
  });
}
