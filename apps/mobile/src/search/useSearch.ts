import { FILE_SEARCH_HITS_PER_PAGE, type SearchHitPage } from '@quotepin/contracts';
import { useIsFocused } from '@react-navigation/native';
import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { getTableName } from 'drizzle-orm';

import { useIsOnline, useSession } from '../session/useSession';
import { files, segments } from '../storage/schema';
import { searchFile, searchLibrary, type SearchPage } from './searchLibrary';

/** DatabaseProvider repeats the search after a write to these, once its screen is in front. */
const SEARCH_META = { tableNames: [files, segments].map(getTableName) };

export function useSearchResults(
  queryText: string
): UseInfiniteQueryResult<InfiniteData<SearchPage>> {
  const session = useSession();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  return useInfiniteQuery({
    queryKey: ['searchResults', queryText, isOnline],
    queryFn: ({ pageParam }) => searchLibrary(session, { q: queryText, cursor: pageParam }),
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor,
    placeholderData: keepPreviousData,
    enabled: isFocused,
    staleTime: Infinity,
    meta: SEARCH_META,
  });
}

export function useFileHits(
  fileId: string,
  queryText: string,
  isEnabled: boolean
): UseInfiniteQueryResult<InfiniteData<SearchHitPage>> {
  const session = useSession();
  const isFocused = useIsFocused();
  return useInfiniteQuery({
    queryKey: ['fileHits', fileId, queryText],
    queryFn: ({ pageParam }) => searchFile(session, fileId, { q: queryText, offset: pageParam }),
    initialPageParam: 0,
    getNextPageParam: (page, pages) =>
      page.hasMoreHits ? pages.length * FILE_SEARCH_HITS_PER_PAGE : null,
    enabled: isEnabled && isFocused,
    staleTime: Infinity,
    meta: SEARCH_META,
  });
}
