import { fetchTranscript } from '../api/transcriptApi';
import type { Session } from '../session/openSession';
import { findFile } from '../storage/fileQueries';

/** Stores one transcript ahead of the pull, which on a new device can take minutes to reach it. */
export async function downloadTranscript(
  { api, database, push, queue }: Session,
  transcriptId: string
): Promise<void> {
  const { transcript, segments } = await fetchTranscript(api, transcriptId);
  await push.waitForResponses();
  await database.write(async queries => {
    const isPurged = (await findFile(queries, transcript.fileId)) === null;
    if (!isPurged) await queue.storeServerChanges(queries, { transcripts: [transcript], segments });
  });
}
