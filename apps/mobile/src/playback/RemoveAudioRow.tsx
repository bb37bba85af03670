import type { MediaFile } from '@quotepin/contracts';
import { useMutation } from '@tanstack/react-query';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '../design/MenuRow';
import { useToast } from '../design/Toast';
import { useQueueItem, useSession } from '../session/useSession';
import { uploadOperation } from '../sync/uploadOperation';
import { useLocalMedia } from './useLocalMedia';

interface RemoveAudioRowProps {
  file: MediaFile;
  onRemoved(): void;
}

/** Shown only when the phone holds audio that the server can supply again. */
export function RemoveAudioRow({ file, onRemoved }: RemoveAudioRowProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const { audioDownloads, player } = useSession();
  const media = useLocalMedia(file.id);
  const uploadItem = useQueueItem(uploadOperation, file.id);
  const removal = useMutation({
    async mutationFn() {
      await player.stop();
      await audioDownloads.removeAudio(file);
    },
    onSuccess() {
      showToast({ tone: 'success', message: t('playback.removed') });
      onRemoved();
    },
  });

  if (uploadItem || file.playbackSizeBytes === null || !(media?.localUri || media?.playbackUri))
    return null;
  return (
    <MenuRow
      icon={HardDrive}
      label={t('playback.remove')}
      description={t('playback.removeDescription')}
      isDisabled={removal.isPending}
      onPress={removal.mutate}
    />
  );
}
