import AudioLines from 'lucide-react-native/icons/audio-lines';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { MenuRow } from '../design/MenuRow';
import { useLocalMedia } from '../playback/useLocalMedia';
import { useSession } from '../session/useSession';
import type { ExportRowProps } from './exportRowProps';
import { shareMedia } from './shareExports';

export function MediaExportRow({ file, isExporting, onExport }: ExportRowProps): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const { localUri, playbackUri } = useLocalMedia(file.id) ?? {};
  const fraction = useStore(session.audioDownloads.progress, progress => progress[file.id]);
  const isOnDevice = Boolean(localUri ?? playbackUri);
  const canDownload = file.playbackSizeBytes !== null && fraction === undefined;
  const isVideo = Boolean(localUri) && file.mediaType === 'video';

  function describeMedia(): string {
    if (localUri) return t('export.original');
    if (playbackUri) return t('export.playbackCopy');
    if (fraction !== undefined)
      return t('playback.downloading', { percent: Math.floor(fraction * 100) });
    return t(canDownload ? 'export.playbackCopyToDownload' : 'export.noAudio');
  }

  async function exportMedia(): Promise<void> {
    if (!isOnDevice) await session.audioDownloads.downloadAudio(file);
    await shareMedia(session, file);
  }

  return (
    <MenuRow
      icon={isVideo ? Video : AudioLines}
      label={t(isVideo ? 'export.video' : 'export.audio')}
      description={describeMedia()}
      isDisabled={isExporting || !(isOnDevice || canDownload)}
      onPress={() => onExport(exportMedia)}
    />
  );
}
