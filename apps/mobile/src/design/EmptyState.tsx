import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { gap, padding, radius } from './tokens';

interface EmptyStateProps {
  icon: IconGlyph;
  title: string;
  message: string;
  /** The buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      contentContainerStyle={styles.container}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
    >
      <View style={styles.icon}>
        <Icon glyph={icon} color="accent" size="large" />
      </View>
      <Text role="heading" variant="heading" style={styles.text}>
        {title}
      </Text>
      <Text color="secondary" style={styles.text}>
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    alignItems: 'center',
    flexGrow: 1,
    gap: gap.medium,
    justifyContent: 'center',
    padding: padding.page,
  },
  icon: {
    backgroundColor: colors.accentSurface,
    borderRadius: radius.panel,
    marginBottom: gap.tight,
    padding: padding.panel,
  },
  text: { maxWidth: 320, textAlign: 'center' },
  actions: { gap: gap.medium, marginTop: gap.medium, maxWidth: 320, width: '100%' },
}));
