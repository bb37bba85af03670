import type { SignedInDevice } from '@quotepin/contracts';
import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { deleteDevice } from '../api/accountApi';
import { ConfirmSheet } from '../design/ConfirmSheet';
import { Icon } from '../design/Icon';
import { IconButton } from '../design/IconButton';
import { Panel } from '../design/Panel';
import { Text } from '../design/Text';
import { gap } from '../design/tokens';
import { formatDateTime } from '../i18n/formatDate';
import { useSession } from '../session/useSession';

interface DeviceRowProps {
  device: SignedInDevice;
  reloadDevices(): Promise<unknown>;
}

export function DeviceRow({ device, reloadDevices }: DeviceRowProps): ReactNode {
  const { t } = useTranslation();
  const { api } = useSession();
  const { id, name, isCurrent, lastSeenAt } = device;
  const [isConfirming, setIsConfirming] = useState(false);
  // A failure also reloads: the device may have signed out since the list was loaded.
  const signOut = useMutation({
    mutationFn: () => deleteDevice(api, id),
    onSettled: () => reloadDevices(),
  });

  return (
    <Panel style={styles.row}>
      <Icon glyph={Smartphone} size="large" />
      <View style={styles.texts}>
        <Text variant="rowTitle" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="meta" color={isCurrent ? 'success' : 'muted'}>
          {isCurrent
            ? t('account.devices.current')
            : t('account.devices.lastSeen', { date: formatDateTime(lastSeenAt) })}
        </Text>
      </View>
      {!isCurrent && (
        <IconButton
          icon={LogOut}
          color="danger"
          label={t('account.devices.signOut', { name })}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('account.devices.confirmTitle', { name })}
          message={t('account.devices.confirmMessage')}
          confirmLabel={t('account.devices.confirm')}
          isLoading={signOut.isPending}
          onConfirm={signOut.mutate}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: gap.large, paddingRight: gap.small },
  texts: { flex: 1, gap: gap.tight },
});
