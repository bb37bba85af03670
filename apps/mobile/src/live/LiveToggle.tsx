import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Switch, View } from 'react-native';
import { useStore } from 'zustand';

import { Notice } from '../design/Notice';
import { Text } from '../design/Text';
import { Touchable } from '../design/Touchable';
import { useColors } from '../design/theme';
import { gap, themeColors } from '../design/tokens';
import type { LiveTranscription } from './liveTranscription';

/** The Live switch, and the reason when live text has stopped. The whole row is the control. */
export function LiveToggle({ live }: { live: LiveTranscription }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const connection = useStore(live.state, state => state.connection);
  const isOn = connection.status !== 'off';

  return (
    <>
      <Touchable
        role="switch"
        aria-label={t('live.toggle')}
        aria-checked={isOn}
        onPress={isOn ? live.stop : live.start}
        style={styles.row}
      >
        <View style={styles.labels}>
          <Text variant="rowTitle">{t('live.toggle')}</Text>
          <Text variant="meta" color="muted">
            {t(`live.status.${connection.status}`)}
          </Text>
        </View>
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={isOn}
            thumbColor={themeColors.light.panel}
            trackColor={{ false: colors.muted, true: colors.accent }}
          />
        </View>
      </Touchable>
      {connection.status === 'disconnected' && (
        <Notice tone="warning" message={t('live.disconnected')} />
      )}
      {connection.status === 'refused' && (
        <Notice
          tone="warning"
          message={t(`live.refused.${connection.errorCode}`, {
            defaultValue: t('live.refused.unknown'),
          })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: gap.medium },
  labels: { flex: 1 },
  indicator: { pointerEvents: 'none' },
});
