import * as Keychain from 'react-native-keychain';
import type { Secrets } from '../services/Storage';

export const secrets: Secrets = {
  async get(name) {
    const entry = await Keychain.getGenericPassword({ service: name });
    return entry ? entry.password : undefined;
  },
  async set(name, value) {
    const saved = await Keychain.setGenericPassword(name, value, {
      service: name,
      // Background uploads need the session while the phone is locked.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!saved) throw new Error(`The keychain did not save ${name}.`);
  },
  async remove(name) {
    await Keychain.resetGenericPassword({ service: name });
  },
};
