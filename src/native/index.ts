import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { Linking } from 'react-native';
import { API_URL } from '../config/release';
import type { Services } from '../services/Services';
import { createPhoneAddressBook } from './addressBook';
import { background } from './background';
import { createBilling } from './billing';
import { device } from './device';
import { direction } from './direction';
import { files } from './files';
import { haptics } from './haptics';
import { createNetwork } from './network';
import { secrets } from './secrets';
import { createSharing } from './sharing';
import { signIn } from './signIn';
import NativeBilling from './specs/NativeBilling';
import { transfers } from './transfers';

export function createPhoneServices(): Services {
  return {
    addressBook: createPhoneAddressBook(),
    apiUrl: API_URL,
    background,
    billing: createBilling(NativeBilling, device),
    clipboard: {
      read: () => Clipboard.getString(),
      write: text => Clipboard.setString(text),
    },
    clock: { now: () => new Date() },
    device,
    direction,
    files,
    haptics,
    links: {
      canOpen: url => Linking.canOpenURL(url),
      open: url => Linking.openURL(url),
    },
    network: createNetwork(),
    secrets,
    sharing: createSharing(),
    signIn,
    storage: createAsyncStorage('tidykin'),
    transfers,
  };
}
