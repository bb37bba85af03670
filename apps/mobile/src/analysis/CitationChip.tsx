import { formatTimestamp } from '@quotepin/core';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../design/Icon';
import { Text } from '../design/Text';
import { Touchable } from '../design/Touchable';
import { createThemedStyles } from '../design/theme';
import { gap, radius } from '../design/tokens';
import { useAppNavigation } from '../navigation/routes';
import type { Source } from './loadResult';

/** Opens the cited file and plays the passage. */
export function CitationChip({ source }: { source: Source }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { marker, fileId, title, target } = source;
  const time = formatTimestamp(target.startMs);
  const label = target.highlight ? title : t('analysis.passageChanged');
  return (
    <Touchable
      aria-label={t('analysis.citationLabel', { marker, label, time })}
      onPress={() => navigation.push('FileDetail', { fileId, target })}
      style={styles.target}
    >
      <View style={styles.chip}>
        <View style={styles.marker}>
          <Text variant="status" color="onAccent">
            {marker}
          </Text>
        </View>
        <Icon glyph={Play} size="small" color="accent" />
        <Text variant="timestamp" color="accent">
          {time}
        </Text>
        <Text
          variant="meta"
          color={target.highlight ? 'secondary' : 'warning'}
          numberOfLines={1}
          ellipsizeMode="middle"
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: { alignSelf: 'flex-start', justifyContent: 'center', maxWidth: '100%' },
  chip: {
    alignItems: 'center',
    backgroundColor: colors.accentSurface,
    borderColor: colors.border,
    borderRadius: radius.chip,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 6,
    padding: gap.tight,
    paddingRight: gap.medium,
  },
  marker: {
    alignItems: 'center',
    backgroundColor: colors.accent,
    borderRadius: 6,
    minWidth: 22,
    padding: gap.tight,
  },
  label: { flexShrink: 1 },
}));
