import type { RestoreSource } from '../../../usecases/restore/openRestoreFile';
import { RestoreScreen } from './RestoreScreen';

declare module '../../../navigation/routes' {
  interface Routes {
    /** A file in the cache folder is removed when the screen closes. */
    Restore: RestoreSource;
  }
}

export const restoreScreens = { Restore: RestoreScreen };
