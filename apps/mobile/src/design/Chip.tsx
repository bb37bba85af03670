import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { createThemedStyles } from './theme';
import { gap, padding, radius } from './tokens';

interface ChipProps {
  label: string;
  onPress(): void;
  icon?: IconGlyph;
  isSelected?: boolean;
}

export function Chip({ label, onPress, icon, isSelected }: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon glyph={icon} size="small" color={isSelected ? 'onAccent' : 'accent'} />}
        <Text
          variant="label"
          color={isSelected ? 'onAccent' : 'secondary'}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls from edge to edge of the screen. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.row}
      >
        {children}
      </ScrollView>
    </View>
  );
}

/** Chips that wrap onto more lines. */
export function ChipGroup({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().group}>{children}</View>;
}

const useStyles = createThemedStyles(colors => ({
  target: { flexShrink: 1, justifyContent: 'center' },
  chip: {
    alignItems: 'center',
    backgroundColor: colors.panel,
    borderColor: colors.border,
    borderRadius: radius.chip,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 6,
    justifyContent: 'center',
    paddingHorizontal: padding.row,
    paddingVertical: 7,
  },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  label: { flexShrink: 1 },
  row: { gap: gap.small, paddingHorizontal: padding.page },
  group: { columnGap: gap.small, flexDirection: 'row', flexWrap: 'wrap' },
}));
