import { reviewOrderSchema, templateSchema } from '@quotepin/contracts';
import { makeZip } from 'client-zip';
import { eq } from 'drizzle-orm';

import type { Database } from '../../db/database';
import { reviewOrders } from '../../db/tables/reviewOrders';
import { templates } from '../../db/tables/templates';
import type { Dependencies } from '../../dependencies';
import type { Session } from '../../http/session';
import { listDevices } from '../deviceRows';
import { getAccount, getProfile } from '../getAccount';
import { readAnalysisEntries } from './analysisEntries';
import { type ArchiveEntry, formatJson } from './archiveEntry';
import { readFileEntries } from './fileEntries';

async function readAccountEntry(database: Database, session: Session): Promise<ArchiveEntry> {
  const { ownerId } = session;
  const templateRows = await database
    .select()
    .from(templates)
    .where(eq(templates.ownerId, ownerId));
  const orderRows = await database
    .select()
    .from(reviewOrders)
    .where(eq(reviewOrders.ownerId, ownerId));
  return {
    name: 'account.json',
    input: formatJson({
      ...(await getAccount(database, await getProfile(database, ownerId))),
      devices: await listDevices(database, session),
      templates: templateSchema.array().parse(templateRows),
      reviewOrders: reviewOrderSchema.array().parse(orderRows),
    }),
  };
}

async function* readEntries(
  dependencies: Dependencies,
  session: Session
): AsyncGenerator<ArchiveEntry> {
  yield await readAccountEntry(dependencies.database, session);
  yield* readAnalysisEntries(dependencies.database, session.ownerId);
  yield* readFileEntries(dependencies, session.ownerId);
}

/** Streams a ZIP archive, ZIP64 past 4 GiB. Each entry is read when the client is ready for it. */
export function createAccountArchive(
  dependencies: Dependencies,
  session: Session
): ReadableStream<Uint8Array> {
  return makeZip(readEntries(dependencies, session));
}
