import { formatTimestamp } from '@quotepin/core';
import { clamp } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { Text } from '../design/Text';
import { createThemedStyles } from '../design/theme';
import { gap, MIN_TOUCH_TARGET, radius } from '../design/tokens';
import { useSession } from '../session/useSession';
import { getPositionMs } from './player';

const THUMB_SIZE = 14;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ScrubberProps {
  fileId: string;
  durationMs: number;
  bookmarkTimesMs: number[];
  onSkip(direction: 1 | -1): void;
}

export function Scrubber({
  fileId,
  durationMs,
  bookmarkTimesMs,
  onSkip,
}: ScrubberProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { player } = useSession();
  const playerPositionMs = useStore(player.state, state => getPositionMs(state, fileId));
  const [width, setWidth] = useState(1);
  const [dragPositionMs, setDragPositionMs] = useState<number | null>(null);
  const positionMs = dragPositionMs ?? playerPositionMs;

  const getTimeAt = (x: number): number => Math.round(clamp(x / width, 0, 1) * durationMs);
  const getOffset = (timeMs: number): `${number}%` =>
    `${clamp(timeMs / Math.max(durationMs, 1), 0, 1) * 100}%`;

  const panGesture = usePanGesture({
    minDistance: 0,
    onBegin: event => setDragPositionMs(getTimeAt(event.x)),
    onUpdate: event => setDragPositionMs(getTimeAt(event.x)),
    onFinalize(event) {
      void player.seekTo(fileId, getTimeAt(event.x));
      setDragPositionMs(null);
    },
  });

  return (
    <View style={styles.row}>
      <Text aria-hidden variant="timestamp" color="accent">
        {formatTimestamp(positionMs)}
      </Text>
      <GestureDetector gesture={panGesture}>
        <View
          accessible
          collapsable={false}
          role="slider"
          aria-label={t('playback.position')}
          aria-valuemin={0}
          aria-valuemax={durationMs}
          aria-valuenow={Math.round(positionMs)}
          aria-valuetext={t('playback.positionValue', {
            position: formatTimestamp(positionMs),
            duration: formatTimestamp(durationMs),
          })}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={event =>
            onSkip(event.nativeEvent.actionName === 'increment' ? 1 : -1)
          }
          onLayout={event => setWidth(event.nativeEvent.layout.width)}
          style={styles.target}
        >
          <View style={styles.track}>
            <View style={[styles.track, styles.playedTrack, { width: getOffset(positionMs) }]} />
          </View>
          {bookmarkTimesMs.map((timeMs, index) => (
            <View key={index} style={[styles.bookmark, { left: getOffset(timeMs) }]} />
          ))}
          <View style={[styles.thumb, { left: getOffset(positionMs) }]} />
        </View>
      </GestureDetector>
      <Text aria-hidden variant="timestamp" color="muted">
        {formatTimestamp(durationMs)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { alignItems: 'center', flexDirection: 'row', gap: gap.large },
  target: { flex: 1, height: MIN_TOUCH_TARGET, justifyContent: 'center' },
  track: { backgroundColor: colors.border, borderRadius: radius.round, height: 4 },
  playedTrack: { backgroundColor: colors.accent },
  bookmark: {
    backgroundColor: colors.warning,
    borderRadius: 1,
    height: THUMB_SIZE,
    marginLeft: -1,
    position: 'absolute',
    width: 3,
  },
  thumb: {
    backgroundColor: colors.accent,
    borderRadius: radius.round,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    position: 'absolute',
    width: THUMB_SIZE,
  },
}));
