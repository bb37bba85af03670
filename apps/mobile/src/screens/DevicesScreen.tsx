import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeviceRow } from '../account/DeviceRow';
import { fetchDevices } from '../api/accountApi';
import { StackHeader } from '../design/Header';
import { QueryFallback } from '../design/QueryFallback';
import { Screen, ScreenBody } from '../design/Screen';
import { Text } from '../design/Text';
import { useSession } from '../session/useSession';

export function DevicesScreen(): ReactNode {
  const { t } = useTranslation();
  const { api } = useSession();
  const devicesQuery = useQuery({ queryKey: ['devices'], queryFn: () => fetchDevices(api) });
  const devices = devicesQuery.data;
  return (
    <Screen>
      <StackHeader title={t('account.devices.title')} />
      {devices ? (
        <ScreenBody>
          {devices.map(device => (
            <DeviceRow key={device.id} device={device} reloadDevices={devicesQuery.refetch} />
          ))}
          {devices.length === 1 && <Text color="muted">{t('account.devices.onlyDevice')}</Text>}
        </ScreenBody>
      ) : (
        <QueryFallback query={devicesQuery} />
      )}
    </Screen>
  );
}
