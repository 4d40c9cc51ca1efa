import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { PermissionsAndroid, Platform } from 'react-native';
import Contacts from 'react-native-contacts';
import type { Contact } from '../domain/contact/types';
import type { AddressBook } from '../services/addressBook/AddressBook';
import type {
  AddressBookPort,
  AddressBookSystem,
} from '../services/addressBook/AddressBookPort';
import { createAddressBook } from '../services/addressBook/createAddressBook';
import NativeAddressBook from './specs/NativeAddressBook';

const REFUSED_KEY = 'contactsRefused';

type LibraryContact = Parameters<typeof Contacts.openExistingContact>[0];

async function openForm({ id }: Contact) {
  // The library's type asks for a whole contact, of which it reads the id.
  await Contacts.openExistingContact({ recordID: id } as LibraryContact);
}

const iosSystem: AddressBookSystem = {
  async promptForAccess() {
    await Contacts.requestPermission();
  },
  wasAccessRefused: async () =>
    (await NativeAddressBook.getAccess()) === 'denied',
  async thumbnailUri({ id }) {
    const path = await Contacts.getPhotoForId(id);
    return path ? `file://${path}` : undefined;
  },
  openForm,
};

function createAndroidSystem(): AddressBookSystem {
  // Android does not tell a refusal from a question that was never asked.
  const answers = createAsyncStorage('permissions');
  const { READ_CONTACTS, WRITE_CONTACTS } = PermissionsAndroid.PERMISSIONS;
  return {
    async promptForAccess() {
      const results = await PermissionsAndroid.requestMultiple([
        READ_CONTACTS,
        WRITE_CONTACTS,
      ]);
      const refused = Object.values(results).some(
        result => result !== PermissionsAndroid.RESULTS.GRANTED,
      );
      await answers.setItem(REFUSED_KEY, String(refused));
    },
    wasAccessRefused: async () =>
      (await answers.getItem(REFUSED_KEY)) === 'true',
    thumbnailUri: async ({ id }) =>
      (await Contacts.getPhotoForId(id)) || undefined,
    openForm,
  };
}

export function createPhoneAddressBook(): AddressBook {
  const port = NativeAddressBook as AddressBookPort;
  return Platform.OS === 'ios'
    ? createAddressBook({ platform: 'ios', port, system: iosSystem })
    : createAddressBook({
        platform: 'android',
        port,
        system: createAndroidSystem(),
      });
}
