import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import {
  Button,
  EmptyState,
  List,
  Screen,
  Skeleton,
} from '../../../components/ui';
import { useCore } from '../../../hooks/useCore';
import { describeError } from '../../../i18n/translator';
import { space } from '../../../theme';
import { listBatches } from '../../../usecases/batches/journals';
import { ChangeCard } from './ChangeCard';

function Changes() {
  const { t } = useTranslation();
  const core = useCore();
  const recent = useStore(core.batches.recent);
  const { error, refetch } = useQuery({
    queryKey: ['batches'],
    queryFn: () => listBatches(core),
    retry: false,
    gcTime: 0,
  });
  const changes = recent?.filter(batch => batch.names.length > 0);

  if (error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('recentChanges.failed')}
        message={describeError(t, error)}
      >
        <Button label={t('common.retry')} onPress={() => refetch()} />
      </EmptyState>
    );
  }
  if (!changes) return <Skeleton rows={4} />;
  return changes.length === 0 ? (
    <EmptyState
      icon="time-outline"
      title={t('recentChanges.empty')}
      message={t('recentChanges.emptyHint')}
    />
  ) : (
    <List
      data={changes}
      keyExtractor={batch => batch.id}
      contentContainerStyle={styles.list}
      renderItem={({ item }) => <ChangeCard batch={item} />}
    />
  );
}

export function RecentChangesScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('tools.recentChanges')}>
      <Changes />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.md, paddingVertical: space.xs },
});
