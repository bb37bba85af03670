import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../design/ConfirmSheet';
import { IconButton } from '../design/IconButton';
import { useSession } from '../session/useSession';

export function DiscardRecordingButton(): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const discarding = useMutation({ mutationFn: useSession().recorder.discard });
  return (
    <>
      <IconButton
        icon={Trash}
        color="secondary"
        label={t('recording.discard.label')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('recording.discard.title')}
          message={t('recording.discard.message')}
          confirmLabel={t('common.discard')}
          isLoading={discarding.isPending}
          onConfirm={discarding.mutate}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
