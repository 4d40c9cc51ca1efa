import { useTranslation } from 'react-i18next';
import {
  IconBadge,
  panelLook,
  Stack,
  Text,
  Touchable,
} from '../../../components/ui';
import { useFormats } from '../../../hooks/useLocale';
import type { Backup } from '../../../repositories/backupCatalog';
import { GUTTER, makeStyles, space } from '../../../theme';
import { UploadProgress } from '../../account/cloud/UploadProgress';
import { BackupBadges } from './BackupBadges';

interface HistoryCardProps {
  backup: Backup;
  onPress(): void;
}

export function HistoryCard({ backup, onPress }: HistoryCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormats();
  const isManual = backup.kind === 'manual';
  return (
    <Touchable onPress={onPress} style={styles.card}>
      <IconBadge
        name={isManual ? 'archive-outline' : 'sync-outline'}
        tone={isManual ? 'accent' : 'neutral'}
      />
      <Stack fill>
        <Stack gap={0}>
          <Stack row wrap gap={0} style={styles.title}>
            <Text preset="item">{t(`backups.kinds.${backup.kind}`)}</Text>
            <Text preset="detail" color="muted">
              {format.time(backup.createdAt)}
            </Text>
          </Stack>
          <Text preset="detail" color="muted">
            {t('backups.contents', {
              count: backup.contactCount,
              size: format.size(backup.sizeBytes),
            })}
          </Text>
        </Stack>
        <BackupBadges backup={backup} />
        <UploadProgress backup={backup} />
      </Stack>
    </Touchable>
  );
}

const useStyles = makeStyles(theme => ({
  card: {
    ...panelLook(theme),
    flexDirection: 'row',
    gap: GUTTER,
    marginHorizontal: space.md,
    marginBottom: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: GUTTER,
  },
  title: { justifyContent: 'space-between', columnGap: space.sm },
}));
