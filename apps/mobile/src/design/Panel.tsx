import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';
import { createThemedStyles } from './theme';
import { gap, padding, radius } from './tokens';

interface PanelProps {
  children: ReactNode;
  title?: string;
  style?: StyleProp<ViewStyle>;
}

export function Panel({ children, title, style }: PanelProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.surface, styles.panel, style]}>
      {title !== undefined && <SectionTitle title={title} />}
      {children}
    </View>
  );
}

interface CardProps {
  children: ReactNode;
  onPress(): void;
  onLongPress?(): void;
  style?: StyleProp<ViewStyle>;
}

/** A pressable row of a list. A screen reader reads its text as the label. */
export function Card({ style, ...props }: CardProps): ReactNode {
  const styles = useStyles();
  return <Touchable style={[styles.surface, styles.card, style]} {...props} />;
}

export function SectionTitle({ title }: { title: string }): ReactNode {
  return (
    <Text role="heading" variant="status" color="muted">
      {title}
    </Text>
  );
}

const useStyles = createThemedStyles(colors => ({
  surface: { backgroundColor: colors.panel, borderColor: colors.border, borderWidth: 1 },
  panel: { borderRadius: radius.panel, gap: gap.medium, padding: padding.panel },
  card: { borderRadius: radius.row, gap: gap.small, padding: padding.row },
}));
