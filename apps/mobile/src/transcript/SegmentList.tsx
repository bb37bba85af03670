import type { Segment } from '@quotepin/contracts';
import { findSegmentAtTime } from '@quotepin/core';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useBookmarks } from '../bookmarks/useBookmarks';
import { Chip } from '../design/Chip';
import { ListCell } from '../design/ListCell';
import { gap, MIN_TOUCH_TARGET } from '../design/tokens';
import { useSession } from '../session/useSession';
import { SegmentRow, type SegmentRowProps } from './SegmentRow';

/** Leaves the end of the previous segment visible above the one that is scrolled to. */
const SCROLL_VIEW_POSITION = 0.25;

export interface SegmentListHandle {
  /** Also stops following playback. */
  scrollToSegment(segment: Segment): void;
}

interface SegmentListProps extends Pick<SegmentRowProps, 'getHighlightRanges' | 'onOpenActions'> {
  fileId: string;
  segments: Segment[];
  header?: ReactElement;
  /** When present, a tap edits its segment and does not play it. */
  onEdit?(segment: Segment): void;
  ref?: Ref<SegmentListHandle>;
}

/** The transcript. A tap plays its segment, and the list follows playback until the user scrolls. */
export function SegmentList({
  fileId,
  segments,
  header,
  onEdit,
  ref,
  ...rowProps
}: SegmentListProps): ReactNode {
  const { t } = useTranslation();
  const { player } = useSession();
  const listRef = useRef<FlashListRef<Segment>>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const [isFollowing, setIsFollowing] = useState(true);
  const activeIndex = useStore(player.state, state =>
    state.fileId === fileId ? findSegmentAtTime(segments, state.positionMs)?.index : undefined
  );
  const bookmarkedIndexes = useBookmarks(fileId).map(
    ({ timeMs }) => findSegmentAtTime(segments, timeMs)?.index ?? 0
  );

  const scrollToIndex = useCallback(
    (index: number) =>
      void listRef.current?.scrollToIndex({
        index,
        viewPosition: SCROLL_VIEW_POSITION,
        animated: true,
      }),
    []
  );

  useEffect(() => {
    if (isLoaded && isFollowing && activeIndex !== undefined) scrollToIndex(activeIndex);
  }, [activeIndex, isFollowing, isLoaded, scrollToIndex]);

  useImperativeHandle(ref, () => ({
    scrollToSegment(segment) {
      setIsFollowing(false);
      scrollToIndex(segment.index);
    },
  }));

  const playSegment = useCallback(
    (segment: Segment) => {
      setIsFollowing(true);
      void player.play(segment.fileId, segment.startMs);
    },
    [player]
  );

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        data={segments}
        keyExtractor={segment => segment.id}
        renderItem={({ item, index }) => (
          <SegmentRow
            {...rowProps}
            segment={item}
            isActive={index === activeIndex}
            isEditing={onEdit !== undefined}
            hasBookmark={bookmarkedIndexes.includes(index)}
            onPress={onEdit ?? playSegment}
          />
        )}
        CellRendererComponent={ListCell}
        ListHeaderComponent={header}
        contentContainerStyle={styles.content}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onLoad={() => setIsLoaded(true)}
        onScrollBeginDrag={() => setIsFollowing(false)}
      />
      {!isFollowing && activeIndex !== undefined && (
        <View style={styles.followButton}>
          <Chip
            icon={LocateFixed}
            label={t('transcript.followPlayback')}
            onPress={() => setIsFollowing(true)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingBottom: MIN_TOUCH_TARGET },
  followButton: { alignSelf: 'center', bottom: gap.tight, position: 'absolute' },
});
