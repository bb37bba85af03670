import type { MediaFile } from '@quotepin/contracts';
import { clamp } from 'es-toolkit';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useBookmarks } from '../bookmarks/useBookmarks';
import { IconButton } from '../design/IconButton';
import { Text } from '../design/Text';
import { Touchable } from '../design/Touchable';
import { createThemedStyles } from '../design/theme';
import { gap, padding } from '../design/tokens';
import { useSession } from '../session/useSession';
import { DownloadButton } from './DownloadButton';
import { Scrubber } from './Scrubber';
import { getPositionMs } from './player';

const SKIP_INTERVAL_MS = 10_000;
const SPEEDS = [1, 1.25, 1.5, 2, 0.75];

export function PlayerBar({ file }: { file: MediaFile }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { player } = useSession();
  const isPlaying = useStore(player.state, state => state.fileId === file.id && state.isPlaying);
  const speed = useStore(player.state, state => state.speed);
  const bookmarks = useBookmarks(file.id);
  const durationMs = file.durationSec * 1000;

  function skipPlayback(direction: 1 | -1): void {
    const positionMs =
      getPositionMs(player.state.getState(), file.id) + direction * SKIP_INTERVAL_MS;
    void player.seekTo(file.id, clamp(positionMs, 0, durationMs));
  }

  return (
    <View style={styles.bar}>
      <Scrubber
        fileId={file.id}
        durationMs={durationMs}
        bookmarkTimesMs={bookmarks.map(bookmark => bookmark.timeMs)}
        onSkip={skipPlayback}
      />
      <View style={styles.controls}>
        <Touchable
          aria-label={t('playback.speedLabel', { speed })}
          onPress={() => player.setSpeed(SPEEDS[SPEEDS.indexOf(speed) + 1] ?? 1)}
          style={styles.sideControl}
        >
          <Text variant="rowTitle" color="secondary">
            {t('playback.speed', { speed })}
          </Text>
        </Touchable>
        <IconButton
          icon={RotateCcw}
          label={t('playback.skipBack')}
          onPress={() => skipPlayback(-1)}
        />
        <IconButton
          isFilled
          icon={isPlaying ? Pause : Play}
          label={t(isPlaying ? 'playback.pause' : 'playback.play')}
          onPress={() => (isPlaying ? player.pause() : player.play(file.id))}
        />
        <IconButton
          icon={RotateCw}
          label={t('playback.skipForward')}
          onPress={() => skipPlayback(1)}
        />
        <View style={styles.sideControl}>
          <DownloadButton file={file} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    borderTopColor: colors.border,
    borderTopWidth: 1,
    paddingBottom: gap.medium,
    paddingHorizontal: padding.page,
  },
  controls: { alignItems: 'center', flexDirection: 'row', justifyContent: 'space-between' },
  sideControl: { alignItems: 'center', justifyContent: 'center', minWidth: 48 },
}));
