import { isSameDay } from 'date-fns';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OfflineBanner } from '../../../components/OfflineBanner';
import {
  EmptyState,
  List,
  Screen,
  Skeleton,
  Stack,
  Text,
} from '../../../components/ui';
import { useBackups, useBackupStatus } from '../../../hooks/useBackups';
import { useFormats } from '../../../hooks/useLocale';
import { space } from '../../../theme';
import { EmptyCloudNotice } from '../../account/cloud/EmptyCloudNotice';
import { BackupOptions } from './BackupOptions';
import { BackupSheet } from './BackupSheet';
import { BackupStatusCard } from './BackupStatusCard';
import { HistoryCard } from './HistoryCard';

function HistoryHeading() {
  const { t } = useTranslation();
  const format = useFormats();
  const backups = useBackups();
  if (backups.length === 0) return null;
  const bytes = backups.reduce((sum, backup) => sum + backup.sizeBytes, 0);
  return (
    <Stack row wrap style={styles.history}>
      <Text role="heading" preset="heading">
        {t('backups.history')}
      </Text>
      <Text preset="detail" color="muted">
        {t('backups.spaceUsed', {
          count: backups.length,
          size: format.size(bytes),
        })}
      </Text>
    </Stack>
  );
}

const Header = () => (
  <Stack gap={space.md} style={styles.header}>
    <BackupStatusCard />
    <OfflineBanner />
    <EmptyCloudNotice />
    <BackupOptions />
    <HistoryHeading />
  </Stack>
);

function Footer() {
  const { t } = useTranslation();
  const hasBackups = useBackups().length > 0;
  const isListed = useBackupStatus(status => status.listed);
  if (hasBackups) {
    return (
      <Text preset="detail" color="muted" align="center" style={styles.note}>
        {t('backups.thinning')}
      </Text>
    );
  }
  return isListed ? (
    <EmptyState
      icon="archive-outline"
      title={t('backups.empty')}
      message={t('backups.emptyHint')}
    />
  ) : (
    <Skeleton rows={3} />
  );
}

const History = memo(function History({
  onChoose,
}: {
  onChoose(id: string): void;
}) {
  const format = useFormats();
  const backups = useBackups();
  const startsDay = (index: number) =>
    index === 0 ||
    !isSameDay(backups[index - 1].createdAt, backups[index].createdAt);
  return (
    <List
      data={backups}
      keyExtractor={backup => backup.id}
      ListHeaderComponent={Header}
      ListFooterComponent={Footer}
      renderItem={({ item, index }) => (
        <>
          {startsDay(index) && (
            <Text
              role="heading"
              preset="label"
              color="muted"
              style={styles.day}
            >
              {format.day(item.createdAt)}
            </Text>
          )}
          <HistoryCard backup={item} onPress={() => onChoose(item.id)} />
        </>
      )}
    />
  );
});

export function BackupsScreen() {
  const { t } = useTranslation();
  const backups = useBackups();
  const [chosenId, setChosenId] = useState<string>();
  return (
    <Screen title={t('tools.backups')}>
      <History onChoose={setChosenId} />
      <BackupSheet
        backup={backups.find(backup => backup.id === chosenId)}
        onClose={() => setChosenId(undefined)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.md, paddingTop: space.xs },
  history: {
    justifyContent: 'space-between',
    paddingHorizontal: space.xs,
    paddingTop: space.xs,
  },
  day: { paddingHorizontal: space.md + space.xs, paddingVertical: space.sm },
  note: { padding: space.lg, paddingTop: space.sm },
});
