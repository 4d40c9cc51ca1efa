import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Stack, Text } from '../../../components/ui';
import type { Contact } from '../../../domain/contact/types';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { Search } from '../../../hooks/useContactSearch';
import { space } from '../../../theme';
import type { Filtering } from './useFiltering';

interface ResultBarProps {
  search: Search<Contact>;
  filtering: Filtering;
}

/** How many a search or a filter has left. */
export function ResultBar({ search, filtering }: ResultBarProps) {
  const { t } = useTranslation();
  const { passed, isActive } = filtering;
  const isNarrowed = isActive || search.status !== 'idle';
  const count = t('common.contactCount', { count: passed.length });
  useAnnouncement(isNarrowed && count);
  if (!isNarrowed || passed.length === 0) return null;
  return (
    <Stack row wrap gap={0} style={styles.bar}>
      <Text preset="label" color="muted" style={styles.count}>
        {count}
      </Text>
      {isActive && (
        <Button
          compact
          variant="plain"
          label={t('filters.clear')}
          style={styles.action}
          onPress={filtering.clear}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: space.xl, paddingStart: space.md, paddingEnd: space.sm },
  count: { flexGrow: 1 },
  action: { paddingHorizontal: space.sm },
});
