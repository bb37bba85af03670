import type { MediaFile } from '@quotepin/contracts';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FileClock from 'lucide-react-native/icons/file-clock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import UserCheck from 'lucide-react-native/icons/user-check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../design/IconButton';
import { MenuRow } from '../design/MenuRow';
import { Sheet } from '../design/Sheet';
import { ExportSheet } from '../export/ExportSheet';
import { formatDateTime } from '../i18n/formatDate';
import { RenameFileSheet } from '../library/RenameFileSheet';
import { TranscribeAgainSheet } from '../library/TranscribeAgainSheet';
import { useAppNavigation } from '../navigation/routes';
import { RemoveAudioRow } from '../playback/RemoveAudioRow';
import { useTrashFile } from '../trash/useTrashFile';
import { describeTranscript } from './describeTranscript';
import { useTranscriptVersions } from './useTranscript';

export function FileMenu({ file }: { file: MediaFile }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const trashFile = useTrashFile();
  const versions = useTranscriptVersions(file.id);
  const [sheet, setSheet] = useState<'menu' | 'export' | 'rename' | 'transcribe' | null>(null);
  const closeSheet = (): void => setSheet(null);
  const canTranscribeAgain =
    (file.status === 'ready' || file.status === 'failed') &&
    versions.every(version => version.kind !== 'human');

  function openOrderReview(): void {
    closeSheet();
    navigation.navigate('OrderReview', { fileId: file.id });
  }

  function openVersion(transcriptId: string): void {
    closeSheet();
    navigation.navigate('TranscriptVersion', { fileId: file.id, transcriptId });
  }

  function deleteFile(): void {
    closeSheet();
    trashFile(file.id);
    navigation.goBack();
  }

  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label={t('transcript.moreActions')}
        onPress={() => setSheet('menu')}
      />
      {sheet === 'menu' && (
        <Sheet title={file.title} onClose={closeSheet}>
          <MenuRow icon={Share} label={t('transcript.export')} onPress={() => setSheet('export')} />
          <MenuRow icon={Tag} label={t('library.rename')} onPress={() => setSheet('rename')} />
          {file.status === 'ready' && (
            <MenuRow
              icon={UserCheck}
              label={t('transcript.orderReview')}
              onPress={openOrderReview}
            />
          )}
          {canTranscribeAgain && (
            <MenuRow
              icon={RefreshCw}
              label={t('library.transcribeAgain')}
              onPress={() => setSheet('transcribe')}
            />
          )}
          {versions
            .filter(version => version.id !== file.transcriptId)
            .map(version => (
              <MenuRow
                key={version.id}
                icon={FileClock}
                label={describeTranscript(t, version)}
                description={formatDateTime(version.updatedAt)}
                onPress={() => openVersion(version.id)}
              />
            ))}
          <RemoveAudioRow file={file} onRemoved={closeSheet} />
          {!file.deletedAt && (
            <MenuRow isDestructive icon={Trash} label={t('common.delete')} onPress={deleteFile} />
          )}
        </Sheet>
      )}
      {sheet === 'export' && <ExportSheet file={file} onClose={closeSheet} />}
      {sheet === 'rename' && <RenameFileSheet file={file} onClose={closeSheet} />}
      {sheet === 'transcribe' && <TranscribeAgainSheet file={file} onClose={closeSheet} />}
    </>
  );
}
