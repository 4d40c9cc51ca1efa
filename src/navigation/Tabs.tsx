import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CrashGuard } from '../components/CrashGuard';
import { Icon } from '../components/ui';
import { useCore } from '../hooks/useCore';
import { ContactsScreen } from '../screens/contacts/list/ContactsScreen';
import { DialerScreen } from '../screens/dialer/DialerScreen';
import { FavoritesScreen } from '../screens/favorites/FavoritesScreen';
import { GroupsScreen } from '../screens/groups/GroupsScreen';
import { ToolsScreen } from '../screens/tools/ToolsScreen';
import { fonts, useTheme } from '../theme';
import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

const BAR_HEIGHT = 58;

const TABS = [
  ['Favorites', 'star', FavoritesScreen],
  ['Contacts', 'person-circle', ContactsScreen],
  ['Dialer', 'keypad', DialerScreen],
  ['Groups', 'people', GroupsScreen],
  ['Tools', 'sparkles', ToolsScreen],
] as const;

export function Tabs() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const { favorites, settings } = useCore();
  // Right after access is granted, the user wants to see their contacts.
  const [opensOnFavorites] = useState(
    () =>
      favorites.getState().length > 0 && !settings.getState().firstBackupDue,
  );
  return (
    <Tab.Navigator
      initialRouteName={opensOnFavorites ? 'Favorites' : 'Contacts'}
      backBehavior="initialRoute"
      screenLayout={({ children }) => <CrashGuard>{children}</CrashGuard>}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        // Five labels must fit 320 points in every language.
        tabBarLabelStyle: {
          ...fonts.medium,
          fontSize: 11,
          lineHeight: 16,
          marginHorizontal: -5,
          maxWidth: 80,
        },
        tabBarStyle: { height: BAR_HEIGHT + bottom, paddingTop: 2 },
      }}
    >
      {TABS.map(([name, icon, component]) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(`tabs.${name}`),
            tabBarAccessibilityLabel: t(`tabs.${name}`),
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={24}
                color={focused ? 'accent' : 'muted'}
              />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
