import { useTranslation } from 'react-i18next';
import { Badge, Stack } from '../../../components/ui';
import type { Backup } from '../../../repositories/backupCatalog';
import { space } from '../../../theme';

const FLAGS = ['damaged', 'partial', 'withoutNotes'] as const;

const STATE_LOOKS = {
  local: { icon: 'phone-portrait-outline', tone: 'neutral' },
  uploading: { icon: 'cloud-upload-outline', tone: 'info' },
  synced: { icon: 'cloud-done-outline', tone: 'accent' },
  failed: { icon: 'cloud-offline-outline', tone: 'warning' },
} as const;

/** The ways in which a backup is not whole. */
export const flagsOf = (backup: Backup) =>
  FLAGS.filter(flag => backup[flag]).map(
    flag =>
      ({ flag, tone: flag === 'damaged' ? 'danger' : 'warning' }) as const,
  );

interface BackupBadgesProps {
  backup: Backup;
  /** Leaves out "Verified". */
  brief?: boolean;
}

/** Where a backup is stored, and whether it is whole. */
export function BackupBadges({ backup, brief }: BackupBadgesProps) {
  const { t } = useTranslation();
  const { damaged, state } = backup;
  return (
    <Stack row wrap gap={space.xs}>
      {!brief && !damaged && (
        <Badge tone="accent" icon="checkmark" label={t('backups.verified')} />
      )}
      <Badge {...STATE_LOOKS[state]} label={t(`backups.states.${state}`)} />
      {flagsOf(backup).map(({ flag, tone }) => (
        <Badge key={flag} tone={tone} label={t(`backups.flags.${flag}`)} />
      ))}
    </Stack>
  );
}
