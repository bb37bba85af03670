import { clamp, range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../design/theme';
import { radius } from '../design/tokens';
import { LEVEL_HISTORY_LENGTH } from './recordingMonitor';
import { useRecording } from './useRecording';

const MIN_LEVEL_DB = -60;
const BAR_WIDTH = 3;

/** The input level of the last seconds, with the newest bar on the right. */
export function LevelMeter({ height }: { height: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const levelsDb = useRecording(recording => recording.recentLevelsDb);
  const isRecording = useRecording(recording => recording.status === 'recording');

  function getBarHeight(index: number): number {
    const levelDb = levelsDb?.at(index - LEVEL_HISTORY_LENGTH) ?? MIN_LEVEL_DB;
    return clamp(height * (1 - levelDb / MIN_LEVEL_DB), BAR_WIDTH, height);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('recording.level')}
      style={[styles.meter, { height }]}
    >
      {range(LEVEL_HISTORY_LENGTH).map(index => (
        <View
          key={index}
          style={[styles.bar, isRecording && styles.activeBar, { height: getBarHeight(index) }]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  meter: {
    alignItems: 'center',
    alignSelf: 'stretch',
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  bar: { backgroundColor: colors.muted, borderRadius: radius.round, width: BAR_WIDTH },
  activeBar: { backgroundColor: colors.accent },
}));
