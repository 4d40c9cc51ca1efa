import type { PhonePlatform } from '../../src/services/Device';
import type { Services } from '../../src/services/Services';
import { createStandInAddressBook } from './addressBook';
import { createStandInCloud } from './cloud';
import { createMemoryDisk, type Disk } from './disk';
import { createStandInFiles } from './files';
import { createStandInSharing } from './sharing';
import { createStandInSecrets, createStandInStorage } from './storage';
import { createSystem, systemServices, type SystemState } from './system';

export interface PhoneOptions {
  platform?: PhonePlatform;
  disk?: Disk;
  system?: Partial<SystemState>;
  apiUrl?: string;
  chooseFile?(): Promise<File | undefined>;
}

export type StandInPhone = Awaited<ReturnType<typeof createStandInPhone>>;

/** The services to hand to the app, and beside them the means to play the system. */
export async function createStandInPhone({
  platform = 'ios',
  disk = createMemoryDisk(),
  apiUrl,
  ...options
}: PhoneOptions = {}) {
  const system = createSystem(options.system);
  const files = createStandInFiles(disk);
  const sharing = createStandInSharing(files, system, options.chooseFile);
  const cloud = await createStandInCloud({
    platform,
    disk,
    files,
    system,
    apiUrl,
  });
  const { addressBook, controls } = await createStandInAddressBook({
    platform,
    disk,
    onSystemForm: async () => system.handOff({ kind: 'systemForm' }),
  });
  const services: Services = {
    ...systemServices(system, platform),
    ...cloud.services,
    addressBook,
    files,
    secrets: createStandInSecrets(disk),
    sharing,
    storage: createStandInStorage(disk, files),
  };
  return {
    services,
    system,
    files,
    sharing,
    contacts: controls,
    cloud: cloud.controls,
  };
}
