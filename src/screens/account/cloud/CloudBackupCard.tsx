import { useTranslation } from 'react-i18next';
import type { CloudBackup } from '../../../api/schemas';
import { Badge, panelLook, Row, Stack, Text } from '../../../components/ui';
import { useBackups } from '../../../hooks/useBackups';
import { useFormats } from '../../../hooks/useLocale';
import { GUTTER, makeStyles, space } from '../../../theme';
import { usePlan } from './usePlan';

const FLAGS = ['partial', 'withoutNotes'] as const;

/** What the card and the sheet both say about a cloud backup. */
export function useDescribeCloudBackup() {
  const { t } = useTranslation();
  const format = useFormats();
  const onPhone = useBackups();
  return (backup: CloudBackup) => ({
    title: format.dayAndTime(backup.createdAt),
    contents: t('backups.contents', {
      count: backup.contactCount,
      size: format.size(backup.sizeBytes),
    }),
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
  const styles = useStyles();
  const { active } = usePlan();
  const { title, contents, flags, isHere } = useDescribeCloudBackup()(backup);
  return (
    <Row
      icon={active ? 'cloud-done-outline' : 'lock-closed-outline'}
      tone={active ? 'accent' : 'neutral'}
      title={title}
      subtitle={
        <Stack>
          <Text preset="detail" color="muted">
            {contents}
          </Text>
          <Stack row wrap gap={space.xs}>
            {!active && <Badge tone="warning" label={t('cloud.locked')} />}
            <Badge label={t(`backups.kinds.${backup.kind}`)} />
            {isHere && active && <Badge label={t('cloud.alsoHere')} />}
            {flags.map(flag => (
              <Badge
                key={flag}
                tone="warning"
                label={t(`backups.flags.${flag}`)}
              />
            ))}
          </Stack>
        </Stack>
      }
      style={styles.card}
      onPress={onPress}
    />
  );
}

const useStyles = makeStyles(theme => ({
  card: {
    ...panelLook(theme),
    marginHorizontal: space.md,
    marginBottom: space.sm,
    paddingVertical: GUTTER,
  },
}));
