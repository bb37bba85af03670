import { zodResolver } from '@hookform/resolvers/zod';
import { emailRequestSchema } from '@quotepin/contracts';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../design/Button';
import { FormField } from '../design/FormField';
import { EMAIL_INPUT_PROPS } from './inputProps';

interface EmailFormProps {
  initialEmail: string;
  fieldLabel: string;
  submitLabel: string;
  onSubmit(email: string): Promise<void>;
}

export function EmailForm({
  initialEmail,
  fieldLabel,
  submitLabel,
  onSubmit,
}: EmailFormProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailRequestSchema),
    defaultValues: { email: initialEmail },
  });
  const submitEmail = useMutation({ mutationFn: onSubmit });
  const submitForm = handleSubmit(({ email }) => submitEmail.mutate(email));

  return (
    <>
      <FormField
        control={control}
        name="email"
        label={fieldLabel}
        invalidMessage={t('auth.emailInvalid')}
        {...EMAIL_INPUT_PROPS}
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
      <Button label={submitLabel} isLoading={submitEmail.isPending} onPress={submitForm} />
    </>
  );
}
