import { useTranslation } from 'react-i18next';
import type { CloudBackup } from '../../../api/schemas';
import { BackupCard } from '../../../components/BackupCard';
import { Badge, Stack } from '../../../components/ui';
import { useBackups } from '../../../hooks/useBackups';
import { useFormats } from '../../../hooks/useLocale';
import { space } from '../../../theme';
import { usePlan } from './usePlan';

const FLAGS = ['partial', 'withoutNotes'] as const;

/** What the card and the sheet both say about a cloud backup. */
export function useDescribeCloudBackup() {
  const format = useFormats();
  const onPhone = useBackups();
  return (backup: CloudBackup) => ({
    title: format.dayAndTime(backup.createdAt),
    contents: format.backupContents(backup),
    flags: FLAGS.filter(flag => backup[flag]),
    isHere: onPhone.some(({ id, damaged }) => id === backup.id && !damaged),
  });
}

interface CloudBackupCardProps {
  backup: CloudBackup;
  onPress(): void;
}

export function CloudBackupCard({ backup, onPress }: CloudBackupCardProps) {
  const { t } = useTranslation();
  const { active } = usePlan();
  const { title, contents, flags, isHere } = useDescribeCloudBackup()(backup);
  return (
    <BackupCard
      icon={active ? 'cloud-done-outline' : 'lock-closed-outline'}
      tone={active ? 'accent' : 'neutral'}
      title={title}
      contents={contents}
      onPress={onPress}
    >
      <Stack row wrap gap={space.xs}>
        {!active && <Badge tone="warning" label={t('cloud.locked')} />}
        <Badge label={t(`backups.kinds.${backup.kind}`)} />
        {isHere && active && <Badge label={t('cloud.alsoHere')} />}
        {flags.map(flag => (
          <Badge key={flag} tone="warning" label={t(`backups.flags.${flag}`)} />
        ))}
      </Stack>
    </BackupCard>
  );
}
