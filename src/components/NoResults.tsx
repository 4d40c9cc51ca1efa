import { useTranslation } from 'react-i18next';
import { EmptyState } from './ui';

export function NoResults() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      tone="neutral"
      title={t('common.noResults')}
      message={t('common.noResultsHint')}
    />
  );
}
