import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAuth } from '../auth/useAuth';
import { Button } from '../design/Button';
import { ConfirmSheet } from '../design/ConfirmSheet';
import { useUnsentSummary } from './unsentWork';

export function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  const summary = useUnsentSummary();
  const signOut = useMutation({ mutationFn: useAuth().signOut });
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="outlined"
        icon={LogOut}
        label={t('account.signOut.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('account.signOut.title')}
          message={summary ? t('account.signOut.unsent', { summary }) : t('account.signOut.synced')}
          confirmLabel={t('account.signOut.action')}
          isLoading={signOut.isPending}
          onConfirm={signOut.mutate}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
