import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../design/Button';
import { Notice } from '../design/Notice';
import { Sheet } from '../design/Sheet';
import { Text } from '../design/Text';
import { useErrorToast } from '../design/Toast';
import { useSession } from '../session/useSession';
import { shareAccountArchive } from './shareAccountArchive';
import { useUnsentSummary } from './unsentWork';

export function ExportAllSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const summary = useUnsentSummary();
  const showError = useErrorToast();
  const [controller] = useState(() => new AbortController());
  const exportAll = useMutation({
    mutationFn: () => shareAccountArchive(session, controller.signal),
    onSuccess: onClose,
    onError(error) {
      if (!controller.signal.aborted) showError(error);
    },
  });

  function cancelExport(): void {
    controller.abort();
    onClose();
  }

  return (
    <Sheet title={t('account.export.title')} onClose={cancelExport}>
      <Text color="secondary">{t('account.export.message')}</Text>
      {summary && <Notice tone="warning" message={t('account.export.unsent', { summary })} />}
      {exportAll.isPending && <Notice message={t('account.export.downloading')} />}
      <Button
        icon={Download}
        label={t('account.export.start')}
        isLoading={exportAll.isPending}
        onPress={exportAll.mutate}
      />
      <Button variant="outlined" label={t('common.cancel')} onPress={cancelExport} />
    </Sheet>
  );
}
