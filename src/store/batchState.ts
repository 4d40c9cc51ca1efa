import type { RecordHost } from '../repositories/storedRecord';
import type { Services } from '../services/Services';

// UNBUILT
export const createBatchState = (
  _host: RecordHost,
  _services: Services,
) => ({});
