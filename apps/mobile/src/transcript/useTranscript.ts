import type { Transcript, TranscriptResponse } from '@quotepin/contracts';
import type { UseQueryResult } from '@tanstack/react-query';

import { segments, transcripts } from '../storage/schema';
import { findTranscript, listTranscripts } from '../storage/transcriptQueries';
import { useDatabaseQuery } from '../storage/useDatabaseQuery';

export function useTranscript(transcriptId: string): UseQueryResult<TranscriptResponse | null> {
  return useDatabaseQuery({
    key: ['transcript', transcriptId],
    tables: [transcripts, segments],
    load: queries => findTranscript(queries, transcriptId),
  });
}

/** Returns every transcript of the file, newest first. */
export function useTranscriptVersions(fileId: string): Transcript[] {
  return (
    useDatabaseQuery({
      key: ['transcripts', fileId],
      tables: [transcripts],
      load: queries => listTranscripts(queries, fileId),
    }).data ?? []
  );
}
