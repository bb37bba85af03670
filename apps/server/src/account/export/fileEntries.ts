import { buffer } from 'node:stream/consumers';

import {
  bookmarkSchema,
  fileSchema,
  transcriptResponseSchema,
  type TranscriptResponse,
} from '@quotepin/contracts';
import { createSafeFileName, formatSrt, formatTxt } from '@quotepin/core';
import { eq } from 'drizzle-orm';
import { fileTypeFromBuffer } from 'file-type';

import { getOriginalKey } from '../../adapters/media-store/mediaKeys';
import type { MediaStore } from '../../adapters/media-store/mediaStore';
import type { Database } from '../../db/database';
import { bookmarks } from '../../db/tables/bookmarks';
import { type FileRow, files } from '../../db/tables/files';
import { transcripts } from '../../db/tables/transcripts';
import type { Dependencies } from '../../dependencies';
import { findFile } from '../../files/fileRows';
import { listSegments } from '../../transcripts/transcriptRows';
import { type ArchiveEntry, formatJson } from './archiveEntry';

/** The sample size that file-type recommends. */
const SIGNATURE_BYTES = 4100;

/** An upload has no file name, so the extension comes from the first bytes. */
async function detectExtension(mediaStore: MediaStore, file: FileRow): Promise<string> {
  const range = { start: 0, end: Math.min(SIGNATURE_BYTES, file.sizeBytes) - 1 };
  const signature = await buffer(await mediaStore.readObject(getOriginalKey(file), range));
  return (await fileTypeFromBuffer(signature))?.ext ?? 'bin';
}

async function listTranscriptVersions(
  database: Database,
  fileId: string
): Promise<TranscriptResponse[]> {
  const rows = await database
    .select()
    .from(transcripts)
    .where(eq(transcripts.fileId, fileId))
    .orderBy(transcripts.version);
  return Promise.all(
    rows.map(async transcript =>
      transcriptResponseSchema.parse({
        transcript,
        segments: await listSegments(database, transcript.id),
      })
    )
  );
}

async function* readEntriesOfFile(
  { database, mediaStore }: Dependencies,
  file: FileRow,
  fileNumber: number
): AsyncGenerator<ArchiveEntry> {
  const directory = file.deletedAt ? 'trash' : 'recordings';
  const getName = (extension: string): string =>
    `${directory}/${createSafeFileName(`${fileNumber} ${file.title}`, extension)}`;

  const versions = await listTranscriptVersions(database, file.id);
  const bookmarkRows = await database.select().from(bookmarks).where(eq(bookmarks.fileId, file.id));
  yield {
    name: getName('json'),
    input: formatJson({
      file: fileSchema.parse(file),
      bookmarks: bookmarkSchema.array().parse(bookmarkRows),
      transcripts: versions,
    }),
  };

  const currentVersion = versions.find(({ transcript }) => transcript.id === file.transcriptId);
  if (currentVersion) {
    const { segments } = currentVersion;
    yield { name: getName('txt'), input: formatTxt({ title: file.title, segments }) };
    yield { name: getName('srt'), input: formatSrt({ segments }) };
  }

  if (!file.storageKey) return;
  const name = getName(await detectExtension(mediaStore, file));
  const original = await mediaStore.readObject(file.storageKey);
  try {
    yield { name, input: original, size: file.sizeBytes };
  } finally {
    // client-zip does not close its input when the client disconnects.
    original.destroy();
  }
}

/** Files are numbered oldest first, which keeps equal titles apart. */
export async function* readFileEntries(
  dependencies: Dependencies,
  ownerId: string
): AsyncGenerator<ArchiveEntry> {
  const { database } = dependencies;
  const rows = await database
    .select({ id: files.id })
    .from(files)
    .where(eq(files.ownerId, ownerId))
    .orderBy(files.createdAt);
  for (const [index, { id }] of rows.entries()) {
    // A download can take hours, during which a file can change or be purged.
    const file = await findFile(database, ownerId, id);
    if (file) yield* readEntriesOfFile(dependencies, file, index + 1);
  }
}
