import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '../design/Header';
import { IconButton } from '../design/IconButton';
import { Screen } from '../design/Screen';
import { ExportSheet } from '../export/ExportSheet';
import { useFile } from '../library/useFiles';
import type { ScreenProps } from '../navigation/routes';
import { PlayerBar } from '../playback/PlayerBar';
import { useScreenPlayback } from '../playback/useScreenPlayback';
import { MissingFile } from '../transcript/MissingFile';
import { SegmentList } from '../transcript/SegmentList';
import { describeTranscript } from '../transcript/describeTranscript';
import { useTranscript } from '../transcript/useTranscript';

/** A replaced transcript, read-only. */
export function TranscriptVersionScreen({ route }: ScreenProps<'TranscriptVersion'>): ReactNode {
  const { fileId, transcriptId } = route.params;
  const { t } = useTranslation();
  const fileQuery = useFile(fileId);
  const transcriptQuery = useTranscript(transcriptId);
  const [isExporting, setIsExporting] = useState(false);
  useScreenPlayback(fileId);

  if (!fileQuery.data) return <MissingFile query={fileQuery} />;
  if (!transcriptQuery.data) return <MissingFile query={transcriptQuery} />;
  const file = { ...fileQuery.data, transcriptId };
  return (
    <Screen>
      <StackHeader
        title={file.title}
        subtitle={describeTranscript(t, transcriptQuery.data.transcript)}
      >
        <IconButton
          icon={Share}
          label={t('transcript.export')}
          onPress={() => setIsExporting(true)}
        />
      </StackHeader>
      <SegmentList fileId={fileId} segments={transcriptQuery.data.segments} />
      <PlayerBar file={file} />
      {isExporting && <ExportSheet file={file} onClose={() => setIsExporting(false)} />}
    </Screen>
  );
}
