import type { Backup } from '../../../repositories/backupCatalog';

// UNBUILT
/** Sits inside a backup's card, which is one button. */
export const UploadProgress = (_props: { backup: Backup }) => null;
