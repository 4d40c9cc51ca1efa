import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Card } from '../domain/contact/types';
import { useContactSearch, type RowMatch } from '../hooks/useContactSearch';
import { useListFromTop } from '../hooks/useListFromTop';
import { space } from '../theme';
import { NoResults } from './NoResults';
import { List, SearchField } from './ui';

interface SearchablePeopleProps<Item> {
  cards: readonly Item[];
  renderRow(card: Item, match?: RowMatch): ReactElement;
  /** Stays between the field and the rows. */
  renderBar?(found: readonly Item[]): ReactNode;
  /** Scrolls away above the rows. */
  header?: ReactElement;
}

/** A search field over a list of people, best match first. */
export function SearchablePeople<Item extends Card>({
  cards,
  renderRow,
  renderBar,
  header,
}: SearchablePeopleProps<Item>) {
  const [typed, setTyped] = useState('');
  const { query, results, matchOf, status } = useContactSearch(cards, typed);
  const list = useListFromTop<Item>(query);
  return (
    <>
      <View style={styles.search}>
        <SearchField value={typed} onChangeText={setTyped} />
      </View>
      {renderBar?.(results)}
      <List
        ref={list}
        data={results}
        ListHeaderComponent={header}
        ListEmptyComponent={status === 'done' ? <NoResults /> : null}
        renderItem={({ item }) => renderRow(item, matchOf(item))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.md, paddingVertical: space.xs },
});
