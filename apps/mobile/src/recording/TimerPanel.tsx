import { formatTimestamp } from '@quotepin/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Panel } from '../design/Panel';
import { StatusLabel } from '../design/StatusLabel';
import { Text } from '../design/Text';
import { gap, padding } from '../design/tokens';
import { LevelMeter } from './LevelMeter';
import { useRecording } from './useRecording';

const STATUS_COLORS = { recording: 'danger', paused: 'muted', interrupted: 'warning' } as const;
const METER_HEIGHT = 88;
const COMPACT_METER_HEIGHT = 24;

/** `isCompact` leaves the screen to the live text. */
export function TimerPanel({ isCompact }: { isCompact: boolean }): ReactNode {
  const { t } = useTranslation();
  const status = useRecording(recording => recording.status) ?? 'paused';
  const elapsedTime = useRecording(recording => formatTimestamp(recording.durationMs));
  const bookmarkCount = useRecording(recording => recording.bookmarkCount) ?? 0;

  return (
    <Panel style={isCompact ? styles.compactPanel : styles.panel}>
      <View style={isCompact ? styles.compactHeader : styles.header}>
        <Text role="timer" variant="timer" style={isCompact && styles.compactTimer}>
          {elapsedTime}
        </Text>
        <View style={styles.labels}>
          {bookmarkCount > 0 && (
            <StatusLabel
              color="warning"
              label={t('recording.bookmarkCount', { count: bookmarkCount })}
            />
          )}
          <StatusLabel color={STATUS_COLORS[status]} label={t(`recording.status.${status}`)} />
        </View>
      </View>
      <LevelMeter height={isCompact ? COMPACT_METER_HEIGHT : METER_HEIGHT} />
      {!isCompact && (
        <Text variant="meta" color="muted">
          {t('recording.savedContinuously')}
        </Text>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', flexGrow: 1, gap: gap.large, justifyContent: 'center' },
  compactPanel: { paddingVertical: padding.row },
  header: { alignItems: 'center', gap: gap.small },
  compactHeader: {
    alignItems: 'center',
    columnGap: gap.small,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  compactTimer: { fontSize: 28, lineHeight: 34 },
  labels: { flexDirection: 'row', flexShrink: 1, flexWrap: 'wrap', gap: gap.tight },
});
