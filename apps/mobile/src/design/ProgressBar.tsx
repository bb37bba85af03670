import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from './theme';
import { type ColorName, radius } from './tokens';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
}

export function ProgressBar({ label, fraction, color = 'accent' }: ProgressBarProps): ReactNode {
  const colors = useColors();
  const percent = Math.round(clamp(fraction, 0, 1) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.border }]}
    >
      <View style={[styles.bar, { backgroundColor: colors[color], width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { borderRadius: radius.round, height: 4 } });
