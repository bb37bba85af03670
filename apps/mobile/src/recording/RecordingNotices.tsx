import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../design/Notice';
import { useRecording } from './useRecording';

export function RecordingNotices(): ReactNode {
  const { t } = useTranslation();
  const isInterrupted = useRecording(recording => recording.status === 'interrupted');
  const isSilent = useRecording(
    recording => recording.status === 'recording' && recording.isSilent
  );
  const isStorageLow = useRecording(recording => recording.isStorageLow);
  return (
    <>
      {isInterrupted && <Notice tone="warning" message={t('recording.interrupted')} />}
      {isSilent && <Notice tone="warning" message={t('recording.silent')} />}
      {isStorageLow && <Notice tone="warning" message={t('recording.storageLow')} />}
    </>
  );
}
