import type { SearchResult } from '@quotepin/contracts';
import { type ReactNode, useState } from 'react';

import { CardList } from '../design/CardList';
import { LoadingState } from '../design/LoadingState';
import { ResultCard } from './ResultCard';

interface ResultListProps {
  results: SearchResult[];
  queryText: string;
  isLoadingMore: boolean;
  onEndReached(): void;
}

export function ResultList({
  results,
  queryText,
  isLoadingMore,
  onEndReached,
}: ResultListProps): ReactNode {
  // Not in the cards, because the list recycles them.
  const [expandedFileIds, setExpandedFileIds] = useState<string[]>([]);
  return (
    <CardList
      data={results}
      keyExtractor={result => result.fileId}
      renderItem={({ item }) => (
        <ResultCard
          result={item}
          queryText={queryText}
          isExpanded={expandedFileIds.includes(item.fileId)}
          onExpand={() => setExpandedFileIds([...expandedFileIds, item.fileId])}
        />
      )}
      onEndReached={onEndReached}
      ListFooterComponent={isLoadingMore ? LoadingState : null}
    />
  );
}
