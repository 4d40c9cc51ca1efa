import { AppState, Linking, Platform } from 'react-native';
import { getVersion } from 'react-native-device-info';
import { getCountry, getLocales } from 'react-native-localize';
import type { Device } from '../services/Device';

const platform = Platform.OS === 'ios' ? 'ios' : 'android';

export const device: Device = {
  platform,
  appVersion: getVersion(),
  // An iPhone may lack it too: removed, restricted, or sold without it.
  supportsFaceTime: async () =>
    platform === 'ios' && Linking.canOpenURL('facetime://user@example.com'),
  languageTags: () => getLocales().map(locale => locale.languageTag),
  region: getCountry,
  openSettings: () => Linking.openSettings(),
  onForeground(listener) {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};
