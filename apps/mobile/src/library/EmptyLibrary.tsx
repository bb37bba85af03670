import AudioLines from 'lucide-react-native/icons/audio-lines';
import FileUp from 'lucide-react-native/icons/file-up';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '../design/Button';
import { EmptyState } from '../design/EmptyState';
import { LoadingState } from '../design/LoadingState';
import { useAppNavigation } from '../navigation/routes';
import { useSession } from '../session/useSession';
import { isOnline } from '../sync/startSync';

export function EmptyLibrary(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isAwaitingFirstPull = useStore(
    useSession().status,
    status => !status.hasPulled && isOnline(status)
  );
  if (isAwaitingFirstPull) return <LoadingState />;
  return (
    <EmptyState
      icon={AudioLines}
      title={t('library.emptyTitle')}
      message={t('library.emptyMessage')}
    >
      <Button
        icon={Mic}
        label={t('library.record')}
        onPress={() => navigation.navigate('Record')}
      />
      <Button
        icon={FileUp}
        variant="outlined"
        label={t('library.import')}
        onPress={() => navigation.navigate('Import')}
      />
    </EmptyState>
  );
}
