import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { UnsentRecordings } from '../account/UnsentRecordings';
import { useUnsentFiles } from '../account/unsentWork';
import { useAuth } from '../auth/useAuth';
import { TabHeader } from '../design/Header';
import { QueryFallback } from '../design/QueryFallback';
import { Screen } from '../design/Screen';
import { useToast } from '../design/Toast';

/** Another device deleted the account. Its data is erased at once, unless a recording is unsent. */
export function AccountDeletedScreen(): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const filesQuery = useUnsentFiles();
  const unsentFiles = filesQuery.data;
  const { mutate: eraseSession } = useMutation({
    mutationFn: useAuth().eraseSession,
    onSuccess: () => showToast({ message: t('account.deletion.done') }),
  });

  useEffect(() => {
    if (unsentFiles?.length === 0) eraseSession();
  }, [eraseSession, unsentFiles]);

  return (
    <Screen>
      <TabHeader title={t('account.deleted.title')} />
      {unsentFiles?.length ? (
        <UnsentRecordings files={unsentFiles} onErase={eraseSession} />
      ) : (
        <QueryFallback query={filesQuery} />
      )}
    </Screen>
  );
}
