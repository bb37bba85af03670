import { formatTimestamp } from '@quotepin/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../design/Text';
import { gap } from '../design/tokens';
import type { LiveLine } from './liveState';

interface LiveLineRowProps {
  line: LiveLine;
  previousLine: LiveLine | undefined;
}

export function LiveLineRow({ line, previousLine }: LiveLineRowProps): ReactNode {
  const { t } = useTranslation();
  if (line.kind === 'gap') {
    return (
      <Text variant="meta" color="warning" style={styles.row}>
        {t('live.skipped')}
      </Text>
    );
  }
  const startsTurn = previousLine?.kind !== 'segment' || previousLine.speaker !== line.speaker;
  return (
    <View style={styles.row}>
      {startsTurn && (
        <View style={styles.header}>
          <Text variant="timestamp" color="muted">
            {formatTimestamp(line.startMs)}
          </Text>
          <Text variant="meta" color="secondary">
            {line.speaker}
          </Text>
        </View>
      )}
      <Text variant="reading">{line.text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: gap.tight, paddingBottom: gap.small },
  header: { flexDirection: 'row', gap: gap.small, paddingTop: gap.tight },
});
