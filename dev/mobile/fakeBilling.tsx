import type { ReviewOrder } from '@quotepin/contracts';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { ApiClient } from '../../apps/mobile/src/api/apiClient';
import type { JsonRequest } from '../../apps/mobile/src/api/httpClient';
import { AppError } from '../../apps/mobile/src/appError';
import type { Billing, PurchaseOutcome } from '../../apps/mobile/src/billing/billing';
import { createServerBilling } from '../../apps/mobile/src/billing/serverBilling';
import { Button } from '../../apps/mobile/src/design/Button';
import { useToast } from '../../apps/mobile/src/design/Toast';
import { SimulatedPaymentPanel, type SimulatedResult } from './SimulatedPaymentPanel';

type PaymentRequest = Pick<JsonRequest<unknown>, 'method' | 'path' | 'body'>;

/** Pays through dev/server/paymentRoutes.ts, with the result that the user selects on the screen. */
export function createFakeBilling(api: ApiClient): Billing {
  const resultStore = createStore<SimulatedResult>(() => 'Succeeds');

  async function simulatePayment(request: PaymentRequest): Promise<PurchaseOutcome> {
    const result = resultStore.getState();
    if (result === 'Is cancelled') return 'cancelled';
    if (result === 'Fails') throw new AppError('payment_failed');
    await api.sendJson({ ...request, responseSchema: z.void() });
    return 'purchased';
  }

  function OrderPayment({ order }: { order: ReviewOrder }): ReactNode {
    const showToast = useToast();
    const payOrder = useMutation({
      mutationFn: () =>
        simulatePayment({ method: 'POST', path: `/dev/review-orders/${order.id}/pay` }),
      onSuccess(outcome) {
        if (outcome === 'cancelled') showToast({ message: 'Payment cancelled.' });
      },
    });
    return (
      <>
        <SimulatedPaymentPanel resultStore={resultStore} />
        <Button label="Simulate payment" isLoading={payOrder.isPending} onPress={payOrder.mutate} />
      </>
    );
  }

  return {
    ...createServerBilling(api),
    purchase: plan => simulatePayment({ method: 'PUT', path: '/dev/plan', body: { plan } }),
    PlanPayment: () => <SimulatedPaymentPanel resultStore={resultStore} />,
    OrderPayment,
  };
}
