import { z } from 'zod';
import { createStoredRecord, type RecordHost } from './storedRecord';

const backupSchema = z.object({
  id: z.string(),
  createdAt: z.iso.datetime(),
  contactCount: z.number().int(),
  kind: z.enum(['manual', 'auto']),
  /** Relative to the documents folder. */
  localPath: z.string(),
  cloudPath: z.string().optional(),
  state: z.enum(['local', 'uploading', 'synced', 'failed']),
  sizeBytes: z.number().int(),
  /** Made under limited access, so it holds only the contacts that the app saw. */
  partial: z.boolean(),
  withoutNotes: z.boolean(),
  /** The last one to hold contacts that then vanished. */
  pinned: z.boolean(),
  /** The file no longer has the size that was verified. */
  damaged: z.boolean(),
});

export type Backup = z.infer<typeof backupSchema>;

/** The backups on this phone, newest first. */
export function createBackupCatalog(host: RecordHost) {
  const record = createStoredRecord<Backup[]>(host, {
    name: 'backups',
    version: 1,
    schema: z.array(backupSchema),
    empty: [],
  });
  return {
    ...record,
    /** Does nothing for a backup that has been deleted. */
    change: (
      id: string,
      changes: Partial<Pick<Backup, 'state' | 'cloudPath' | 'pinned'>>,
    ) =>
      record.update(backups =>
        backups.map(each => (each.id === id ? { ...each, ...changes } : each)),
      ),
  };
}
