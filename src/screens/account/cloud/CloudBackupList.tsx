import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CloudBackup } from '../../../api/schemas';
import {
  Button,
  EmptyState,
  List,
  Notice,
  Skeleton,
} from '../../../components/ui';
import { useCloudBackups, useUpload } from '../../../hooks/useCloudBackups';
import { useBook, useCore } from '../../../hooks/useCore';
import { useAttempt } from '../../../hooks/useFeedback';
import { describeError } from '../../../i18n/translator';
import { useRoutes } from '../../../navigation/routes';
import { GUTTER, space } from '../../../theme';
import { backUpNow } from '../../../usecases/backups/backUpNow';
import { CloudBackupCard } from './CloudBackupCard';
import { CloudPicture } from './CloudPicture';
import { Hero } from './Hero';
import { usePlan } from './usePlan';

function NoBackups() {
  const { t } = useTranslation();
  const core = useCore();
  const attempt = useAttempt();
  const upload = useUpload();
  const hasContacts = useBook(book => book.contacts.length > 0);
  const first = useMutation({
    mutationFn: () => backUpNow(core).then(backup => backup && upload(backup)),
  });
  return (
    <EmptyState
      icon="cloud-outline"
      title={t('cloud.empty')}
      message={t('cloud.emptyHint')}
    >
      {hasContacts && (
        <Button
          icon="cloud-upload-outline"
          label={t('cloud.backUpAndUpload')}
          busy={first.isPending}
          onPress={() => attempt(first.mutateAsync)}
        />
      )}
    </EmptyState>
  );
}

function Header() {
  const { t } = useTranslation();
  const routes = useRoutes();
  if (usePlan().active) {
    return (
      <View style={styles.hero}>
        <Hero
          picture={<CloudPicture />}
          title={t('cloud.ready')}
          message={t('cloud.readyHint')}
        />
      </View>
    );
  }
  return (
    <View style={styles.notice}>
      <Notice
        tone="warning"
        icon="lock-closed"
        title={t('cloud.lockedTitle')}
        message={t('cloud.lockedHint')}
        actions={[
          {
            label: t('cloud.seePlan'),
            onPress: () => routes.navigate('Paywall'),
          },
        ]}
      />
    </View>
  );
}

interface CloudBackupListProps {
  uid: string;
  onChoose(backup: CloudBackup): void;
}

export function CloudBackupList({ uid, onChoose }: CloudBackupListProps) {
  const { t } = useTranslation();
  const {
    data,
    error,
    hasNextPage,
    isFetchNextPageError,
    fetchNextPage,
    refetch,
  } = useCloudBackups(uid);
  const retry = {
    label: t('common.retry'),
    onPress: () => (isFetchNextPageError ? fetchNextPage() : refetch()),
  };

  if (error && !data?.length) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title={t('cloud.failed')}
        message={describeError(t, error)}
      >
        <Button {...retry} />
      </EmptyState>
    );
  }
  if (!data) return <Skeleton rows={4} />;
  if (data.length === 0) return <NoBackups />;
  return (
    <>
      {error && (
        <View style={styles.notice}>
          <Notice
            tone="danger"
            message={describeError(t, error)}
            actions={[retry]}
          />
        </View>
      )}
      <List
        data={data}
        keyExtractor={backup => backup.id}
        ListHeaderComponent={Header}
        ListFooterComponent={hasNextPage ? <Skeleton rows={1} /> : null}
        onEndReached={() => hasNextPage && fetchNextPage()}
        renderItem={({ item }) => (
          <CloudBackupCard backup={item} onPress={() => onChoose(item)} />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  hero: { paddingHorizontal: space.md, paddingBottom: space.lg },
  notice: { paddingHorizontal: space.md, paddingBottom: GUTTER },
});
