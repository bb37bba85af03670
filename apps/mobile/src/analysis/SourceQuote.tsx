import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../design/Text';
import { createThemedStyles } from '../design/theme';
import { padding } from '../design/tokens';
import { CitationChip } from './CitationChip';
import type { Source } from './loadResult';

/** The cited words exactly as the transcript had them, with their speaker and chip. */
export function SourceQuote({ source }: { source: Source }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={useStyles().quote}>
      <Text variant="meta" color="secondary">
        {source.speaker}
      </Text>
      <Text selectable variant="reading">
        {t('analysis.quotedText', { text: source.quote })}
      </Text>
      <CitationChip source={source} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  quote: { borderLeftColor: colors.border, borderLeftWidth: 2, gap: 2, paddingLeft: padding.row },
}));
