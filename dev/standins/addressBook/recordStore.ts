import type { Disk } from '../disk';

const SHARD_SIZE = 250;
const COUNTS_KEY = 'addressBook/counts';
const shardKey = (shard: number) => `addressBook/records/${shard}`;
const photoKey = (place: number) => `addressBook/photos/${place}`;

export interface StoredRecord<Body = unknown> {
  id: string;
  /** Its position among all records ever added. Unlike the id, it never changes. */
  place: number;
  containerId: string;
  linkKey?: string;
  starred?: boolean;
  /** Under limited access an app still sees what it made. */
  madeByApp?: boolean;
  /** What only this kind of phone stores. */
  body: Body;
}

/** Changes that take effect together, or not at all if making them throws. */
export interface Draft<Body = unknown> {
  newId(): string;
  /** Throws for a record that does not exist. */
  get(id: string): StoredRecord<Body>;
  add(containerId: string, body: Body): string;
  change(id: string, changes: Partial<StoredRecord<Body>>): void;
  remove(id: string): void;
  setPhoto(id: string, base64: string | null): void;
}

export type RecordStore = Awaited<ReturnType<typeof openRecordStore>>;

/** Records live in memory and in shards on the disk; photos only on the disk. */
export async function openRecordStore(disk: Disk) {
  const counts = { ids: 0, places: 0, ...(await disk.get<object>(COUNTS_KEY)) };
  const byPlace: (StoredRecord | undefined)[] = [];
  const byId = new Map<string, StoredRecord>();
  const byLink = new Map<string, StoredRecord[]>();

  function put(place: number, record: StoredRecord | undefined) {
    const old = byPlace[place];
    if (old) byId.delete(old.id);
    if (old?.linkKey)
      byLink.set(
        old.linkKey,
        linkedTo(old).filter(each => each !== old),
      );
    byPlace[place] = record;
    if (record) byId.set(record.id, record);
    if (record?.linkKey) {
      const linked = [...(byLink.get(record.linkKey) ?? []), record];
      byLink.set(
        record.linkKey,
        linked.sort((a, b) => a.place - b.place),
      );
    }
  }

  /** The record and those linked to it, oldest first. */
  const linkedTo = (record: StoredRecord) =>
    (record.linkKey && byLink.get(record.linkKey)) || [record];

  const between = (start: number, end: number) =>
    byPlace.slice(start, end).filter(record => record !== undefined);

  async function transact<Result>(makeChanges: (draft: Draft) => Result) {
    const changed = new Map<string, StoredRecord>();
    const removed = new Set<string>();
    const photos = new Map<string, string | null>();
    const draft: Draft = {
      newId: () => String(++counts.ids),
      get(id) {
        const record = changed.get(id) ?? byId.get(id);
        if (!record || removed.has(id))
          throw new Error(`No record has the id ${id}`);
        return record;
      },
      add(containerId, body) {
        const id = draft.newId();
        changed.set(id, { id, place: counts.places++, containerId, body });
        return id;
      },
      change: (id, changes) =>
        changed.set(id, { ...draft.get(id), ...changes }),
      remove(id) {
        draft.setPhoto(id, null);
        changed.set(id, draft.get(id));
        removed.add(id);
      },
      setPhoto: (id, base64) =>
        photos.set(photoKey(draft.get(id).place), base64),
    };
    const result = makeChanges(draft);

    const shards = new Set<number>();
    changed.forEach((record, id) => {
      put(record.place, removed.has(id) ? undefined : record);
      shards.add(Math.floor(record.place / SHARD_SIZE));
    });
    const entries: [string, unknown][] = [[COUNTS_KEY, { ...counts }]];
    const gone: string[] = [];
    for (const shard of shards) {
      entries.push([
        shardKey(shard),
        between(shard * SHARD_SIZE, (shard + 1) * SHARD_SIZE),
      ]);
    }
    photos.forEach((base64, key) =>
      base64 ? entries.push([key, base64]) : gone.push(key),
    );
    await Promise.all([
      disk.setMany(entries),
      gone.length > 0 && disk.removeMany(gone),
    ]);
    return result;
  }

  for (let shard = 0; shard * SHARD_SIZE < counts.places; shard++) {
    const records = await disk.get<StoredRecord[]>(shardKey(shard));
    for (const record of records ?? []) put(record.place, record);
  }

  return {
    all: () => between(0, counts.places),
    find: (ids: readonly string[]) =>
      ids.map(id => byId.get(id)).filter(record => record !== undefined),
    linkedTo,
    async readPhoto(id: string) {
      const record = byId.get(id);
      return record && disk.get<string>(photoKey(record.place));
    },
    transact,
  };
}
