import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../design/Button';
import { useToast } from '../design/Toast';
import { useSession } from '../session/useSession';
import { useBilling } from './useBilling';

export function RestoreButton(): ReactNode {
  const { t } = useTranslation();
  const billing = useBilling();
  const { pull } = useSession();
  const showToast = useToast();
  const restore = useMutation({
    async mutationFn() {
      const { plan } = await billing.restore();
      await pull.refresh();
      showToast({ message: t(`billing.restored.${plan}`) });
    },
  });
  return (
    <Button
      variant="plain"
      label={t('billing.restore')}
      isLoading={restore.isPending}
      onPress={restore.mutate}
    />
  );
}
