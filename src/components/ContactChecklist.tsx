import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Card } from '../domain/contact/types';
import { useContactSearch } from '../hooks/useContactSearch';
import { useListFromTop } from '../hooks/useListFromTop';
import type { Selection } from '../hooks/useSelection';
import { space } from '../theme';
import { ContactRow } from './ContactRow';
import { Button, EmptyState, List, SearchField, Stack, Text } from './ui';

interface ContactChecklistProps<Item> {
  cards: readonly Item[];
  selection: Selection;
  /** In place of the usual second line of a row. */
  subtitleOf?(card: Item): ReactNode;
  /** Scrolls away above the rows. */
  header?: ReactElement;
}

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

/** People to search and tick. "Select all" takes those that the search shows. */
export function ContactChecklist<Item extends Card & { id: string }>({
  cards,
  selection,
  subtitleOf,
  header,
}: ContactChecklistProps<Item>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const { results, matchOf, status } = useContactSearch(cards, query);
  const list = useListFromTop<Item>(query);
  const allTicked =
    results.length > 0 && results.every(card => selection.keys.has(card.id));
  return (
    <>
      <View style={styles.search}>
        <SearchField value={query} onChangeText={setQuery} />
      </View>
      <Stack row wrap gap={0} style={styles.summary}>
        <Text aria-live="polite" preset="label" color="muted">
          {t('common.selectedCount', { count: selection.keys.size })}
        </Text>
        <Button
          compact
          variant="plain"
          disabled={results.length === 0}
          label={t(allTicked ? 'common.selectNone' : 'common.selectAll')}
          onPress={() =>
            selection.setMany(
              results.map(card => card.id),
              !allTicked,
            )
          }
        />
      </Stack>
      <List
        ref={list}
        data={results}
        extraData={selection.keys}
        keyExtractor={card => card.id}
        ListHeaderComponent={header}
        ListEmptyComponent={status === 'done' ? <NoResults /> : null}
        renderItem={({ item }) => (
          <ContactRow
            card={item}
            match={matchOf(item)}
            subtitle={subtitleOf?.(item)}
            checked={selection.keys.has(item.id)}
            onPress={() => selection.toggle(item.id)}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.md, paddingTop: space.xs },
  summary: { justifyContent: 'space-between', paddingStart: space.md },
});
