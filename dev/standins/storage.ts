import type { Files } from '../../src/services/Files';
import type { KeyValueStorage, Secrets } from '../../src/services/Storage';
import type { Disk } from './disk';

const KEYS = 'storage';
const ANDROID_ROW_BYTES = 2 * 1024 * 1024;

const diskKey = (key: string) => `storage/${key}`;

// A UTF-16 unit takes at most 3 bytes, so most values need no encoding.
const isOversized = (value: string) =>
  value.length * 3 > ANDROID_ROW_BYTES &&
  new TextEncoder().encode(value).length > ANDROID_ROW_BYTES;

/** AsyncStorage with Android's flaw: an oversized value is written, then unreadable. */
export function createStandInStorage(
  disk: Disk,
  files: Files,
): KeyValueStorage {
  const opened = disk.get<string[]>(KEYS).then(keys => new Set(keys));

  async function read(key: string) {
    const value = await disk.get<string>(diskKey(key));
    if (value && isOversized(value)) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return [key, value ?? null] as const;
  }

  return {
    getAllKeys: async () => [...(await opened)],
    getMany: async keys =>
      Object.fromEntries(await Promise.all(keys.map(read))),

    async setMany(values) {
      if ((await files.freeBytes()) === 0) throw new Error('SQLITE_FULL');
      const keys = await opened;
      for (const key of Object.keys(values)) keys.add(key);
      await disk.setMany([
        ...Object.entries(values).map(([key, value]): [string, string] => [
          diskKey(key),
          value,
        ]),
        [KEYS, [...keys]],
      ]);
    },

    async removeMany(removed) {
      const keys = await opened;
      for (const key of removed) keys.delete(key);
      await disk.setMany([[KEYS, [...keys]]]);
      await disk.removeMany(removed.map(diskKey));
    },
  };
}

export const createStandInSecrets = (disk: Disk): Secrets => ({
  get: name => disk.get(`secret/${name}`),
  set: (name, value) => disk.setMany([[`secret/${name}`, value]]),
  remove: name => disk.removeMany([`secret/${name}`]),
});
