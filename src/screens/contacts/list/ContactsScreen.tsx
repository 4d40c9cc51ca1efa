import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BookNotice } from '../../../components/BookNotice';
import {
  Button,
  EmptyState,
  IconButton,
  Screen,
  SearchField,
  Skeleton,
} from '../../../components/ui';
import type { Contact } from '../../../domain/contact/types';
import type { Listing } from '../../../domain/listing/sorting';
import { useContactSearch } from '../../../hooks/useContactSearch';
import { useBook } from '../../../hooks/useCore';
import { useImportFile } from '../../../hooks/useImportFile';
import { useContactListing } from '../../../hooks/useSortedContacts';
import { useRoutes } from '../../../navigation/routes';
import { space } from '../../../theme';
import { ContactList } from './ContactList';
import { FilterChips } from './FilterChips';
import { ResultBar } from './ResultBar';
import { useFiltering } from './useFiltering';

function Directory({ listing }: { listing: Listing<Contact> }) {
  const [query, setQuery] = useState('');
  const search = useContactSearch(listing.cards, query);
  const filtering = useFiltering(search.results);
  return (
    <>
      <View style={styles.inset}>
        <SearchField value={query} onChangeText={setQuery} />
      </View>
      <FilterChips filtering={filtering} />
      <ResultBar search={search} filtering={filtering} />
      <ContactList listing={listing} search={search} filtering={filtering} />
    </>
  );
}

function NoContacts({ onAdd }: { onAdd(): void }) {
  const { t } = useTranslation();
  const importFile = useImportFile('import');
  return (
    <EmptyState
      icon="people-outline"
      title={t('contacts.empty')}
      message={t('contacts.emptyHint')}
    >
      <Button icon="add" label={t('contacts.add')} onPress={onAdd} />
      <Button
        variant="plain"
        label={t('tools.import')}
        onPress={() => importFile()}
      />
    </EmptyState>
  );
}

export function ContactsScreen() {
  const { t } = useTranslation();
  const routes = useRoutes();
  const status = useBook(book => book.status);
  const listing = useContactListing();
  const add = () => routes.navigate('ContactEdit');
  return (
    <Screen
      title={t('tabs.Contacts')}
      actions={
        <IconButton
          icon="add"
          variant="soft"
          label={t('contacts.add')}
          onPress={add}
        />
      }
    >
      <BookNotice style={[styles.inset, styles.notice]} />
      {listing?.cards.length ? (
        <Directory listing={listing} />
      ) : !listing || status === 'loading' ? (
        <Skeleton rows={10} />
      ) : (
        status === 'ready' && <NoContacts onAdd={add} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: space.md },
  notice: { paddingBottom: space.sm },
});
