import type { RecordHost } from '../repositories/storedRecord';

// UNBUILT
export const createBackupState = (_host: RecordHost) => ({});
