import { useMutation } from '@tanstack/react-query';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { requestVerificationCode } from '../api/authApi';
import { Notice } from '../design/Notice';
import { useAccount, useSession } from '../session/useSession';
import { VerifyEmailSheet } from './VerifyEmailSheet';
import { useSignInMethods } from './useSignInMethods';

/** Renders nothing once the email is verified, or when the server sends no mail. */
export function VerifyEmailNotice(): ReactNode {
  const { t } = useTranslation();
  const { api } = useSession();
  const { emailVerifiedAt } = useAccount().profile;
  const hasMail = useSignInMethods().data?.hasMail;
  const requestCode = useMutation({ mutationFn: () => requestVerificationCode(api) });

  if (emailVerifiedAt || !hasMail) return null;
  if (requestCode.isPending) return <Notice icon={Mail} message={t('auth.sendingCode')} />;
  return (
    <>
      <Notice
        icon={Mail}
        message={t('auth.unverified')}
        action={{ label: t('auth.verify'), onPress: requestCode.mutate }}
      />
      {requestCode.isSuccess && <VerifyEmailSheet onClose={requestCode.reset} />}
    </>
  );
}
