import { useTranslation } from 'react-i18next';

import { useErrorToast, useToast } from '../design/Toast';
import { useEnqueue } from '../session/useEnqueue';
import { useSession } from '../session/useSession';
import { restoreFileOperation, trashFileOperation } from './operations';

/** Returns a function that moves a file to the trash and offers Undo. */
export function useTrashFile(): (fileId: string) => void {
  const { t } = useTranslation();
  const { queue } = useSession();
  const showToast = useToast();
  const showError = useErrorToast();
  const trashFile = useEnqueue(trashFileOperation, ({ fileId }) =>
    showToast({
      message: t('trash.moved'),
      action: {
        label: t('trash.undo'),
        onPress: () => queue.enqueue(restoreFileOperation, { fileId }).catch(showError),
      },
    })
  );
  return fileId => trashFile({ fileId, deletedAt: new Date().toISOString() });
}
