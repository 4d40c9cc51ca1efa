import { useTranslation } from 'react-i18next';
import { BackupCard } from '../../../components/BackupCard';
import { useFormats } from '../../../hooks/useLocale';
import type { Backup } from '../../../repositories/backupCatalog';
import { UploadProgress } from '../../account/cloud/UploadProgress';
import { BackupBadges } from './BackupBadges';

interface HistoryCardProps {
  backup: Backup;
  onPress(): void;
}

export function HistoryCard({ backup, onPress }: HistoryCardProps) {
  const { t } = useTranslation();
  const format = useFormats();
  const isManual = backup.kind === 'manual';
  return (
    <BackupCard
      icon={isManual ? 'archive-outline' : 'sync-outline'}
      tone={isManual ? 'accent' : 'neutral'}
      title={t(`backups.kinds.${backup.kind}`)}
      aside={format.time(backup.createdAt)}
      contents={format.backupContents(backup)}
      onPress={onPress}
    >
      <BackupBadges backup={backup} />
      <UploadProgress backup={backup} />
    </BackupCard>
  );
}
