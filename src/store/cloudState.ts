import { QueryClient } from '@tanstack/react-query';
import type { RecordHost } from '../repositories/storedRecord';
import type { Services } from '../services/Services';

// UNBUILT
export const createCloudState = (_host: RecordHost, _services: Services) => ({
  queryClient: new QueryClient(),
});
