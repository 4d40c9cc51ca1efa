import type { Settings } from '../../src/repositories/settings';
import type { Access } from '../../src/services/addressBook/AddressBook';
import type { PhonePlatform } from '../../src/services/Device';
import { createStandInPhone } from '../standins/phone';
import { seedPhone, type SeedContact } from '../standins/seed';
import type { SystemState } from '../standins/system';
import { createBrowserDisk } from './browserDisk';

/** How a phone starts out. Browser tests set `window.phoneSetup` before the page loads. */
export interface PhoneSetup {
  platform?: PhonePlatform;
  /** The sample phone by default. */
  contacts?: SeedContact[];
  access?: Access;
  settings?: Partial<Settings>;
  system?: Partial<SystemState>;
  apiUrl?: string;
  hidePanel?: boolean;
}

export type BrowserPhone = Awaited<ReturnType<typeof openPhone>>;

export function chooseFile(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
  });
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

async function sampleContacts() {
  const { samplePhone } = await import('../samples/samplePhone');
  return samplePhone(new Date());
}

/** The first phone, or with `?phone=2` a second, empty one. */
export async function openPhone(setup: PhoneSetup) {
  const isSecond = new URLSearchParams(location.search).get('phone') === '2';
  const disk = createBrowserDisk(
    isSecond ? 'tidykin-phone-2' : 'tidykin-phone-1',
  );
  const platform =
    (await disk.get<PhonePlatform>('platform')) ??
    setup.platform ??
    (isSecond ? 'android' : 'ios');
  const apiUrl = setup.apiUrl ?? import.meta.env.VITE_API_URL;
  // Browser tests run a production build, and most have no use for a backend.
  const online = Boolean(apiUrl) || import.meta.env.MODE === 'production';
  const phone = await createStandInPhone({
    platform,
    disk,
    chooseFile,
    apiUrl,
    system: { online, languageTags: [...navigator.languages], ...setup.system },
  });

  if (!(await disk.get('seeded'))) {
    await seedPhone(phone, {
      access: 'undetermined',
      ...setup,
      contacts: setup.contacts ?? (isSecond ? [] : await sampleContacts()),
    });
    await disk.setMany([['seeded', true]]);
  }

  return {
    ...phone,
    isSecond,
    async reset(asPlatform: PhonePlatform) {
      await disk.erase();
      await disk.setMany([['platform', asPlatform]]);
      location.reload();
    },
  };
}
