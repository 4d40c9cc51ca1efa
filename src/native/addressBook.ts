import {
  CachesDirectoryPath,
  exists,
  moveFile,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';
import { PermissionsAndroid, Platform } from 'react-native';
import Contacts from 'react-native-contacts';
import { hashText } from '../domain/contact/fingerprint';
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

async function iosThumbnail({ id, photo }: Contact) {
  if (photo?.kind !== 'stored') return undefined;
  const path = `${CachesDirectoryPath}/thumbnail-${hashText(photo.fingerprint)}.jpg`;
  if (await exists(path)) return `file://${path}`;
  if ((await NativeAddressBook.getAccess()) === 'granted') {
    // The library serves its file for as long as it exists, even after the photo has changed.
    const written = await Contacts.getPhotoForId(id);
    if (!written) return undefined;
    await moveFile(written, path);
  } else {
    // Under limited access the library's call never settles.
    const base64 = await NativeAddressBook.readPhoto(photo.recordId);
    if (!base64) return undefined;
    await writeFile(path, base64, 'base64');
  }
  return `file://${path}`;
}

function createIosSystem(): AddressBookSystem {
  const thumbnailLock = new Mutex();
  return {
    async promptForAccess() {
      await Contacts.requestPermission();
    },
    thumbnailUri: contact =>
      thumbnailLock.runExclusive(() => iosThumbnail(contact)),
    openForm,
  };
}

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
    ? createAddressBook({ platform: 'ios', port, system: createIosSystem() })
    : createAddressBook({
        platform: 'android',
        port,
        system: createAndroidSystem(),
      });
}
