import type { MediaFile } from '@quotepin/contracts';
import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '../design/CardList';
import { ConfirmSheet } from '../design/ConfirmSheet';
import { EmptyState } from '../design/EmptyState';
import { StackHeader } from '../design/Header';
import { QueryFallback } from '../design/QueryFallback';
import { Screen } from '../design/Screen';
import { useSession } from '../session/useSession';
import { listTrashedFiles } from '../storage/fileQueries';
import { files } from '../storage/schema';
import { useDatabaseQuery } from '../storage/useDatabaseQuery';
import { TrashedFileCard } from '../trash/TrashedFileCard';
import { purgeFile } from '../trash/purgeFile';

export function TrashScreen(): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const filesQuery = useDatabaseQuery({
    key: ['trashedFiles'],
    tables: [files],
    load: listTrashedFiles,
  });
  const [fileToPurge, setFileToPurge] = useState<MediaFile | null>(null);
  const purge = useMutation({
    mutationFn: (fileId: string) => purgeFile(session, fileId),
    onSuccess: () => setFileToPurge(null),
  });

  return (
    <Screen>
      <StackHeader title={t('trash.title')} />
      {!filesQuery.data && <QueryFallback query={filesQuery} />}
      {filesQuery.data?.length === 0 && (
        <EmptyState icon={Trash} title={t('trash.emptyTitle')} message={t('trash.emptyMessage')} />
      )}
      {Boolean(filesQuery.data?.length) && (
        <CardList
          data={filesQuery.data}
          keyExtractor={file => file.id}
          renderItem={({ item }) => (
            <TrashedFileCard file={item} onPurge={() => setFileToPurge(item)} />
          )}
        />
      )}
      {fileToPurge && (
        <ConfirmSheet
          isDestructive
          title={t('trash.purgeTitle')}
          message={t('trash.purgeMessage', { title: fileToPurge.title })}
          confirmLabel={t('trash.purgeConfirm')}
          isLoading={purge.isPending}
          onConfirm={() => purge.mutate(fileToPurge.id)}
          onClose={() => setFileToPurge(null)}
        />
      )}
    </Screen>
  );
}
