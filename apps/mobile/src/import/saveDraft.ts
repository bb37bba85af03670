import type { FileDetails, Subtitles } from '@quotepin/contracts';

import { saveCheckpoint } from '../recording/recordingDraft';
import type { Session } from '../session/openSession';
import { type FileDraft, getSubtitleUri } from '../sync/fileDraft';
import { uploadOperation } from '../sync/uploadOperation';

interface DraftSubmission {
  draft: FileDraft;
  stagedPath?: string;
  details: FileDetails;
  subtitles?: Subtitles;
}

/** Puts the file in the Library with its final details, and queues its upload. */
export async function saveDraft(
  session: Session,
  { draft, stagedPath, details, subtitles }: DraftSubmission
): Promise<void> {
  const {
    device: { fileSystem },
    queue,
    storage,
  } = session;
  const file = {
    ...draft.file,
    ...details,
    tag: details.tag || null,
    speakerCount: details.speakerCount ?? null,
  };
  const savedDraft: FileDraft = { ...draft, file };
  if (subtitles) {
    savedDraft.subtitles = { format: subtitles.format, uri: getSubtitleUri(file.id) };
    await fileSystem.writeFile(
      storage.resolveUri(savedDraft.subtitles.uri),
      subtitles.content,
      'utf8'
    );
  }
  if (stagedPath) await fileSystem.moveFile(stagedPath, storage.resolveUri(draft.localUri));
  // A recording's upload has been queued since its first second.
  if (file.source === 'recorded') await saveCheckpoint(session, savedDraft);
  else await queue.enqueue(uploadOperation, savedDraft);
}
