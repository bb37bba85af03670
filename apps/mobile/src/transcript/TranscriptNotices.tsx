import type { MediaFile, Segment, TranscriptResponse } from '@quotepin/contracts';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '../design/Notice';
import { gap, padding } from '../design/tokens';
import { FileStatusPanel } from '../library/FileStatusPanel';
import { useEnqueue } from '../session/useEnqueue';
import { restoreFileOperation } from '../trash/operations';

interface TranscriptNoticesProps extends TranscriptResponse {
  file: MediaFile;
  onShowSegment(segment: Segment): void;
}

/** What the reader should know before relying on this transcript. */
export function TranscriptNotices({
  file,
  transcript,
  segments,
  onShowSegment,
}: TranscriptNoticesProps): ReactNode {
  const { t } = useTranslation();
  const restoreFile = useEnqueue(restoreFileOperation);
  const conflictedSegments = segments.filter(segment => segment.conflicts.length > 0);
  const [firstConflictedSegment] = conflictedSegments;
  const isRoughDraft =
    transcript.engine === 'pocketsphinx' && !file.liveDraft && segments.length > 0;
  return (
    <View style={styles.notices}>
      {file.deletedAt !== null && (
        <Notice
          tone="warning"
          message={t('transcript.inTrash')}
          action={{ label: t('trash.restore'), onPress: () => restoreFile({ fileId: file.id }) }}
        />
      )}
      <FileStatusPanel file={file} />
      {file.liveDraft && <Notice message={t('transcript.liveDraft')} />}
      {isRoughDraft && <Notice message={t('transcript.roughDraft')} />}
      {transcript.kind === 'human' && (
        <Notice tone="success" icon={BadgeCheck} message={t('transcript.humanReviewed')} />
      )}
      {firstConflictedSegment && (
        <Notice
          tone="warning"
          message={t('transcript.conflictCount', { count: conflictedSegments.length })}
          action={{
            label: t('transcript.showConflict'),
            onPress: () => onShowSegment(firstConflictedSegment),
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: gap.small, paddingHorizontal: padding.page, paddingVertical: gap.tight },
});
