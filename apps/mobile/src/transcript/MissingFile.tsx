import type { UseQueryResult } from '@tanstack/react-query';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../design/EmptyState';
import { StackHeader } from '../design/Header';
import { QueryFallback } from '../design/QueryFallback';
import { Screen } from '../design/Screen';

/** The screen of a file that is still loading, failed to load, or does not exist. */
export function MissingFile({ query }: { query: UseQueryResult }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title="" />
      {query.data === null ? (
        <EmptyState
          icon={FileX}
          title={t('transcript.missingTitle')}
          message={t('transcript.missingMessage')}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
