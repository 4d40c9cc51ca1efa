/** What a stand-in phone keeps across restarts. Values are never mutated once stored. */
export interface Disk {
  get<Value>(key: string): Promise<Value | undefined>;
  setMany(entries: [key: string, value: unknown][]): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export function createMemoryDisk(): Disk {
  const values = new Map<string, unknown>();
  return {
    get: async <Value>(key: string) => values.get(key) as Value | undefined,
    setMany: async entries => {
      for (const [key, value] of entries) values.set(key, value);
    },
    removeMany: async keys => {
      for (const key of keys) values.delete(key);
    },
  };
}
