import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconGlyph } from '../design/Icon';
import { Text } from '../design/Text';
import { gap } from '../design/tokens';

interface FeatureRowProps {
  icon: IconGlyph;
  text: string;
}

export function FeatureRow({ icon, text }: FeatureRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <Icon glyph={icon} color="muted" />
      <Text color="secondary" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: gap.medium },
  text: { flex: 1 },
});
