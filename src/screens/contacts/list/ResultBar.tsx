import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GroupNameDialog } from '../../../components/GroupNameDialog';
import { Button, Stack, Text, type ButtonProps } from '../../../components/ui';
import type { Contact } from '../../../domain/contact/types';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { Search } from '../../../hooks/useContactSearch';
import { useBook, useCore } from '../../../hooks/useCore';
import { useRoutes } from '../../../navigation/routes';
import { space } from '../../../theme';
import { createGroup } from '../../../usecases/groups/editGroups';
import type { Filtering } from './useFiltering';

interface ResultBarProps {
  search: Search<Contact>;
  filtering: Filtering;
}

const Action = (props: ButtonProps) => (
  <Button compact variant="plain" style={styles.action} {...props} />
);

function SaveAsGroup({
  search,
  filtering: { filters, passed },
}: ResultBarProps) {
  const { t } = useTranslation();
  const core = useCore();
  const routes = useRoutes();
  const isReading = useBook(book => book.status === 'loading');
  const [naming, setNaming] = useState(false);

  async function save(name: string) {
    const group = await createGroup(core, name, passed);
    routes.navigate('GroupDetail', { groupId: group.id });
  }

  return (
    <>
      <Action
        label={t('contacts.saveAsGroup')}
        // Until then the group would miss people.
        disabled={isReading || search.status === 'indexing'}
        onPress={() => setNaming(true)}
      />
      <GroupNameDialog
        visible={naming}
        suggestion={filters.company ?? filters.jobTitle}
        onClose={() => setNaming(false)}
        onSubmit={save}
      />
    </>
  );
}

/** How many a search or a filter has left, and what to do with them. */
export function ResultBar({ search, filtering }: ResultBarProps) {
  const { t } = useTranslation();
  const { passed, isActive } = filtering;
  const isNarrowed = isActive || search.status !== 'idle';
  const count =
    isNarrowed && t('common.contactCount', { count: passed.length });
  useAnnouncement(search.status !== 'indexing' && count);
  if (!isNarrowed || passed.length === 0) return null;
  return (
    <Stack row wrap gap={0} style={styles.bar}>
      <Text preset="label" color="muted" style={[styles.action, styles.count]}>
        {count}
      </Text>
      {isActive && (
        <>
          <Action label={t('filters.clear')} onPress={filtering.clear} />
          <SaveAsGroup search={search} filtering={filtering} />
        </>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'flex-end', paddingHorizontal: space.sm },
  count: { flexGrow: 1, paddingVertical: space.xs },
  action: { paddingHorizontal: space.sm },
});
