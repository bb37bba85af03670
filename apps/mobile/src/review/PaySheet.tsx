import type { ReviewOrder } from '@quotepin/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatPrice } from '../billing/formatPrice';
import { useBilling } from '../billing/useBilling';
import { Sheet } from '../design/Sheet';
import { Text } from '../design/Text';

interface PaySheetProps {
  order: ReviewOrder;
  onClose(): void;
}

export function PaySheet({ order, onClose }: PaySheetProps): ReactNode {
  const { t } = useTranslation();
  const { OrderPayment } = useBilling();
  return (
    <Sheet title={t('review.paySheetTitle')} onClose={onClose}>
      <Text variant="pageTitle">{formatPrice(order.amountCents, order.currency)}</Text>
      <OrderPayment order={order} />
    </Sheet>
  );
}
