import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type NativeScrollEvent, View } from 'react-native';
import { useStore } from 'zustand';

import { Chip } from '../design/Chip';
import { createThemedStyles } from '../design/theme';
import { gap, padding, typography } from '../design/tokens';
import { LiveLineRow } from './LiveLineRow';
import { PartialText } from './PartialText';
import type { LiveLine } from './liveState';
import type { LiveTranscription } from './liveTranscription';

const LINE_HEIGHT = typography.reading.lineHeight;
const MIN_VISIBLE_LINE_COUNT = 4;

/** The live text. It follows the newest line unless the user has scrolled back. */
export function LiveLineList({ live }: { live: LiveTranscription }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const lines = useStore(live.state, state => state.lines);
  const listRef = useRef<FlashListRef<LiveLine>>(null);
  const previousOffset = useRef(0);
  const [isFollowing, setIsFollowing] = useState(true);

  function scrollToNewest(): void {
    listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  // Growing content also moves the end away, so only a scroll towards the start stops following.
  function handleScroll({
    contentOffset,
    contentSize,
    layoutMeasurement,
  }: NativeScrollEvent): void {
    const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    if (distanceToEnd < LINE_HEIGHT) setIsFollowing(true);
    else if (contentOffset.y < previousOffset.current) setIsFollowing(false);
    previousOffset.current = contentOffset.y;
  }

  function resumeFollowing(): void {
    setIsFollowing(true);
    scrollToNewest();
  }

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        data={lines}
        getItemType={line => line.kind}
        renderItem={({ item, index }) => (
          <LiveLineRow line={item} previousLine={lines[index - 1]} />
        )}
        ListFooterComponent={<PartialText live={live} />}
        contentContainerStyle={styles.content}
        maintainVisibleContentPosition={{ disabled: true }}
        onContentSizeChange={() => isFollowing && scrollToNewest()}
        onScroll={event => handleScroll(event.nativeEvent)}
      />
      {!isFollowing && (
        <View style={styles.followButton}>
          <Chip icon={ArrowDown} label={t('live.followNewest')} onPress={resumeFollowing} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    borderTopColor: colors.border,
    borderTopWidth: 1,
    flex: 1,
    minHeight: MIN_VISIBLE_LINE_COUNT * LINE_HEIGHT,
  },
  content: { paddingHorizontal: padding.page, paddingVertical: gap.medium },
  followButton: { alignSelf: 'center', bottom: gap.tight, position: 'absolute' },
}));
