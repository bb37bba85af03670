import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '../design/EmptyState';
import { LoadingState } from '../design/LoadingState';
import { Notice } from '../design/Notice';
import { QueryFallback } from '../design/QueryFallback';
import { gap, padding } from '../design/tokens';
import { ResultList } from './ResultList';
import { useSearchResults } from './useSearch';

export function SearchResults({ queryText }: { queryText: string }): ReactNode {
  const { t } = useTranslation();
  const resultsQuery = useSearchResults(queryText);
  if (!resultsQuery.data) return <QueryFallback query={resultsQuery} />;

  const { pages } = resultsQuery.data;
  const results = pages.flatMap(page => page.results);
  if (results.length === 0 && resultsQuery.isPlaceholderData) return <LoadingState />;

  function loadNextPage(): void {
    if (resultsQuery.hasNextPage) void resultsQuery.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <>
      {pages.some(page => page.isLocalOnly) && (
        <Notice
          tone="warning"
          icon={CloudOff}
          message={t('search.localOnly')}
          style={styles.notice}
        />
      )}
      {results.length === 0 ? (
        <EmptyState
          icon={SearchX}
          title={t('search.noResults')}
          message={t('search.noResultsHint')}
        />
      ) : (
        <ResultList
          key={queryText}
          results={results}
          queryText={queryText}
          isLoadingMore={resultsQuery.isFetchingNextPage}
          onEndReached={loadNextPage}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: gap.small, marginHorizontal: padding.page },
});
