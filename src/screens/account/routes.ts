import { AboutScreen } from './AboutScreen';
import { LanguageScreen } from './LanguageScreen';
import { LicencesScreen } from './LicencesScreen';
import { SettingsScreen } from './SettingsScreen';

declare module '../../navigation/routes' {
  interface Routes {
    Settings: undefined;
    Language: undefined;
    About: undefined;
    Licences: undefined;
  }
}

export const settingsScreens = {
  Settings: SettingsScreen,
  Language: LanguageScreen,
  About: AboutScreen,
  Licences: LicencesScreen,
};
