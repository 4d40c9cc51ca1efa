import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, useMemo, useReducer, type ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import { displayName } from '../../app.json';
import { CrashGuard } from '../components/CrashGuard';
import { Deferred } from '../components/ui';
import { CountSheetContext } from '../context/feedback';
import { useBook } from '../hooks/useCore';
import { cloudScreens } from '../screens/account/cloud/routes';
import { DamagedRecordsPrompt } from '../screens/account/DamagedRecordsPrompt';
import { PermissionScreen } from '../screens/account/PermissionScreen';
import { RestartPrompt } from '../screens/account/RestartPrompt';
import { settingsScreens } from '../screens/account/routes';
import { contactScreens } from '../screens/contacts/routes';
import { favoriteScreens } from '../screens/favorites/routes';
import { groupScreens } from '../screens/groups/routes';
import { FirstBackupOffer } from '../screens/tools/backups/FirstBackupOffer';
import { backupScreens } from '../screens/tools/backups/routes';
import { BatchHost } from '../screens/tools/batches/BatchHost';
import { batchScreens } from '../screens/tools/batches/routes';
import { cleanupScreens } from '../screens/tools/cleanup/routes';
import { OpenedFileListener } from '../screens/tools/restore/OpenedFileListener';
import { restoreScreens } from '../screens/tools/restore/routes';
import { canRead } from '../store/bookStore';
import { useTheme } from '../theme';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator();

const SCREENS = Object.entries({
  Tabs,
  ...favoriteScreens,
  ...contactScreens,
  ...groupScreens,
  ...backupScreens,
  ...restoreScreens,
  ...cleanupScreens,
  ...batchScreens,
  ...cloudScreens,
  ...settingsScreens,
}) as [string, ComponentType][];

/** Without access to contacts, the permission screen is the only one there is. */
const Screens = memo(function Screens({ hasAccess }: { hasAccess: boolean }) {
  const { dark } = useTheme();
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        title: displayName,
        statusBarStyle: dark ? 'light' : 'dark',
      }}
      screenLayout={({ children }) => <CrashGuard>{children}</CrashGuard>}
    >
      {hasAccess ? (
        SCREENS.map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))
      ) : (
        <Stack.Screen name="Permission" component={PermissionScreen} />
      )}
    </Stack.Navigator>
  );
});

export function RootNavigator() {
  const { colors, dark, rtl } = useTheme();
  const hasAccess = useBook(book => canRead(book.access));
  const [openSheets, countSheet] = useReducer(
    (count: number, change: number) => count + change,
    0,
  );
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: {
        ...colors,
        primary: colors.accent,
        card: colors.background,
        notification: colors.danger,
      },
    }),
    [colors, dark],
  );
  return (
    <NavigationContainer theme={theme} direction={rtl ? 'rtl' : 'ltr'}>
      <CountSheetContext value={countSheet}>
        <BottomSheetModalProvider>
          <View
            aria-hidden={openSheets > 0}
            collapsable={false}
            style={StyleSheet.absoluteFill}
          >
            <Screens hasAccess={hasAccess} />
          </View>
          <RestartPrompt />
          {hasAccess && (
            // These navigate, so the screens must be there first.
            <Deferred>
              <DamagedRecordsPrompt />
              <BatchHost />
              <FirstBackupOffer />
              <OpenedFileListener />
            </Deferred>
          )}
        </BottomSheetModalProvider>
      </CountSheetContext>
    </NavigationContainer>
  );
}
