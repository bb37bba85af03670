import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useColors } from './theme';
import { type ColorName, iconSize } from './tokens';

export type IconGlyph = LucideIcon;

interface IconProps {
  glyph: IconGlyph;
  color?: ColorName;
  size?: keyof typeof iconSize;
}

/** Decorative: the control or text beside it carries the accessibility label. */
export function Icon({ glyph: Glyph, color = 'secondary', size = 'medium' }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={iconSize[size]} />
    </View>
  );
}
