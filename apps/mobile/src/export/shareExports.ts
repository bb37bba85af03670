// SCAFFOLD. File Detail and the analysis result call these. Each also queues POST /files/{id}/exports.
import type { MediaFile, Segment } from '@quotepin/contracts';

import type { Session } from '../session/openSession';

/** Shares one quote with its speaker, file and time. */
export async function shareQuote(
  session: Session,
  file: MediaFile,
  segment: Pick<Segment, 'speaker' | 'startMs' | 'text'>
): Promise<void> {}

/** Shares `text`, which quotes the files `fileIds`, as a TXT file named after `title`. */
export async function shareTextDocument(
  session: Session,
  textDocument: { title: string; text: string; fileIds: string[] }
): Promise<void> {}
