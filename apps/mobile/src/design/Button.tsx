import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { createThemedStyles, useColors } from './theme';
import { gap, padding, radius } from './tokens';

const LABEL_COLORS = {
  filled: 'onAccent',
  outlined: 'text',
  danger: 'danger',
  plain: 'accent',
} as const;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconGlyph;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isDisabled,
  isLoading,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        icon && <Icon glyph={icon} color={color} />
      )}
      <Text variant="rowTitle" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    alignItems: 'center',
    borderRadius: radius.row,
    flexDirection: 'row',
    gap: gap.small,
    justifyContent: 'center',
    minHeight: 48,
    paddingHorizontal: padding.panel,
    paddingVertical: gap.small,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  filled: { backgroundColor: colors.accent },
  outlined: { backgroundColor: colors.panel, borderColor: colors.border, borderWidth: 1 },
  danger: { borderColor: colors.danger, borderWidth: 1 },
  plain: { minHeight: 44, paddingHorizontal: gap.small },
}));
