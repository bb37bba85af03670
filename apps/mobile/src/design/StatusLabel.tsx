import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { useColors } from './theme';
import { type ColorName, gap, radius } from './tokens';

interface StatusLabelProps {
  label: string;
  color: ColorName;
}

export function StatusLabel({ label, color }: StatusLabelProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.chip, { borderColor: colors.border }]}>
      <View style={[styles.dot, { backgroundColor: colors[color] }]} />
      <Text variant="status" color={color}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    alignSelf: 'flex-start',
    borderRadius: radius.chip,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: gap.small,
    paddingVertical: gap.tight,
  },
  dot: { borderRadius: radius.round, height: 6, width: 6 },
});
