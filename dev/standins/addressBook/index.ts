import type { Contact } from '../../../src/domain/contact/types';
import type { AddressBookSystem } from '../../../src/services/addressBook/AddressBookPort';
import { createAddressBook } from '../../../src/services/addressBook/createAddressBook';
import type { PhonePlatform } from '../../../src/services/Device';
import type { Disk } from '../disk';
import { androidForm } from './androidForm';
import { createControls } from './controls';
import { iphoneForm } from './iphoneForm';
import { createAppPort, type Phone } from './ports';
import { openRecordStore } from './recordStore';

const SETTINGS_KEY = 'addressBook/settings';

interface Options {
  platform: PhonePlatform;
  disk: Disk;
  /** Plays the system's contact form, which is open until this settles. */
  onSystemForm?(contact: Contact): unknown;
}

/** The address book that ships, over a stand-in for the native module. A new one is empty and grants access. */
export async function createStandInAddressBook({
  platform,
  disk,
  onSystemForm,
}: Options) {
  const phone: Phone = {
    platform,
    form: platform === 'ios' ? iphoneForm : androidForm,
    store: await openRecordStore(disk),
    settings: {
      access: 'granted',
      promptAnswer: 'granted',
      notesAvailable: true,
      ...(await disk.get<object>(SETTINGS_KEY)),
    },
    counters: { pagesRead: 0, recordsRead: 0, photosRead: 0, writes: 0 },
    faults: { writesUntilFailure: 0, cutNextRead: false },
    listeners: new Set(),
  };
  const { settings, store } = phone;

  function saveSettings(changes: Partial<Phone['settings']>) {
    Object.assign(settings, changes);
    return disk.setMany([[SETTINGS_KEY, { ...settings }]]);
  }

  const system: AddressBookSystem = {
    async promptForAccess() {
      if (settings.access === 'undetermined')
        await saveSettings({ access: settings.promptAnswer });
    },
    wasAccessRefused: async () => settings.access === 'denied',
    async thumbnailUri({ photo }) {
      const base64 =
        photo?.kind === 'stored' && (await store.readPhoto(photo.recordId));
      return base64 ? `data:image/jpeg;base64,${base64}` : undefined;
    },
    async openForm(contact) {
      await onSystemForm?.(contact);
    },
  };
  const { controls, onAppWrite } = createControls(phone, system, saveSettings);
  const port = createAppPort(phone, onAppWrite);
  return {
    addressBook: createAddressBook({ platform, port, system }),
    controls,
    port,
  };
}
