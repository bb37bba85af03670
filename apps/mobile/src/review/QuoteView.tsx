import { useMutation, useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { fetchReviewQuote, postReviewOrder } from '../api/reviewOrderApi';
import { Button } from '../design/Button';
import { QueryFallback } from '../design/QueryFallback';
import { ScreenBody, ScreenFooter } from '../design/Screen';
import { Text } from '../design/Text';
import { useSession } from '../session/useSession';
import { PricePanel } from './PricePanel';
import { ReviewTerms } from './ReviewTerms';

interface QuoteViewProps {
  fileId: string;
  onOrdered(orderId: string): void;
}

/** The server's price for a file that has no open order. An order is never queued while offline. */
export function QuoteView({ fileId, onOrdered }: QuoteViewProps): ReactNode {
  const { t } = useTranslation();
  const { api, pull } = useSession();
  const quoteQuery = useQuery({
    queryKey: ['reviewQuote', fileId],
    queryFn: () => fetchReviewQuote(api, fileId),
  });
  // Every attempt sends the same id, so a retry after a lost response finds its own order.
  const [orderId] = useState(() => createUuid());
  const createOrder = useMutation({
    async mutationFn() {
      await postReviewOrder(api, { id: orderId, fileId });
      onOrdered(orderId);
      await pull.refresh();
    },
  });

  if (!quoteQuery.data) return <QueryFallback query={quoteQuery} />;
  return (
    <>
      <ScreenBody>
        <Text role="heading" variant="heading">
          {t('review.headline')}
        </Text>
        <ReviewTerms />
        <PricePanel quote={quoteQuery.data} status="quoted" paymentRef={null} />
      </ScreenBody>
      <ScreenFooter>
        <Button
          label={t('review.continueToPayment')}
          isLoading={createOrder.isPending}
          onPress={createOrder.mutate}
        />
      </ScreenFooter>
    </>
  );
}
