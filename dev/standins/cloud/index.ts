import type { PhonePlatform } from '../../../src/services/Device';
import type { CloudServices } from '../../../src/services/Services';
import {
  createDevControls,
  phoneApiUrl,
  type Switches,
} from '../../backend/controls';
import type { Disk } from '../disk';
import type { StandInFiles } from '../files';
import type { System } from '../system';
import { createStandInBilling } from './billing';
import { openCloudSettings } from './settings';
import { createStandInTransfers } from './transfers';

/** Names no host, so fetch fails at once, as it does without a connection. */
const NO_BACKEND = 'data:';

interface CloudSetup {
  platform: PhonePlatform;
  disk: Disk;
  files: StandInFiles;
  system: System;
  /** Without a backend, the cloud behaves as if the phone were offline. */
  apiUrl?: string;
}

/** Sign-in, the store and file transfers, played against the development backend. */
export async function createStandInCloud({
  platform,
  disk,
  files,
  system,
  apiUrl = NO_BACKEND,
}: CloudSetup) {
  const provider = platform === 'ios' ? 'apple' : 'google';
  const settings = await openCloudSettings(disk);
  const { phoneName } = settings.getState();
  const backend = createDevControls(apiUrl);

  function connect() {
    if (!system.getState().online) throw new Error('The phone is offline.');
    return backend;
  }

  const store = createStandInBilling(provider, settings, system, connect);
  const services: CloudServices = {
    apiUrl: phoneApiUrl(apiUrl, phoneName),
    billing: store.billing,
    signIn: {
      provider,
      async requestToken() {
        const { cancelsSignIn, login } = settings.getState();
        if (cancelsSignIn) return undefined;
        return connect().issueToken(provider, login);
      },
    },
    transfers: createStandInTransfers(files, settings, connect),
  };

  return {
    services,
    controls: {
      hasBackend: apiUrl !== NO_BACKEND,
      settings,
      store: store.controls,
      readInbox: backend.readInbox,
      readSwitches: () => backend.readSwitches(phoneName),
      setSwitches: (switches: Partial<Switches>) =>
        backend.setSwitches(phoneName, switches),
    },
  };
}
