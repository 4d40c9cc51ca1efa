import {
  useNavigation,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabRoutes = Record<
  'Favorites' | 'Contacts' | 'Dialer' | 'Groups' | 'Tools',
  undefined
>;

/** Every screen's parameters. Each area adds its own in its routes.ts. */
export interface Routes {
  Permission: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
}

export type RouteList = { [Name in keyof Routes]: Routes[Name] };

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  RouteList,
  Name
>;

export const useRoutes = () =>
  useNavigation<NativeStackNavigationProp<RouteList>>();
