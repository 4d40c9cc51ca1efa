import type { Backup } from '../../../repositories/backupCatalog';

// UNBUILT
/** A row of a backup's sheet. `onDone` closes the sheet. */
export const UploadRow = (_props: { backup: Backup; onDone(): void }) => null;
