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
import { useCloudBackups } from '../../../hooks/useCloudBackups';
import { useBook } from '../../../hooks/useCore';
import { describeError } from '../../../i18n/translator';
import { useRoutes } from '../../../navigation/routes';
import { GUTTER, space } from '../../../theme';
import { BackUpAndUpload } from './BackUpAndUpload';
import { CloudBackupCard } from './CloudBackupCard';
import { CloudPicture } from './CloudPicture';
import { Hero } from './Hero';
import { usePlan } from './usePlan';

function NoBackups() {
  const { t } = useTranslation();
  const routes = useRoutes();
  const hasContacts = useBook(book => book.contacts.length > 0);
  return (
    <EmptyState
      icon="cloud-outline"
      title={t('cloud.empty')}
      message={t('cloud.emptyHint')}
    >
      {hasContacts && <BackUpAndUpload />}
      <Button
        variant="plain"
        label={t('account.useAnother')}
        onPress={() => routes.navigate('SignIn')}
      />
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
