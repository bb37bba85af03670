import { zodResolver } from '@hookform/resolvers/zod';
import { updateAccountRequestSchema } from '@quotepin/contracts';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../design/Button';
import { FormField } from '../design/FormField';
import { IconButton } from '../design/IconButton';
import { Panel } from '../design/Panel';
import { Sheet } from '../design/Sheet';
import { Text } from '../design/Text';
import { gap } from '../design/tokens';
import { useAccount } from '../session/useSession';
import { useUpdateAccount } from './useUpdateAccount';

function EditNameSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { displayName } = useAccount().profile;
  const updateAccount = useUpdateAccount();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(updateAccountRequestSchema),
    defaultValues: { displayName },
  });
  const submitForm = handleSubmit(changes => updateAccount.mutate(changes, { onSuccess: onClose }));

  return (
    <Sheet title={t('account.editName')} onClose={onClose}>
      <FormField
        control={control}
        name="displayName"
        label={t('account.name')}
        invalidMessage={t('account.nameInvalid')}
        autoCapitalize="words"
        autoComplete="name"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      <Button label={t('common.save')} isLoading={updateAccount.isPending} onPress={submitForm} />
    </Sheet>
  );
}

export function ProfilePanel(): ReactNode {
  const { t } = useTranslation();
  const { displayName, email } = useAccount().profile;
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Panel style={styles.panel}>
      <View style={styles.texts}>
        <Text variant="heading" numberOfLines={2}>
          {displayName}
        </Text>
        <Text color="secondary">{email}</Text>
      </View>
      <IconButton
        icon={Pencil}
        color="muted"
        label={t('account.editName')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <EditNameSheet onClose={() => setIsEditing(false)} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', flexDirection: 'row', paddingRight: gap.small },
  texts: { flex: 1 },
});
