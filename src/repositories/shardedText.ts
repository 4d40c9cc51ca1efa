import type { KeyValueStorage } from '../services/Storage';

// Android reads a row through a 2 MB cursor window: a longer value is written
// and then cannot be read. A UTF-16 unit takes at most 3 bytes.
const SHARD_LENGTH = 500_000;

const isLowSurrogate = (code: number) => code >= 0xdc00 && code <= 0xdfff;

function split(text: string): string[] {
  const shards: string[] = [];
  for (let start = 0; start < text.length;) {
    let end = start + SHARD_LENGTH;
    if (isLowSurrogate(text.charCodeAt(end))) end--;
    shards.push(text.slice(start, end));
    start = end;
  }
  return shards;
}

/** Text of any length under the keys `name#0`, `name#1` and so on. */
export function createShardedText(storage: KeyValueStorage, name: string) {
  const prefix = `${name}#`;
  const position = (key: string) => Number(key.slice(prefix.length));
  const storedKeys = async () =>
    (await storage.getAllKeys())
      .filter(key => key.startsWith(prefix))
      .sort((a, b) => position(a) - position(b));

  return {
    async read(): Promise<string | undefined> {
      const keys = await storedKeys();
      if (keys.length === 0) return undefined;
      const shards = await storage.getMany(keys);
      return keys.map(key => shards[key]).join('');
    },

    /** One transaction, which also empties the shards that are no longer needed. */
    async write(text: string) {
      await storage.setMany(
        Object.fromEntries([
          ...(await storedKeys()).map(key => [key, '']),
          ...split(text).map((shard, index) => [prefix + index, shard]),
        ]),
      );
    },

    remove: async () => storage.removeMany(await storedKeys()),
  };
}
