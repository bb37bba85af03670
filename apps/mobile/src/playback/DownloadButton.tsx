import type { MediaFile } from '@quotepin/contracts';
import { useMutation } from '@tanstack/react-query';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { IconButton } from '../design/IconButton';
import { Text } from '../design/Text';
import { useSession } from '../session/useSession';
import { useLocalMedia } from './useLocalMedia';

/** Offers the download of audio that is not on this phone, and shows its progress. */
export function DownloadButton({ file }: { file: MediaFile }): ReactNode {
  const { t } = useTranslation();
  const { audioDownloads } = useSession();
  const media = useLocalMedia(file.id);
  const fraction = useStore(audioDownloads.progress, progress => progress[file.id]);
  const download = useMutation({ mutationFn: () => audioDownloads.downloadAudio(file) });

  if (fraction !== undefined) {
    const percent = Math.floor(fraction * 100);
    return (
      <Text aria-label={t('playback.downloading', { percent })} variant="timestamp" color="accent">
        {t('playback.percent', { percent })}
      </Text>
    );
  }
  if (!media || media.localUri || media.playbackUri || file.playbackSizeBytes === null) return null;
  return (
    <IconButton
      icon={CloudDownload}
      color="secondary"
      label={t('playback.download')}
      onPress={download.mutate}
    />
  );
}
