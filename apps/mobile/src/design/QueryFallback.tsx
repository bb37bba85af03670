import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '../i18n/describeError';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { LoadingState } from './LoadingState';

interface QueryFallbackProps {
  query: { error: unknown; refetch(): unknown };
}

/** Stands in for the content of a query that has no data: a spinner, or its error with Retry. */
export function QueryFallback({ query }: QueryFallbackProps): ReactNode {
  const { t } = useTranslation();
  if (!query.error) return <LoadingState />;
  return (
    <EmptyState
      icon={CircleAlert}
      title={t('common.loadFailed')}
      message={describeError(t, query.error)}
    >
      <Button label={t('common.retry')} onPress={query.refetch} />
    </EmptyState>
  );
}
