import { useMutation, useQuery } from '@tanstack/react-query';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../design/Button';
import { Notice } from '../design/Notice';
import { useToast } from '../design/Toast';
import { useBilling } from './useBilling';

/** Purchases Pro. A notice replaces it while the purchase is pending. */
export function PurchaseButton(): ReactNode {
  const { t } = useTranslation();
  const billing = useBilling();
  const showToast = useToast();
  const entitlementQuery = useQuery({
    queryKey: ['entitlement'],
    queryFn: () => billing.entitlement(),
  });
  const purchase = useMutation({
    mutationFn: () => billing.purchase('pro'),
    async onSuccess(outcome) {
      if (outcome === 'cancelled') showToast({ message: t('billing.purchaseCancelled') });
      else await entitlementQuery.refetch();
    },
  });

  if (entitlementQuery.data?.requestedPlan)
    return <Notice icon={Clock} message={t('billing.requestSent')} />;
  return (
    <Button label={t('billing.getPro')} isLoading={purchase.isPending} onPress={purchase.mutate} />
  );
}
