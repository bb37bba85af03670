import type { ReviewOrder } from '@quotepin/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApiClient } from '../api/apiClient';
import { fetchEntitlement, fetchPlans, putPlanRequest } from '../api/billingApi';
import { useAccount } from '../session/useSession';
import { PaymentInstructions } from './PaymentInstructions';
import type { Billing } from './billing';

function PlanPayment(): ReactNode {
  const { t } = useTranslation();
  const { profile } = useAccount();
  return <PaymentInstructions explanation={t('billing.planPayment')} reference={profile.email} />;
}

function OrderPayment({ order }: { order: ReviewOrder }): ReactNode {
  const { t } = useTranslation();
  return <PaymentInstructions explanation={t('billing.orderPayment')} reference={order.id} />;
}

/** The user pays the operator outside the app, and the operator confirms it with the admin CLI. */
export function createServerBilling(api: ApiClient): Billing {
  return {
    getPlans: () => fetchPlans(api),
    async purchase(planId) {
      const { plan } = await putPlanRequest(api, planId);
      return plan === planId ? 'purchased' : 'pending';
    },
    // A plan belongs to the account, so the device has no receipt to send.
    restore: () => fetchEntitlement(api),
    entitlement: () => fetchEntitlement(api),
    PlanPayment,
    OrderPayment,
  };
}
