import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NoResults } from '../../../components/ContactChecklist';
import { ContactRow } from '../../../components/ContactRow';
import { Badge, List, SearchField } from '../../../components/ui';
import type {
  BackupPart,
  BackupPerson,
  Fate,
} from '../../../hooks/useBackupContents';
import { useContactSearch } from '../../../hooks/useContactSearch';
import { useFormats } from '../../../hooks/useLocale';
import { space } from '../../../theme';
import { describeChanges } from './describeChanges';

const TONES = { deleted: 'danger', changed: 'info', added: 'accent' } as const;

interface PeopleListProps {
  shown: BackupPart;
  people: readonly BackupPerson[];
  fateOf(person: BackupPerson): Fate;
  onOpen(person: BackupPerson): void;
}

/** People of a backup to search, each with what has become of them. */
export function PeopleList({ shown, people, fateOf, onOpen }: PeopleListProps) {
  const { t } = useTranslation();
  const format = useFormats();
  const [query, setQuery] = useState('');
  const { results, matchOf, status } = useContactSearch(people, query);

  function renderItem({ item }: { item: BackupPerson }) {
    const { part, was, now } = fateOf(item);
    const changes = was && now && describeChanges(was, now, t, format);
    return (
      <ContactRow
        card={item}
        match={matchOf(item)}
        subtitle={changes?.map(change => change.title).join(' · ')}
        trailing={
          part && part !== shown ? (
            <View>
              <Badge tone={TONES[part]} label={t(`backup.parts.${part}`)} />
            </View>
          ) : undefined
        }
        onPress={() => onOpen(item)}
      />
    );
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField value={query} onChangeText={setQuery} />
      </View>
      <List
        data={results}
        keyExtractor={person => person.id}
        ListEmptyComponent={status === 'done' ? <NoResults /> : null}
        renderItem={renderItem}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.md, paddingVertical: space.xs },
});
