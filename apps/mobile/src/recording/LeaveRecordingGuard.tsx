import { usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../design/ConfirmSheet';
import { useSession } from '../session/useSession';

/** While it is mounted, the back button and gesture only offer to stop the recording. */
export function LeaveRecordingGuard(): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const stopping = useMutation({ mutationFn: useSession().recorder.stop });
  usePreventRemove(true, () => setIsConfirming(true));

  if (!isConfirming) return null;
  return (
    <ConfirmSheet
      title={t('recording.leave.title')}
      message={t('recording.leave.message')}
      confirmLabel={t('recording.leave.confirm')}
      isLoading={stopping.isPending}
      onConfirm={stopping.mutate}
      onClose={() => setIsConfirming(false)}
    />
  );
}
