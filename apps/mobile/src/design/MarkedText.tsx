import type { TextRange } from '@quotepin/core';
import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';

import { Text, type TextProps } from './Text';
import { splitTextRuns } from './splitTextRuns';
import { createThemedStyles } from './theme';

interface MarkedTextProps extends Omit<TextProps, 'children'> {
  text: string;
  /** Search matches or a cited quote. */
  highlightRanges?: TextRange[];
  /** Low-confidence words. */
  underlineRanges?: TextRange[];
}

export function MarkedText({
  text,
  highlightRanges = [],
  underlineRanges = [],
  ...textProps
}: MarkedTextProps): ReactNode {
  const styles = useStyles();
  return (
    <Text {...textProps}>
      {splitTextRuns(text, highlightRanges, underlineRanges).map(run =>
        run.isHighlighted || run.isUnderlined ? (
          <NativeText
            key={run.start}
            style={[run.isHighlighted && styles.highlighted, run.isUnderlined && styles.underlined]}
          >
            {run.text}
          </NativeText>
        ) : (
          run.text
        )
      )}
    </Text>
  );
}

const useStyles = createThemedStyles(colors => ({
  highlighted: { backgroundColor: colors.highlight, color: colors.text },
  underlined: {
    textDecorationColor: colors.warning,
    textDecorationLine: 'underline',
    textDecorationStyle: 'dotted',
  },
}));
