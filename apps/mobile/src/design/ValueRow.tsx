import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { gap } from './tokens';

interface ValueRowProps {
  label: string;
  value: string;
}

export function ValueRow({ label, value }: ValueRowProps): ReactNode {
  return (
    <View accessible style={styles.row}>
      <Text variant="label" color="muted" style={styles.label}>
        {label}
      </Text>
      <Text variant="label" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: gap.large },
  label: { maxWidth: '55%' },
  value: { flex: 1, textAlign: 'right' },
});
