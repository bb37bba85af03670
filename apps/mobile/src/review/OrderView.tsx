import type { ReviewOrder } from '@quotepin/contracts';
import { OPEN_ORDER_STATUSES } from '@quotepin/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatPrice } from '../billing/formatPrice';
import { Button } from '../design/Button';
import { ScreenBody, ScreenFooter } from '../design/Screen';
import { SyncBanner } from '../library/SyncBanner';
import { useAppNavigation } from '../navigation/routes';
import { CancelOrderButton } from './CancelOrderButton';
import { OrderTracker } from './OrderTracker';
import { PricePanel } from './PricePanel';
import { ReviewTerms } from './ReviewTerms';

interface OrderViewProps {
  order: ReviewOrder;
  onPay(): void;
  onOrderAgain(): void;
}

function OrderActions({ order, onPay, onOrderAgain }: OrderViewProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  switch (order.status) {
    case 'quoted':
      return (
        <>
          <Button
            label={t('review.pay', { total: formatPrice(order.amountCents, order.currency) })}
            onPress={onPay}
          />
          <CancelOrderButton orderId={order.id} />
        </>
      );
    case 'paid':
    case 'in_review':
      return <Button variant="outlined" label={t('common.done')} onPress={navigation.goBack} />;
    case 'delivered':
      return <Button label={t('review.openTranscript')} onPress={navigation.goBack} />;
    case 'refunded':
    case 'failed':
      return <Button label={t('review.orderAgain')} onPress={onOrderAgain} />;
  }
}

export function OrderView(props: OrderViewProps): ReactNode {
  const { order } = props;
  return (
    <>
      <SyncBanner />
      <ScreenBody>
        <OrderTracker order={order} />
        <PricePanel quote={order} status={order.status} paymentRef={order.paymentRef} />
        {OPEN_ORDER_STATUSES.includes(order.status) && <ReviewTerms />}
      </ScreenBody>
      <ScreenFooter>
        <OrderActions {...props} />
      </ScreenFooter>
    </>
  );
}
