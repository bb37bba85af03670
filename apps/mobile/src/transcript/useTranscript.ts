import type { Transcript, TranscriptResponse } from '@quotepin/contracts';
import type { UseQueryResult } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { useEffect } from 'react';

import { useSession } from '../session/useSession';
import { segments, transcripts } from '../storage/schema';
import { findTranscript, listTranscripts } from '../storage/transcriptQueries';
import { useDatabaseQuery } from '../storage/useDatabaseQuery';
import { downloadTranscript } from './downloadTranscript';

export function useTranscript(transcriptId: string): UseQueryResult<TranscriptResponse | null> {
  const session = useSession();
  const transcriptQuery = useDatabaseQuery({
    key: ['transcript', transcriptId],
    tables: [transcripts, segments],
    load: queries => findTranscript(queries, transcriptId),
  });
  const isIncomplete = transcriptQuery.data === null;
  useEffect(() => {
    // After a failure the pull still delivers it.
    if (isIncomplete) downloadTranscript(session, transcriptId).catch(noop);
  }, [isIncomplete, session, transcriptId]);
  return transcriptQuery;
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
