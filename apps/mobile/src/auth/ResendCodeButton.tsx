import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../design/Button';
import { useToast } from '../design/Toast';

interface ResendCodeButtonProps {
  requestCode(): Promise<void>;
}

export function ResendCodeButton({ requestCode }: ResendCodeButtonProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const resendCode = useMutation({
    mutationFn: requestCode,
    onSuccess: () => showToast({ tone: 'success', message: t('auth.codeResent') }),
  });
  return (
    <Button
      variant="plain"
      label={t('auth.resendCode')}
      isLoading={resendCode.isPending}
      onPress={resendCode.mutate}
    />
  );
}
