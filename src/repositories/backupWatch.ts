import { z } from 'zod';
import { createStoredRecord, type RecordHost } from './storedRecord';

/** People are named by the snapshot's hash of who they are. */
const people = z.array(z.string());

const watchSchema = z.object({
  /** When Save every change last found everything saved, or saved it. */
  checkedAt: z.iso.datetime().optional(),
  /** Gone since the snapshot, with the user's knowledge. */
  expected: people,
  /** Vanished and still missing, with the last backup that had them. Newest first. */
  losses: z.array(z.object({ backupId: z.string(), people })),
});

export const createBackupWatch = (host: RecordHost) =>
  createStoredRecord<z.infer<typeof watchSchema>>(host, {
    name: 'backupWatch',
    version: 1,
    schema: watchSchema,
    empty: { expected: [], losses: [] },
  });
