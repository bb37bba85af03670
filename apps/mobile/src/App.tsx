import { type ReactNode, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastProvider } from './design/Toast';
import { createThemedStyles, useThemeName } from './design/theme';
import { createI18n } from './i18n/createI18n';
import { AuthGate, type AuthGateProps } from './navigation/AuthGate';

export function App(props: AuthGateProps): ReactNode {
  const styles = useStyles();
  const [i18n] = useState(createI18n);
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle={useThemeName() === 'dark' ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <ToastProvider>
            <AuthGate {...props} />
          </ToastProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles(colors => ({
  root: { backgroundColor: colors.background, flex: 1 },
}));
