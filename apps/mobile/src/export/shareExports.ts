import type { MediaFile, Segment, TranscriptResponse } from '@quotepin/contracts';
import { createSafeFileName, formatQuote } from '@quotepin/core';
import { compact } from 'es-toolkit';

import { AppError } from '../appError';
import { formatFileSummary } from '../library/formatFileSummary';
import type { Session } from '../session/openSession';
import { getLocalMedia } from '../storage/fileQueries';
import { recordExportOperation } from './operations';
import { TRANSCRIPT_FORMATS, type TranscriptFormatName } from './transcriptFormats';

/** Only an organization has an audit log. */
async function recordExports({ queue, status }: Session, fileIds: string[]): Promise<void> {
  if (status.getState().account.profile.orgId === null) return;
  for (const fileId of fileIds) await queue.enqueue(recordExportOperation, { fileId });
}

/** Shares one quote with its speaker, file and time. */
export async function shareQuote(
  session: Session,
  file: MediaFile,
  segment: Pick<Segment, 'speaker' | 'startMs' | 'text'>
): Promise<void> {
  await recordExports(session, [file.id]);
  await session.device.shareSheet.shareText(formatQuote({ ...segment, title: file.title }));
}

/** Shares `text`, which quotes the files `fileIds`, as a TXT file named after `title`. */
export async function shareTextDocument(
  session: Session,
  { title, text, fileIds }: { title: string; text: string; fileIds: string[] }
): Promise<void> {
  const { mimeType, encoding } = TRANSCRIPT_FORMATS.txt;
  const path = await session.storage.createCachePath(createSafeFileName(title, 'txt'));
  await session.device.fileSystem.writeFile(path, text, encoding);
  await recordExports(session, fileIds);
  await session.device.shareSheet.shareFile(path, mimeType);
}

export async function shareTranscript(
  session: Session,
  file: MediaFile,
  { transcript, segments }: TranscriptResponse,
  formatName: TranscriptFormatName
): Promise<void> {
  const { device, storage, t } = session;
  const { mimeType, encoding, createContent } = TRANSCRIPT_FORMATS[formatName];
  const details = compact([
    formatFileSummary(file),
    file.liveDraft && t('export.liveDraft'),
    transcript.engine === 'pocketsphinx' && t('transcript.roughDraft'),
  ]).join('\n');
  const path = await storage.createCachePath(createSafeFileName(file.title, formatName));
  await device.fileSystem.writeFile(
    path,
    createContent({ title: file.title, details, segments }),
    encoding
  );
  await recordExports(session, [file.id]);
  await device.shareSheet.shareFile(path, mimeType);
}

/** Shares the original if it is on this device, and otherwise the playback copy. */
export async function shareMedia(session: Session, file: MediaFile): Promise<void> {
  const { database, device, storage } = session;
  const { localUri, playbackUri } = await database.read(queries => getLocalMedia(queries, file.id));
  const uri = localUri ?? playbackUri;
  if (!uri) throw new AppError('audio_not_downloaded');

  const extension = uri.slice(uri.lastIndexOf('.') + 1);
  const path = await storage.createCachePath(createSafeFileName(file.title, extension));
  await device.fileSystem.copyFile(storage.resolveUri(uri), path);
  await recordExports(session, [file.id]);
  await device.shareSheet.shareFile(path, `${localUri ? file.mediaType : 'audio'}/*`);
}
