import type { MediaFile } from '@quotepin/contracts';
import { useMutation } from '@tanstack/react-query';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../design/Button';
import { CardList } from '../design/CardList';
import { EmptyState } from '../design/EmptyState';
import { FILLED_ICON_BUTTON_SIZE } from '../design/IconButton';
import { useColors } from '../design/theme';
import { gap } from '../design/tokens';
import { useSession } from '../session/useSession';
import { SwipeToTrash } from '../trash/SwipeToTrash';
import { FileCard } from './FileCard';
import { LibraryFilters } from './LibraryFilters';
import { filterFiles, type LibraryFilter, listTags } from './libraryFilter';

export function FileList({ files }: { files: MediaFile[] }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { pull, queue } = useSession();
  const [filter, setFilter] = useState<LibraryFilter>({});
  const refresh = useMutation({ mutationFn: pull.refresh });
  const matchingFiles = filterFiles(files, useStore(queue.items), filter);

  return (
    <>
      <LibraryFilters filter={filter} tags={listTags(files)} onChange={setFilter} />
      {matchingFiles.length > 0 ? (
        <CardList
          data={matchingFiles}
          keyExtractor={file => file.id}
          renderItem={({ item }) => (
            <SwipeToTrash fileId={item.id}>
              <FileCard file={item} />
            </SwipeToTrash>
          )}
          ListFooterComponent={<View style={styles.floatingButtonSpace} />}
          refreshControl={
            <RefreshControl
              refreshing={refresh.isPending}
              onRefresh={() => refresh.mutate()}
              tintColor={colors.accent}
            />
          }
        />
      ) : (
        <EmptyState
          icon={ListFilter}
          title={t('library.noMatchTitle')}
          message={t('library.noMatchMessage')}
        >
          <Button
            variant="outlined"
            label={t('library.clearFilters')}
            onPress={() => setFilter({})}
          />
        </EmptyState>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  floatingButtonSpace: { height: FILLED_ICON_BUTTON_SIZE + gap.large },
});
