import type { SearchHit } from '@quotepin/contracts';
import { formatTimestamp } from '@quotepin/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MarkedText } from '../design/MarkedText';
import { Text } from '../design/Text';
import { Touchable } from '../design/Touchable';
import { createThemedStyles } from '../design/theme';
import { gap, padding } from '../design/tokens';

interface HitRowProps {
  hit: SearchHit;
  onPress(hit: SearchHit): void;
}

export function HitRow({ hit, onPress }: HitRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable onPress={() => onPress(hit)} style={styles.row}>
      <View style={styles.heading}>
        <Text variant="timestamp" color="accent">
          {formatTimestamp(hit.startMs)}
        </Text>
        <Text variant="meta" color="muted" numberOfLines={1} style={styles.speaker}>
          {hit.speaker}
        </Text>
      </View>
      <MarkedText color="secondary" text={hit.snippet} highlightRanges={hit.highlightRanges} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { borderTopColor: colors.border, borderTopWidth: 1, gap: gap.tight, padding: padding.row },
  heading: { flexDirection: 'row', gap: gap.small },
  speaker: { flex: 1 },
}));
