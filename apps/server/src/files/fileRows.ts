import { type FileResponse, fileSchema } from '@quotepin/contracts';
import { and, eq } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';

import { NOW } from '../db/columns';
import type { Database } from '../db/database';
import type { OwnerTransaction } from '../db/ownerTransaction';
import { type FileRow, files } from '../db/tables/files';
import { refuseDeletedId, requireRow } from '../http/ownedRows';
import { indexFileTitle } from '../search/searchIndex';

export type NewFile = Omit<typeof files.$inferInsert, 'ownerId' | 'changeSequence'>;

/** Returns the file, also from the trash. A job uses this, because its file may have been purged. */
export async function findFile(
  database: Database,
  ownerId: string,
  fileId: string
): Promise<FileRow | undefined> {
  const [file] = await database
    .select()
    .from(files)
    .where(and(eq(files.id, fileId), eq(files.ownerId, ownerId)));
  return file;
}

/** Like `findFile`, but throws `not_found`, as it does for another user's file. */
export async function getFile(
  database: Database,
  ownerId: string,
  fileId: string
): Promise<FileRow> {
  return requireRow(await findFile(database, ownerId, fileId), 'files', fileId);
}

/** Throws `not_found` when the id belongs to another user's file or to a purged one. */
export async function insertFile(
  transaction: OwnerTransaction,
  newFile: NewFile
): Promise<FileRow> {
  const { database, owner, changeSequence } = transaction;
  await refuseDeletedId(transaction, newFile.id);
  const [row] = await database
    .insert(files)
    .values({ ...newFile, ownerId: owner.id, changeSequence })
    .onConflictDoNothing()
    .returning();
  const file = requireRow(row, 'files', newFile.id);
  await indexFileTitle(transaction, file);
  return file;
}

export async function updateFile(
  transaction: OwnerTransaction,
  fileId: string,
  changes: PgUpdateSetSource<typeof files>
): Promise<FileRow> {
  const { database, owner, changeSequence } = transaction;
  const [row] = await database
    .update(files)
    .set({ ...changes, changeSequence, updatedAt: NOW })
    .where(and(eq(files.id, fileId), eq(files.ownerId, owner.id)))
    .returning();
  const file = requireRow(row, 'files', fileId);
  if (changes.title !== undefined) await indexFileTitle(transaction, file);
  return file;
}

export function createFileResponse(file: FileRow): FileResponse {
  return { file: fileSchema.parse(file) };
}
