import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BookNotice } from '../../../components/BookNotice';
import { Button, EmptyState, Skeleton } from '../../../components/ui';
import { useBook } from '../../../hooks/useCore';
import { useRoutes } from '../../../navigation/routes';
import { space } from '../../../theme';

/** In place of a section's list. Only a finished scan may call it empty. */
export function NothingFound({ isScanning }: { isScanning: boolean }) {
  const { t } = useTranslation();
  const routes = useRoutes();
  const hasFailed = useBook(book => book.status === 'failed');
  if (isScanning) return <Skeleton />;
  return (
    <>
      <BookNotice style={styles.notice} />
      {!hasFailed && (
        <EmptyState icon="checkmark-done" title={t('cleanup.sectionClean')}>
          <Button
            variant="soft"
            label={t('common.done')}
            onPress={() => routes.goBack()}
          />
        </EmptyState>
      )}
    </>
  );
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: space.md } });
