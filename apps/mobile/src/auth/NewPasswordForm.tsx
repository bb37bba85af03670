import { zodResolver } from '@hookform/resolvers/zod';
import { resetPasswordRequestSchema } from '@quotepin/contracts';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type Credentials, requestPasswordResetCode } from '../api/authApi';
import { Button } from '../design/Button';
import { FormField } from '../design/FormField';
import { ScreenBody, ScreenFooter } from '../design/Screen';
import { Text } from '../design/Text';
import { ResendCodeButton } from './ResendCodeButton';
import { CODE_INPUT_PROPS } from './inputProps';
import { useAuth } from './useAuth';

const formSchema = resetPasswordRequestSchema.pick({ code: true, password: true });

export function NewPasswordForm({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const auth = useAuth();
  const { control, handleSubmit } = useForm({ resolver: zodResolver(formSchema) });
  const resetPassword = useMutation({
    mutationFn: (credentials: Credentials<'password-reset'>) =>
      auth.signIn('password-reset', credentials),
  });
  const submitForm = handleSubmit(values => resetPassword.mutate({ ...values, email }));

  return (
    <>
      <ScreenBody>
        <Text color="secondary">{t('auth.resetCodeSent', { email })}</Text>
        <FormField
          control={control}
          name="code"
          label={t('auth.code')}
          hint={t('auth.codeHint')}
          invalidMessage={t('auth.codeInvalid')}
          {...CODE_INPUT_PROPS}
        />
        <FormField
          control={control}
          name="password"
          label={t('auth.newPassword')}
          hint={t('auth.newPasswordHint')}
          invalidMessage={t('auth.passwordInvalid')}
          secureTextEntry
          autoCapitalize="none"
          autoComplete="new-password"
          returnKeyType="go"
          onSubmitEditing={() => submitForm()}
        />
        <ResendCodeButton requestCode={() => requestPasswordResetCode(auth.http, email)} />
      </ScreenBody>
      <ScreenFooter>
        <Button
          label={t('auth.savePassword')}
          isLoading={resetPassword.isPending}
          onPress={submitForm}
        />
      </ScreenFooter>
    </>
  );
}
