import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { fetchPaymentInstructions } from '../api/billingApi';
import { Panel, SectionTitle } from '../design/Panel';
import { QueryFallback } from '../design/QueryFallback';
import { Text } from '../design/Text';
import { useSession } from '../session/useSession';

interface PaymentInstructionsProps {
  explanation: string;
  /** What the operator needs in order to match the payment. */
  reference: string;
}

export function PaymentInstructions({
  explanation,
  reference,
}: PaymentInstructionsProps): ReactNode {
  const { t } = useTranslation();
  const { api } = useSession();
  const query = useQuery({
    queryKey: ['paymentInstructions'],
    queryFn: () => fetchPaymentInstructions(api),
  });
  return (
    <Panel title={t('billing.howToPay')}>
      <Text color="secondary">{explanation}</Text>
      {query.data === undefined ? (
        <QueryFallback query={query} />
      ) : (
        <Text selectable variant="label">
          {query.data}
        </Text>
      )}
      <SectionTitle title={t('billing.reference')} />
      <Text selectable variant="label">
        {reference}
      </Text>
    </Panel>
  );
}
