import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MODE_ICONS } from '../analysis/modeIcons';
import { Button } from '../design/Button';
import { TabHeader } from '../design/Header';
import { IconButton } from '../design/IconButton';
import { QueryFallback } from '../design/QueryFallback';
import { Screen } from '../design/Screen';
import { AddFileButton } from '../library/AddFileButton';
import { EmptyLibrary } from '../library/EmptyLibrary';
import { FileList } from '../library/FileList';
import { SyncBanner } from '../library/SyncBanner';
import { useLibraryFiles } from '../library/useFiles';
import { useSpeechEngine } from '../library/useSpeechEngine';
import { useAppNavigation } from '../navigation/routes';

function LibraryContent(): ReactNode {
  const filesQuery = useLibraryFiles();
  if (!filesQuery.data) return <QueryFallback query={filesQuery} />;
  if (filesQuery.data.length === 0) return <EmptyLibrary />;
  return (
    <>
      <FileList files={filesQuery.data} />
      <AddFileButton />
    </>
  );
}

export function LibraryScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  // Caches the engine's languages for a later recording without a connection.
  useSpeechEngine();
  return (
    <Screen>
      <TabHeader title={t('common.tabs.Library')}>
        <Button
          variant="plain"
          icon={MODE_ICONS.question}
          label={t('analysis.ask')}
          onPress={() => navigation.navigate('Ask', {})}
        />
        <IconButton
          icon={Trash}
          color="secondary"
          label={t('library.openTrash')}
          onPress={() => navigation.navigate('Trash')}
        />
      </TabHeader>
      <SyncBanner />
      <LibraryContent />
    </Screen>
  );
}
