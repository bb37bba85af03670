import type { MediaFile } from '@quotepin/contracts';
import Pencil from 'lucide-react-native/icons/pencil';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../design/Button';
import { StackHeader } from '../design/Header';
import { IconButton } from '../design/IconButton';
import { Screen, ScreenBody } from '../design/Screen';
import { FileStatusPanel } from '../library/FileStatusPanel';
import { formatFileSummary } from '../library/formatFileSummary';
import { useFile, useFileState } from '../library/useFiles';
import type { ScreenProps } from '../navigation/routes';
import { PlayerBar } from '../playback/PlayerBar';
import { useScreenPlayback } from '../playback/useScreenPlayback';
import { FileMenu } from '../transcript/FileMenu';
import { MissingFile } from '../transcript/MissingFile';
import { type TranscriptMode, TranscriptView } from '../transcript/TranscriptView';

function FileDetail({
  file,
  navigation,
  route,
}: ScreenProps<'FileDetail'> & { file: MediaFile }): ReactNode {
  const { target, isNew } = route.params;
  const { t } = useTranslation();
  const [mode, setMode] = useState<TranscriptMode>('read');
  useScreenPlayback(file.id, target?.startMs);

  const isOutOfMinutes = useFileState(file).kind === 'outOfMinutes';
  useEffect(() => {
    if (!isNew || !isOutOfMinutes) return;
    navigation.setParams({ isNew: false });
    navigation.navigate('Paywall', { exhaustedLimit: 'minutes' });
  }, [isNew, isOutOfMinutes, navigation]);

  return (
    <Screen>
      <StackHeader
        title={file.title}
        subtitle={mode === 'edit' ? t('transcript.editInstruction') : formatFileSummary(file)}
      >
        {mode === 'read' && file.transcriptId !== null && (
          <>
            <IconButton
              icon={Search}
              label={t('transcript.find')}
              onPress={() => setMode('find')}
            />
            <IconButton
              icon={Pencil}
              label={t('transcript.edit')}
              onPress={() => setMode('edit')}
            />
          </>
        )}
        {mode === 'read' ? (
          <FileMenu file={file} />
        ) : (
          <Button variant="plain" label={t('common.done')} onPress={() => setMode('read')} />
        )}
      </StackHeader>
      {file.transcriptId === null ? (
        <ScreenBody>
          <FileStatusPanel file={file} />
        </ScreenBody>
      ) : (
        <TranscriptView
          file={file}
          transcriptId={file.transcriptId}
          mode={mode}
          highlight={target?.highlight}
        />
      )}
      <PlayerBar file={file} />
    </Screen>
  );
}

export function FileDetailScreen(props: ScreenProps<'FileDetail'>): ReactNode {
  const fileQuery = useFile(props.route.params.fileId);
  return fileQuery.data ? (
    <FileDetail {...props} file={fileQuery.data} />
  ) : (
    <MissingFile query={fileQuery} />
  );
}
