import type { MediaFile, Segment } from '@quotepin/contracts';
import { findHighlightRanges, type ParsedSearchQuery } from '@quotepin/core';
import MicOff from 'lucide-react-native/icons/mic-off';
import { type ReactNode, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AnalysisActions } from '../analysis/AnalysisActions';
import { EmptyState } from '../design/EmptyState';
import { QueryFallback } from '../design/QueryFallback';
import type { PassageTarget } from '../navigation/routes';
import { EditSegmentSheet } from './EditSegmentSheet';
import { FindBar } from './FindBar';
import { SegmentActionsSheet } from './SegmentActionsSheet';
import { SegmentList, type SegmentListHandle } from './SegmentList';
import { SpeakerBar } from './SpeakerBar';
import { TranscriptNotices } from './TranscriptNotices';
import { listSpeakers } from './listSpeakers';
import { useTranscript } from './useTranscript';

export type TranscriptMode = 'read' | 'find' | 'edit';

interface TranscriptViewProps {
  file: MediaFile;
  transcriptId: string;
  mode: TranscriptMode;
  highlight: PassageTarget['highlight'];
}

export function TranscriptView({
  file,
  transcriptId,
  mode,
  highlight,
}: TranscriptViewProps): ReactNode {
  const { t } = useTranslation();
  const transcriptQuery = useTranscript(transcriptId);
  const listRef = useRef<SegmentListHandle>(null);
  const [findQuery, setFindQuery] = useState<ParsedSearchQuery>({ terms: [] });
  const [sheet, setSheet] = useState<{ kind: 'actions' | 'edit'; segment: Segment } | null>(null);

  // The rows are memoized, so these three must keep their identity.
  const openActions = useCallback((segment: Segment) => setSheet({ kind: 'actions', segment }), []);
  const openEditor = useCallback((segment: Segment) => setSheet({ kind: 'edit', segment }), []);
  const getHighlightRanges = useCallback(
    (segment: Segment) => {
      if (mode === 'find') return findHighlightRanges(segment.text, findQuery);
      return mode === 'read' && segment.id === highlight?.segmentId ? highlight.ranges : [];
    },
    [findQuery, highlight, mode]
  );

  const segments = transcriptQuery.data?.segments ?? [];
  const showSegment = (segment: Segment): void => listRef.current?.scrollToSegment(segment);
  const closeSheet = (): void => setSheet(null);

  function renderTranscript(): ReactNode {
    if (!transcriptQuery.data) return <QueryFallback query={transcriptQuery} />;
    const notices = (
      <TranscriptNotices {...transcriptQuery.data} file={file} onShowSegment={showSegment} />
    );
    if (segments.length === 0) {
      return (
        <>
          {notices}
          <EmptyState
            icon={MicOff}
            title={t('transcript.noSpeechTitle')}
            message={t('transcript.noSpeechMessage')}
          />
        </>
      );
    }
    return (
      <>
        {mode === 'read' && !file.deletedAt && <AnalysisActions fileId={file.id} />}
        {mode === 'find' && (
          <FindBar segments={segments} onQueryChange={setFindQuery} onShowMatch={showSegment} />
        )}
        {mode === 'edit' && (
          <SpeakerBar fileId={file.id} transcriptId={transcriptId} segments={segments} />
        )}
        <SegmentList
          ref={listRef}
          fileId={file.id}
          segments={segments}
          header={notices}
          getHighlightRanges={getHighlightRanges}
          onOpenActions={openActions}
          onEdit={mode === 'edit' ? openEditor : undefined}
        />
      </>
    );
  }

  // The sheets stay mounted while a replaced transcript loads, so typed text survives.
  return (
    <>
      {renderTranscript()}
      {sheet?.kind === 'actions' && (
        <SegmentActionsSheet
          file={file}
          segment={sheet.segment}
          segments={segments}
          onEdit={openEditor}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'edit' && (
        <EditSegmentSheet
          segment={sheet.segment}
          speakers={listSpeakers(segments)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
