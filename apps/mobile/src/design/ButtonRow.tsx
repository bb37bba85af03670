import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { gap } from './tokens';

/** Buttons of equal width, side by side. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      {Children.map(children, child => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: gap.medium },
  cell: { flex: 1 },
});
