import { z } from 'zod';
import { createStoredRecord, type RecordHost } from './storedRecord';

const settingsSchema = z.object({
  autoSave: z.boolean().default(false),
  language: z.string().default('system'),
  theme: z.enum(['system', 'light', 'dark']).default('system'),
  sortBy: z.enum(['givenName', 'familyName']).default('givenName'),
  lastScanAt: z.iso.datetime().optional(),
  /** Access was granted in the app, and the first backup is yet to be offered. */
  firstBackupDue: z.boolean().default(false),
  systemStarsOffered: z.boolean().default(false),
  /** In a build that cannot read notes, the user allows batches to delete cards. */
  noteLossAccepted: z.boolean().default(false),
});

export type Settings = z.infer<typeof settingsSchema>;

export function createSettingsRepository(host: RecordHost) {
  const record = createStoredRecord<Settings>(host, {
    name: 'settings',
    version: 1,
    schema: settingsSchema,
    empty: settingsSchema.parse({}),
  });
  return {
    ...record,
    change: (changes: Partial<Settings>) =>
      record.update(settings => ({ ...settings, ...changes })),
  };
}
