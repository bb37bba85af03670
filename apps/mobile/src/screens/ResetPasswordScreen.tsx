import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { requestPasswordResetCode } from '../api/authApi';
import { EmailForm } from '../auth/EmailForm';
import { NewPasswordForm } from '../auth/NewPasswordForm';
import { useAuth } from '../auth/useAuth';
import { StackHeader } from '../design/Header';
import { Screen, ScreenBody } from '../design/Screen';
import { Text } from '../design/Text';
import type { ScreenProps } from '../navigation/routes';

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>): ReactNode {
  const { t } = useTranslation();
  const { http } = useAuth();
  const [codeRecipient, setCodeRecipient] = useState<string | null>(null);

  async function sendCode(email: string): Promise<void> {
    await requestPasswordResetCode(http, email);
    setCodeRecipient(email);
  }

  return (
    <Screen>
      <StackHeader title={t('auth.resetTitle')} />
      {codeRecipient ? (
        <NewPasswordForm email={codeRecipient} />
      ) : (
        <ScreenBody>
          <Text color="secondary">{t('auth.resetIntro')}</Text>
          <EmailForm
            initialEmail={route.params.email}
            fieldLabel={t('auth.email')}
            submitLabel={t('auth.sendCode')}
            onSubmit={sendCode}
          />
        </ScreenBody>
      )}
    </Screen>
  );
}
