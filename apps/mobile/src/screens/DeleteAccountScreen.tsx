import { emailSchema } from '@quotepin/contracts';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportAllSheet } from '../account/ExportAllSheet';
import { useUnsentSummary } from '../account/unsentWork';
import { EMAIL_INPUT_PROPS } from '../auth/inputProps';
import { useAuth } from '../auth/useAuth';
import { Button } from '../design/Button';
import { StackHeader } from '../design/Header';
import { Notice } from '../design/Notice';
import { Screen, ScreenBody, ScreenFooter } from '../design/Screen';
import { Text } from '../design/Text';
import { TextField } from '../design/TextField';
import { useToast } from '../design/Toast';
import { useAccount } from '../session/useSession';

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const auth = useAuth();
  const { email } = useAccount().profile;
  const summary = useUnsentSummary();
  const showToast = useToast();
  const [typedEmail, setTypedEmail] = useState('');
  const [isExporting, setIsExporting] = useState(false);
  const deleteAccount = useMutation({
    mutationFn: () => auth.deleteAccount(typedEmail),
    onSuccess: () => showToast({ message: t('account.deletion.done') }),
  });

  return (
    <Screen>
      <StackHeader title={t('account.deletion.title')} />
      <ScreenBody>
        <Text role="heading" variant="heading">
          {t('account.deletion.warning')}
        </Text>
        <Text color="secondary">{t('account.deletion.message')}</Text>
        {summary && <Notice tone="warning" message={t('account.deletion.unsent', { summary })} />}
        <Button
          variant="outlined"
          icon={Download}
          label={t('account.deletion.exportFirst')}
          onPress={() => setIsExporting(true)}
        />
        <TextField
          label={t('account.deletion.field')}
          hint={email}
          value={typedEmail}
          onChangeText={setTypedEmail}
          {...EMAIL_INPUT_PROPS}
          autoComplete="off"
        />
      </ScreenBody>
      <ScreenFooter>
        <Button
          variant="danger"
          label={t('account.deletion.confirm')}
          isDisabled={emailSchema.safeParse(typedEmail).data !== email}
          isLoading={deleteAccount.isPending}
          onPress={deleteAccount.mutate}
        />
      </ScreenFooter>
      {isExporting && <ExportAllSheet onClose={() => setIsExporting(false)} />}
    </Screen>
  );
}
