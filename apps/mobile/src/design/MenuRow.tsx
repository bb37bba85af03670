import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { gap } from './tokens';

interface MenuRowProps {
  label: string;
  onPress(): void;
  icon?: IconGlyph;
  trailingIcon?: IconGlyph;
  description?: string;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

/** An action in a sheet or a panel. */
export function MenuRow({
  label,
  onPress,
  icon,
  trailingIcon,
  description,
  isChecked,
  isDestructive,
  isDisabled,
}: MenuRowProps): ReactNode {
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      aria-label={label}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {icon && <Icon glyph={icon} color={isDestructive ? 'danger' : 'accent'} />}
      <View style={styles.texts}>
        <Text variant="label" color={isDestructive ? 'danger' : 'text'}>
          {label}
        </Text>
        {description !== undefined && (
          <Text variant="meta" color="muted">
            {description}
          </Text>
        )}
      </View>
      {trailingIcon && <Icon glyph={trailingIcon} color="muted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: gap.large, paddingVertical: gap.tight },
  texts: { flex: 1, gap: 2 },
});
