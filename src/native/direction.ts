import { I18nManager } from 'react-native';
import Restart from 'react-native-restart';
import type { LayoutDirection } from '../services/Device';

export const direction: LayoutDirection = {
  isRtl: () => I18nManager.isRTL,
  request(rtl) {
    // Without the first call, English on a Hebrew phone would stay mirrored.
    I18nManager.allowRTL(rtl);
    I18nManager.forceRTL(rtl);
  },
  restartApp: () => Restart.restart(),
};
