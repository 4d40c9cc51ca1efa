import type { FileInfo, Files } from '../services/Files';
import type { Backup } from './backupCatalog';

const FOLDER = 'backups';
const DRAFT = '.draft';
const PIN = '.pin';
const FLAGS = ['partial', 'withoutNotes'] as const;

// Time, kind, count, size, flags and id: all it takes to rebuild a lost catalog.
const FILE_NAME =
  /^(\d+)_(manual|auto)_(\d+)_(\d+)_((?:[a-zA-Z]+_)*)([\da-f-]{36})\.vcf$/;

type Facts = Omit<Backup, 'localPath' | 'state' | 'pinned' | 'damaged'>;

function fileName(facts: Facts) {
  const { id, createdAt, kind, contactCount, sizeBytes } = facts;
  const flags = FLAGS.filter(flag => facts[flag]);
  const time = Date.parse(createdAt);
  return `${[time, kind, contactCount, sizeBytes, ...flags, id].join('_')}.vcf`;
}

const listed = (name: string, facts: Facts): Backup => ({
  ...facts,
  localPath: `${FOLDER}/${name}`,
  state: 'local',
  pinned: false,
  damaged: false,
});

function backupIn({ name, sizeBytes }: FileInfo): Backup | undefined {
  const parts = FILE_NAME.exec(name);
  if (!parts) return undefined;
  const [, time, kind, count, verifiedSize, flags, id] = parts;
  const backup = listed(name, {
    id,
    createdAt: new Date(Number(time)).toISOString(),
    kind: kind as Backup['kind'],
    contactCount: Number(count),
    sizeBytes,
    partial: flags.includes('partial'),
    withoutNotes: flags.includes('withoutNotes'),
  });
  return { ...backup, damaged: sizeBytes !== Number(verifiedSize) };
}

/** The backup files. Only a verified file ever gets a backup's name. */
export function backupFolder(files: Files) {
  const dir = `${files.documentsDir}/${FOLDER}`;
  const pathOf = (backup: Backup) =>
    `${files.documentsDir}/${backup.localPath}`;
  const pinPath = (id: string) => `${dir}/${id}${PIN}`;

  return {
    pathOf,

    async newDraft(id: string) {
      await files.makeDir(dir);
      return `${dir}/${id}${DRAFT}`;
    },

    async publish(draft: string, facts: Facts) {
      const backup = listed(fileName(facts), facts);
      await files.move(draft, pathOf(backup));
      return backup;
    },

    /** Removes the drafts that a kill left behind, and lists the backups. */
    async sweep(): Promise<Backup[]> {
      const found = await files.list(dir);
      for (const { name, path } of found) {
        if (name.endsWith(DRAFT)) await files.remove(path);
      }
      const names = new Set(found.map(file => file.name));
      return found
        .flatMap(file => backupIn(file) ?? [])
        .map(backup => ({ ...backup, pinned: names.has(backup.id + PIN) }));
    },

    /** An empty file beside the backup, whose own path must not change. */
    pin: (id: string) => files.writeText(pinPath(id), ''),

    async remove(backup: Backup) {
      await files.remove(pathOf(backup));
      await files.remove(pinPath(backup.id));
    },
  };
}
