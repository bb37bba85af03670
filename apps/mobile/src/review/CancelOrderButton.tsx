import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteReviewOrder } from '../api/reviewOrderApi';
import { Button } from '../design/Button';
import { ConfirmSheet } from '../design/ConfirmSheet';
import { useSession } from '../session/useSession';

export function CancelOrderButton({ orderId }: { orderId: string }): ReactNode {
  const { t } = useTranslation();
  const { api, pull } = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  const cancelOrder = useMutation({
    mutationFn: () => deleteReviewOrder(api, orderId),
    onSuccess: () => pull.refresh(),
  });
  return (
    <>
      <Button
        variant="plain"
        label={t('review.cancelOrder')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('review.cancelTitle')}
          message={t('review.cancelMessage')}
          confirmLabel={t('review.confirmCancel')}
          isLoading={cancelOrder.isPending}
          onConfirm={cancelOrder.mutate}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
