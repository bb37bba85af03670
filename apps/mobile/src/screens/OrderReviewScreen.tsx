import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '../design/Header';
import { QueryFallback } from '../design/QueryFallback';
import { Screen } from '../design/Screen';
import { useFile } from '../library/useFiles';
import type { ScreenProps } from '../navigation/routes';
import { OrderView } from '../review/OrderView';
import { PaySheet } from '../review/PaySheet';
import { QuoteView } from '../review/QuoteView';
import { useLatestOrder } from '../review/useLatestOrder';
import { MissingFile } from '../transcript/MissingFile';

function OrderReview({ fileId }: { fileId: string }): ReactNode {
  const orderQuery = useLatestOrder(fileId);
  const order = orderQuery.data;
  const [paySheetOrderId, setPaySheetOrderId] = useState<string | null>(null);
  const [dismissedOrderId, setDismissedOrderId] = useState<string | null>(null);

  if (order === undefined) return <QueryFallback query={orderQuery} />;
  if (order === null || order.id === dismissedOrderId)
    return <QuoteView fileId={fileId} onOrdered={setPaySheetOrderId} />;
  return (
    <>
      <OrderView
        order={order}
        onPay={() => setPaySheetOrderId(order.id)}
        onOrderAgain={() => setDismissedOrderId(order.id)}
      />
      {order.id === paySheetOrderId && order.status === 'quoted' && (
        <PaySheet order={order} onClose={() => setPaySheetOrderId(null)} />
      )}
    </>
  );
}

export function OrderReviewScreen({ route }: ScreenProps<'OrderReview'>): ReactNode {
  const { t } = useTranslation();
  const fileQuery = useFile(route.params.fileId);
  const file = fileQuery.data;
  if (!file) return <MissingFile query={fileQuery} />;
  return (
    <Screen>
      <StackHeader title={t('review.title')} subtitle={file.title} />
      <OrderReview fileId={file.id} />
    </Screen>
  );
}
