import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { Problem } from '../domain/problem';
import type { Clock } from '../services/Device';
import type { KeyValueStorage } from '../services/Storage';
import { createShardedText } from './shardedText';

export interface RecordHost {
  storage: KeyValueStorage;
  clock: Clock;
  /** Told the name of a record that could not be read and was set aside. */
  onDamaged(name: string): void;
}

interface RecordFormat<Value> {
  name: string;
  version: number;
  schema: z.ZodType<Value>;
  empty: Value;
}

/**
 * One versioned value in AsyncStorage, readable as a zustand store. Its state
 * is `empty` until it has loaded, and changes only after a write succeeded.
 */
export function createStoredRecord<Value>(
  { storage, clock, onDamaged }: RecordHost,
  { name, version, schema, empty }: RecordFormat<Value>,
) {
  const envelope = z.object({ version: z.literal(version), value: schema });
  const text = createShardedText(storage, name);
  const { setState, ...readable } = createStore<Value>(() => empty);
  const turns = new Mutex();
  let loaded = false;

  async function parseOrSetAside(stored: string): Promise<Value> {
    try {
      return envelope.parse(JSON.parse(stored)).value as Value;
    } catch {
      const asideName = `damaged/${name}/${clock.now().getTime()}`;
      await createShardedText(storage, asideName).write(stored);
      await text.remove();
      onDamaged(name);
      return empty;
    }
  }

  // A failed read rejects and stays unloaded, so that nothing overwrites it.
  async function loadOnce() {
    if (loaded) return;
    const stored = await text.read();
    if (stored !== undefined) setState(await parseOrSetAside(stored), true);
    loaded = true;
  }

  const update = (change: (current: Value) => Value): Promise<Value> =>
    turns.runExclusive(async () => {
      await loadOnce();
      const value = change(readable.getState());
      if (value === readable.getState()) return value;
      await text.write(JSON.stringify({ version, value })).catch(cause => {
        throw new Problem('saveFailed', {}, { cause });
      });
      setState(value, true);
      return value;
    });

  return { ...readable, update, load: () => update(value => value) };
}
