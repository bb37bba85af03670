import type { ReactNode } from 'react';

import { Icon, type IconGlyph } from './Icon';
import { Touchable } from './Touchable';
import { createThemedStyles } from './theme';
import { type ColorName, radius } from './tokens';

export const FILLED_ICON_BUTTON_SIZE = 56;

interface IconButtonProps {
  icon: IconGlyph;
  label: string;
  onPress(): void;
  color?: ColorName;
  /** A large accent-filled circle, for the main action of a screen. */
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  isFilled,
  isDisabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isFilled && styles.filled]}
    >
      <Icon glyph={icon} color={isFilled ? 'onAccent' : color} size="large" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: { alignItems: 'center', justifyContent: 'center' },
  filled: {
    backgroundColor: colors.accent,
    borderRadius: radius.round,
    height: FILLED_ICON_BUTTON_SIZE,
    width: FILLED_ICON_BUTTON_SIZE,
  },
}));
