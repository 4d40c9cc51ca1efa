import type { RecordHost } from '../repositories/storedRecord';

// UNBUILT
export const createCleanupState = (_host: RecordHost) => ({});
