import type { AddressBook } from './addressBook/AddressBook';
import type { Billing } from './Billing';
import type {
  BackgroundRefresh,
  Clipboard,
  Clock,
  Device,
  Haptics,
  LayoutDirection,
  Links,
  Network,
} from './Device';
import type { Files } from './Files';
import type { PlatformSignIn } from './PlatformSignIn';
import type { Sharing } from './Sharing';
import type { KeyValueStorage, Secrets } from './Storage';
import type { Transfers } from './Transfers';

export interface CloudServices {
  /** The backend's address, without a closing slash. */
  apiUrl: string;
  billing: Billing;
  signIn: PlatformSignIn;
  transfers: Transfers;
}

/** All that the app asks of a phone. The entry point builds it. */
export interface Services extends CloudServices {
  addressBook: AddressBook;
  background: BackgroundRefresh;
  clipboard: Clipboard;
  clock: Clock;
  device: Device;
  direction: LayoutDirection;
  files: Files;
  haptics: Haptics;
  links: Links;
  network: Network;
  secrets: Secrets;
  sharing: Sharing;
  storage: KeyValueStorage;
}
