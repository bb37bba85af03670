import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import CircleUser from 'lucide-react-native/icons/circle-user';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import MessageSquareQuote from 'lucide-react-native/icons/message-square-quote';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../design/Icon';
import { useColors } from '../design/theme';
import { fonts } from '../design/tokens';
import { AccountScreen } from '../screens/AccountScreen';
import { HistoryScreen } from '../screens/HistoryScreen';
import { LibraryScreen } from '../screens/LibraryScreen';
import { SearchScreen } from '../screens/SearchScreen';
import { TemplatesScreen } from '../screens/TemplatesScreen';
import type { TabParams } from './routes';

const Tab = createBottomTabNavigator<TabParams>();

const TAB_BAR_HEIGHT = 56;
const TAB_ICONS = {
  Library: AudioLines,
  Search,
  Templates: LayoutTemplate,
  History: MessageSquareQuote,
  Account: CircleUser,
};

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`common.tabs.${route.name}`),
        tabBarAccessibilityLabel: t('common.tabLabel', { name: t(`common.tabs.${route.name}`) }),
        tabBarIcon: ({ focused }) => (
          <Icon glyph={TAB_ICONS[route.name]} color={focused ? 'accent' : 'muted'} size="large" />
        ),
        tabBarInactiveTintColor: colors.muted,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      })}
    >
      <Tab.Screen name="Library" component={LibraryScreen} />
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen name="Templates" component={TemplatesScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { fontFamily: fonts.semiBold, fontSize: 10, fontWeight: 'normal' },
});
