import type { Segment } from '@quotepin/contracts';
import { findLowConfidenceRanges, formatTimestamp, type TextRange } from '@quotepin/core';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../design/Icon';
import { IconButton } from '../design/IconButton';
import { MarkedText } from '../design/MarkedText';
import { Text } from '../design/Text';
import { Touchable } from '../design/Touchable';
import { createThemedStyles } from '../design/theme';
import { gap, MIN_TOUCH_TARGET, padding, radius } from '../design/tokens';
import { ConflictPanel } from './ConflictPanel';

export interface SegmentRowProps {
  segment: Segment;
  isActive: boolean;
  hasBookmark: boolean;
  isEditing?: boolean;
  getHighlightRanges?(segment: Segment): TextRange[];
  onPress(segment: Segment): void;
  /** Absent for a read-only transcript. */
  onOpenActions?(segment: Segment): void;
}

export const SegmentRow = memo(function SegmentRow({
  segment,
  isActive,
  hasBookmark,
  isEditing,
  getHighlightRanges,
  onPress,
  onOpenActions,
}: SegmentRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <Touchable
        aria-selected={isActive}
        accessibilityHint={t(isEditing ? 'transcript.editHint' : 'transcript.playHint')}
        onPress={() => onPress(segment)}
        onLongPress={() => onOpenActions?.(segment)}
        style={[styles.row, isActive && styles.activeRow]}
      >
        <View style={styles.header}>
          <Text variant="timestamp" color="accent">
            {formatTimestamp(segment.startMs)}
          </Text>
          <Text variant="meta" color="secondary" numberOfLines={1} style={styles.speaker}>
            {segment.speaker}
          </Text>
          {segment.originalText !== null && (
            <Text variant="meta" color="muted">
              {t('transcript.edited')}
            </Text>
          )}
          {hasBookmark && (
            <View aria-label={t('transcript.bookmarked')}>
              <Icon glyph={Bookmark} size="small" color="warning" />
            </View>
          )}
          {isEditing && <Icon glyph={Pencil} size="small" color="muted" />}
        </View>
        <MarkedText
          variant="reading"
          text={segment.text}
          highlightRanges={getHighlightRanges?.(segment)}
          underlineRanges={findLowConfidenceRanges(segment)}
        />
      </Touchable>
      {isActive && onOpenActions && (
        <View style={styles.actionsButton}>
          <IconButton
            icon={Ellipsis}
            color="secondary"
            label={t('transcript.passageActions')}
            onPress={() => onOpenActions(segment)}
          />
        </View>
      )}
      {onOpenActions && segment.conflicts.length > 0 && <ConflictPanel segment={segment} />}
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  container: { paddingHorizontal: gap.small },
  row: {
    borderRadius: radius.row,
    gap: gap.tight,
    paddingHorizontal: padding.row,
    paddingVertical: gap.medium,
  },
  activeRow: { backgroundColor: colors.accentSurface },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: gap.small,
    paddingRight: MIN_TOUCH_TARGET,
  },
  speaker: { flexShrink: 1 },
  actionsButton: { position: 'absolute', right: gap.small, top: -gap.tight },
}));
