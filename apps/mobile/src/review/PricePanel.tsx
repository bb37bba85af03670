import type { ReviewOrderStatus, ReviewQuote } from '@quotepin/contracts';
import { getTurnaroundDays, OPEN_ORDER_STATUSES } from '@quotepin/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatPrice } from '../billing/formatPrice';
import { Panel } from '../design/Panel';
import { ValueRow } from '../design/ValueRow';
import { formatDateTime } from '../i18n/formatDate';

interface PricePanelProps {
  quote: ReviewQuote;
  status: ReviewOrderStatus;
  paymentRef: string | null;
}

export function PricePanel({ quote, status, paymentRef }: PricePanelProps): ReactNode {
  const { t } = useTranslation();
  const { minutes, amountCents, currency, etaAt } = quote;
  const eta =
    status === 'quoted'
      ? t('review.turnaround', { days: getTurnaroundDays(minutes) })
      : formatDateTime(etaAt);
  return (
    <Panel title={t('review.price')}>
      <ValueRow label={t('review.length')} value={t('review.minuteCount', { count: minutes })} />
      <ValueRow
        label={t('review.pricePerMinute')}
        value={formatPrice(amountCents / minutes, currency)}
      />
      <ValueRow label={t('review.total')} value={formatPrice(amountCents, currency)} />
      {OPEN_ORDER_STATUSES.includes(status) && <ValueRow label={t('review.eta')} value={eta} />}
      {paymentRef !== null && <ValueRow label={t('review.paymentRef')} value={paymentRef} />}
    </Panel>
  );
}
