import { useMutation } from '@tanstack/react-query';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../design/Button';
import { EmptyState } from '../design/EmptyState';
import { LoadingState } from '../design/LoadingState';
import { describeError } from '../i18n/describeError';
import { useSession } from '../session/useSession';
import type { RecorderState } from './recorderState';

/** The Record screen while no recording is active. */
export function RecorderFallback({ state }: { state: RecorderState }): ReactNode {
  const { t } = useTranslation();
  const { device, recorder } = useSession();
  const openingSettings = useMutation({
    mutationFn: () => device.microphonePermission.openSettings(),
  });

  switch (state.status) {
    case 'permissionDenied':
      return (
        <EmptyState
          icon={MicOff}
          title={t('recording.permission.title')}
          message={t('recording.permission.message')}
        >
          <Button label={t('recording.permission.openSettings')} onPress={openingSettings.mutate} />
          <Button variant="outlined" label={t('recording.tryAgain')} onPress={recorder.start} />
        </EmptyState>
      );
    case 'failed':
      return (
        <EmptyState
          icon={MicOff}
          title={t('recording.failedTitle')}
          message={describeError(t, state.error)}
        >
          <Button label={t('recording.tryAgain')} onPress={recorder.start} />
        </EmptyState>
      );
    default:
      return <LoadingState />;
  }
}
