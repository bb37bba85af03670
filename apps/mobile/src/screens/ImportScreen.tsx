import { useMutation } from '@tanstack/react-query';
import FileUp from 'lucide-react-native/icons/file-up';
import Film from 'lucide-react-native/icons/film';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../design/Button';
import { EmptyState } from '../design/EmptyState';
import { StackHeader } from '../design/Header';
import { Screen } from '../design/Screen';
import { stageImport } from '../import/stageImport';
import type { ScreenProps } from '../navigation/routes';
import { useSession } from '../session/useSession';

const PICKERS = [
  {
    method: 'pickMediaDocument',
    labelKey: 'import.chooseFile',
    icon: FolderOpen,
    variant: 'filled',
  },
  { method: 'pickLibraryVideo', labelKey: 'import.chooseVideo', icon: Film, variant: 'outlined' },
] as const;

export function ImportScreen({ navigation }: ScreenProps<'Import'>): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const picking = useMutation({
    async mutationFn(method: (typeof PICKERS)[number]['method']) {
      const pickedFile = await session.device.filePicker[method]();
      if (pickedFile) navigation.replace('NameAndSave', await stageImport(session, pickedFile));
    },
  });

  return (
    <Screen>
      <StackHeader title={t('import.title')} />
      <EmptyState icon={FileUp} title={t('import.heading')} message={t('import.limits')}>
        {PICKERS.map(({ method, labelKey, icon, variant }) => (
          <Button
            key={method}
            icon={icon}
            variant={variant}
            label={t(labelKey)}
            isDisabled={picking.isPending}
            isLoading={picking.isPending && picking.variables === method}
            onPress={() => picking.mutate(method)}
          />
        ))}
      </EmptyState>
    </Screen>
  );
}
