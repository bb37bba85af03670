import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useColors } from './theme';
import { type ColorName, typography } from './tokens';

/** Body text scales to 200%. Display text is large already, and scales less so that its words fit. */
const MAX_FONT_SCALE = { body: 2, display: 1.3 };

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'text', style, ...props }: TextProps): ReactNode {
  const colors = useColors();
  const isDisplayText = typography[variant].fontSize >= typography.heading.fontSize;
  return (
    <NativeText
      maxFontSizeMultiplier={isDisplayText ? MAX_FONT_SCALE.display : MAX_FONT_SCALE.body}
      style={[typography[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}
