import { zodResolver } from '@hookform/resolvers/zod';
import { verifyEmailRequestSchema } from '@quotepin/contracts';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { postEmailVerification, requestVerificationCode } from '../api/authApi';
import { Button } from '../design/Button';
import { FormField } from '../design/FormField';
import { Sheet } from '../design/Sheet';
import { Text } from '../design/Text';
import { useToast } from '../design/Toast';
import { useAccount, useSession } from '../session/useSession';
import { ResendCodeButton } from './ResendCodeButton';
import { CODE_INPUT_PROPS } from './inputProps';

export function VerifyEmailSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { api, status } = useSession();
  const { email } = useAccount().profile;
  const showToast = useToast();
  const { control, handleSubmit } = useForm({ resolver: zodResolver(verifyEmailRequestSchema) });
  const verifyEmail = useMutation({
    mutationFn: (code: string) => postEmailVerification(api, code),
    onSuccess(account) {
      status.setState({ account });
      showToast({ tone: 'success', message: t('auth.verified') });
    },
  });

  return (
    <Sheet title={t('auth.verifyTitle')} onClose={onClose}>
      <Text color="secondary">{t('auth.verifyCodeSent', { email })}</Text>
      <FormField
        control={control}
        name="code"
        label={t('auth.code')}
        hint={t('auth.codeHint')}
        invalidMessage={t('auth.codeInvalid')}
        {...CODE_INPUT_PROPS}
      />
      <Button
        label={t('auth.verifyEmail')}
        isLoading={verifyEmail.isPending}
        onPress={handleSubmit(({ code }) => verifyEmail.mutate(code))}
      />
      <ResendCodeButton requestCode={() => requestVerificationCode(api)} />
    </Sheet>
  );
}
