import { TRASH_RETENTION_DAYS } from '@quotepin/core';
import Brain from 'lucide-react-native/icons/brain';
import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StackHeader } from '../design/Header';
import { Icon } from '../design/Icon';
import { Notice } from '../design/Notice';
import { Panel } from '../design/Panel';
import { Screen, ScreenBody } from '../design/Screen';
import { Text } from '../design/Text';
import { ValueRow } from '../design/ValueRow';
import { gap } from '../design/tokens';
import { useSession } from '../session/useSession';

const STATEMENTS = [
  { name: 'transit', icon: Lock },
  { name: 'training', icon: Brain },
  { name: 'access', icon: Eye },
  { name: 'phone', icon: Smartphone },
  { name: 'deletion', icon: Trash },
] as const;

export function SecurityScreen(): ReactNode {
  const { t } = useTranslation();
  const { serverUrl } = useSession().api;
  return (
    <Screen>
      <StackHeader title={t('account.security.title')} />
      <ScreenBody>
        <ValueRow label={t('account.security.server')} value={serverUrl} />
        {!serverUrl.startsWith('https://') && (
          <Notice tone="warning" message={t('account.security.unencrypted')} />
        )}
        {STATEMENTS.map(({ name, icon }) => (
          <Panel key={name}>
            <View style={styles.heading}>
              <Icon glyph={icon} />
              <Text role="heading" variant="headerTitle" style={styles.title}>
                {t(`account.security.${name}.title`)}
              </Text>
            </View>
            <Text color="secondary">
              {t(`account.security.${name}.text`, { trashDays: TRASH_RETENTION_DAYS })}
            </Text>
          </Panel>
        ))}
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', flexDirection: 'row', gap: gap.medium },
  title: { flex: 1 },
});
