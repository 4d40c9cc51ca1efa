import type { BackupPart } from '../../../hooks/useBackupContents';
import { BackupScreen } from './BackupScreen';
import { BackupsScreen } from './BackupsScreen';

declare module '../../../navigation/routes' {
  interface Routes {
    Backups: undefined;
    Backup: { id: string; part?: BackupPart };
  }
}

export const backupScreens = { Backups: BackupsScreen, Backup: BackupScreen };
