import { mkdtemp, open, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Mutex } from 'async-mutex';
import type {
  BackupStore,
  ListPosition,
  StoredBackup,
} from '../../server/backups/BackupStore';

const sortKey = ({ createdAt, id }: ListPosition) => createdAt + id;

/** Keeps each backup as a .vcf file in a temporary folder, until it is closed. */
export async function createFolderBackupStore(): Promise<
  BackupStore & { close(): Promise<void> }
> {
  const folder = await mkdtemp(path.join(tmpdir(), 'tidykin-backups-'));
  const fileOf = (uid: string, id: string) =>
    path.join(folder, `${uid}.${id}.vcf`);
  const byFile = new Map<string, StoredBackup & { uid: string }>();
  const mutex = new Mutex();

  const backupsOf = (uid: string) =>
    [...byFile.values()]
      .filter(stored => stored.uid === uid)
      .map(stored => stored.backup);

  const remove = (uid: string, id: string) =>
    mutex.runExclusive(async () => {
      if (byFile.delete(fileOf(uid, id))) await rm(fileOf(uid, id));
    });

  return {
    add: (uid, backup, upload) =>
      mutex.runExclusive(async () => {
        const file = fileOf(uid, backup.id);
        if (byFile.has(file)) return byFile.get(file);
        await writeFile(file, await upload.read(0, upload.sizeBytes));
        byFile.set(file, { uid, backup, sha256: upload.sha256 });
      }),

    list: async (uid, limit, after) =>
      backupsOf(uid)
        .filter(backup => !after || sortKey(backup) < sortKey(after))
        .sort((a, b) => (sortKey(a) < sortKey(b) ? 1 : -1))
        .slice(0, limit),

    open: (uid, id) =>
      mutex.runExclusive(async () => {
        const stored = byFile.get(fileOf(uid, id));
        if (!stored) return undefined;
        const file = await open(fileOf(uid, id));
        return {
          sizeBytes: stored.backup.sizeBytes,
          body: file.createReadStream(),
        };
      }),

    remove,

    async removeAll(uid) {
      await Promise.all(backupsOf(uid).map(({ id }) => remove(uid, id)));
    },

    close: () => rm(folder, { recursive: true, force: true }),
  };
}
