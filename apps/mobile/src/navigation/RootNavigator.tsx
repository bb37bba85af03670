import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import type { AuthState } from '../auth/authController';
import { RetryBoundary } from '../design/RetryBoundary';
import { SheetHost } from '../design/SheetHost';
import { useThemeName } from '../design/theme';
import { type Colors, themeColors } from '../design/tokens';
import { AccountDeletedScreen } from '../screens/AccountDeletedScreen';
import { AnalysisScreen } from '../screens/AnalysisScreen';
import { AskScreen } from '../screens/AskScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccountScreen';
import { DevicesScreen } from '../screens/DevicesScreen';
import { FileDetailScreen } from '../screens/FileDetailScreen';
import { ImportScreen } from '../screens/ImportScreen';
import { NameAndSaveScreen } from '../screens/NameAndSaveScreen';
import { OrderReviewScreen } from '../screens/OrderReviewScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { RecordScreen } from '../screens/RecordScreen';
import { ResetPasswordScreen } from '../screens/ResetPasswordScreen';
import { SecurityScreen } from '../screens/SecurityScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { TemplateEditorScreen } from '../screens/TemplateEditorScreen';
import { TemplatePickerScreen } from '../screens/TemplatePickerScreen';
import { TranscriptVersionScreen } from '../screens/TranscriptVersionScreen';
import { TrashScreen } from '../screens/TrashScreen';
import { VocabularyScreen } from '../screens/VocabularyScreen';
import { TabNavigator } from './TabNavigator';
import type { RouteParams } from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

function createNavigationTheme(
  baseTheme: Theme,
  { accent, background, border, text }: Colors
): Theme {
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, primary: accent, background, card: background, border, text },
  };
}

const NAVIGATION_THEMES = {
  dark: createNavigationTheme(DarkTheme, themeColors.dark),
  light: createNavigationTheme(DefaultTheme, themeColors.light),
};

export function RootNavigator({ authStatus }: { authStatus: AuthState['status'] }): ReactNode {
  return (
    <NavigationContainer theme={NAVIGATION_THEMES[useThemeName()]}>
      <SheetHost>
        <Stack.Navigator
          screenOptions={{ headerShown: false }}
          screenLayout={({ children }) => <RetryBoundary>{children}</RetryBoundary>}
        >
          {authStatus === 'signedOut' && (
            <>
              <Stack.Screen name="SignIn" component={SignInScreen} />
              <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
            </>
          )}
          {authStatus === 'accountDeleted' && (
            <Stack.Screen name="AccountDeleted" component={AccountDeletedScreen} />
          )}
          {authStatus === 'signedIn' && (
            <>
              <Stack.Screen name="Tabs" component={TabNavigator} />
              <Stack.Screen name="Record" component={RecordScreen} />
              <Stack.Screen name="Import" component={ImportScreen} />
              <Stack.Screen name="NameAndSave" component={NameAndSaveScreen} />
              {/* A back swipe from anywhere on the screen would compete with the scrubber. */}
              <Stack.Group screenOptions={{ fullScreenGestureEnabled: false }}>
                <Stack.Screen name="FileDetail" component={FileDetailScreen} />
                <Stack.Screen name="TranscriptVersion" component={TranscriptVersionScreen} />
              </Stack.Group>
              <Stack.Screen name="Trash" component={TrashScreen} />
              <Stack.Screen name="Ask" component={AskScreen} />
              <Stack.Screen name="Analysis" component={AnalysisScreen} />
              <Stack.Screen name="TemplatePicker" component={TemplatePickerScreen} />
              <Stack.Screen name="TemplateEditor" component={TemplateEditorScreen} />
              <Stack.Screen name="OrderReview" component={OrderReviewScreen} />
              <Stack.Screen name="Paywall" component={PaywallScreen} />
              <Stack.Screen name="Devices" component={DevicesScreen} />
              <Stack.Screen name="Vocabulary" component={VocabularyScreen} />
              <Stack.Screen name="Security" component={SecurityScreen} />
              <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
            </>
          )}
        </Stack.Navigator>
      </SheetHost>
    </NavigationContainer>
  );
}
