import { createHash } from 'node:crypto';

import { type Subtitles, SUBTITLES_ENGINE } from '@quotepin/contracts';

import type { DatabasePool } from '../db/database';
import { runOwnerTransaction } from '../db/ownerTransaction';
import { getFile } from '../files/fileRows';
import { ApiError } from '../http/apiError';
import { replaceTranscript } from '../transcripts/replaceTranscript';
import { findCurrentTranscript } from '../transcripts/transcriptRows';
import { parseSubtitles } from './parseSubtitles';

/** Makes `subtitles` the transcript of a file whose upload is not complete. Safe to repeat. */
export async function attachSubtitles(
  database: DatabasePool,
  ownerId: string,
  fileId: string,
  subtitles: Subtitles
): Promise<void> {
  const segments = parseSubtitles(subtitles);
  const contentSha256 = createHash('sha256').update(subtitles.content).digest('hex');

  await runOwnerTransaction(database, ownerId, async transaction => {
    const file = await getFile(transaction.database, ownerId, fileId);
    const transcript = await findCurrentTranscript(transaction.database, file);
    if (transcript?.providerJobId === contentSha256) return;
    if (file.storageKey)
      throw new ApiError('invalid_file_status', `The upload of file ${fileId} is already complete`);
    await replaceTranscript(transaction, fileId, {
      kind: 'machine',
      engine: SUBTITLES_ENGINE,
      providerJobId: contentSha256,
      confidence: 1,
      segments,
    });
  });
}
