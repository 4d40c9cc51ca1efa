import { z } from 'zod';
import { createStoredRecord, type RecordHost } from './storedRecord';

const snapshotSchema = z.object({
  /** The backup that holds the contacts as they were then. */
  backupId: z.string().optional(),
  takenAt: z.iso.datetime().optional(),
  /** A hash of all that is backed up, a space, and a hash of who it is. */
  hashById: z.record(z.string(), z.string()),
});

export type ChangeSnapshot = z.infer<typeof snapshotSchema>;

export const createChangeSnapshot = (host: RecordHost) =>
  createStoredRecord<ChangeSnapshot>(host, {
    name: 'changeSnapshot',
    version: 1,
    schema: snapshotSchema,
    empty: { hashById: {} },
  });
