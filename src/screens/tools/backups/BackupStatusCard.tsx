import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  IconBadge,
  IconButton,
  Panel,
  ProgressBar,
  Stack,
  Text,
} from '../../../components/ui';
import {
  useAgo,
  useBackUpNow,
  useBackups,
  useBackupStatus,
} from '../../../hooks/useBackups';
import { useBook } from '../../../hooks/useCore';
import { GUTTER, space } from '../../../theme';
import { BackupBadges } from './BackupBadges';
import { BackupWarnings } from './BackupWarnings';

const useIsBookEmpty = () =>
  useBook(book => book.status === 'ready' && book.contacts.length === 0);

function Summary() {
  const { t } = useTranslation();
  const last = useBackups().find(backup => !backup.damaged);
  const when = useAgo(last?.createdAt);
  const count = useBackupStatus(status => status.changedCount);
  const isEmpty = useIsBookEmpty();

  function detail() {
    if (!last)
      return t(
        isEmpty ? 'backupStatus.nothingToSave' : 'backupStatus.noneHint',
      );
    if (count === undefined)
      return t('common.contactCount', { count: last.contactCount });
    return count === 0
      ? t('backupStatus.unchanged')
      : t('backupStatus.changed', { count });
  }

  const shield = count ? 'shield-half' : 'shield-checkmark';
  return (
    <Stack row gap={GUTTER}>
      <IconBadge
        size={space.xxl}
        name={last ? shield : 'shield-outline'}
        tone={last && !count ? 'accent' : 'warning'}
      />
      <Stack fill gap={space.xs}>
        <Text role="heading" preset="strong">
          {last ? t('backupStatus.last', { when }) : t('backupStatus.none')}
        </Text>
        <Text preset="detail" color="muted">
          {detail()}
        </Text>
        {last && <BackupBadges brief backup={last} />}
      </Stack>
    </Stack>
  );
}

function Action() {
  const { t } = useTranslation();
  const run = useBackupStatus(status => status.run);
  const isEmpty = useIsBookEmpty();
  const backUpNow = useBackUpNow();
  if (!run) {
    return (
      <Button
        label={t('backupStatus.backUpNow')}
        disabled={isEmpty}
        onPress={() => backUpNow()}
      />
    );
  }
  const { progress, cancel } = run;
  return (
    <Stack row gap={GUTTER} style={styles.run}>
      <Stack fill>
        <ProgressBar
          label={t(`backupStatus.stages.${progress.stage}`)}
          progress={progress}
          hideCount={progress.stage === 'verifying'}
        />
      </Stack>
      <IconButton
        icon="close"
        variant="secondary"
        label={t('common.cancel')}
        onPress={cancel}
      />
    </Stack>
  );
}

/** When the last backup was, what has changed since, and "Back up now". */
export function BackupStatusCard() {
  return (
    <Panel>
      <Summary />
      <BackupWarnings />
      <Action />
    </Panel>
  );
}

const styles = StyleSheet.create({
  // As tall as the button, so that the card does not jump.
  run: { minHeight: space.xxl },
});
