import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from './theme';
import { gap, padding } from './tokens';

interface ContainerProps {
  children: ReactNode;
}

/** The root of every screen: background, safe-area insets and keyboard avoidance. */
export function Screen({ children }: ContainerProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const insetStyle = {
    paddingTop: insets.top,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={[styles.screen, insetStyle]}>
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

/** The scrolling content of a screen that is not a list. */
export function ScreenBody({ children }: ContainerProps): ReactNode {
  return (
    <ScrollView contentContainerStyle={useStyles().body} keyboardShouldPersistTaps="handled">
      {children}
    </ScrollView>
  );
}

/** Holds the main button, which stays visible above the keyboard. */
export function ScreenFooter({ children }: ContainerProps): ReactNode {
  return <View style={useStyles().footer}>{children}</View>;
}

const useStyles = createThemedStyles(colors => ({
  screen: { backgroundColor: colors.background, flex: 1 },
  body: { flexGrow: 1, gap: gap.large, padding: padding.page, paddingTop: gap.small },
  footer: {
    borderTopColor: colors.border,
    borderTopWidth: 1,
    gap: gap.small,
    paddingHorizontal: padding.page,
    paddingVertical: padding.row,
  },
}));
