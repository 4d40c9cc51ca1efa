import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NoResults } from '../../../components/ContactChecklist';
import { List, Screen, SearchField, Stack, Text } from '../../../components/ui';
import { useContactSearch } from '../../../hooks/useContactSearch';
import type { RestoreReview } from '../../../hooks/useRestoreReview';
import { space } from '../../../theme';
import type { Listed, Part } from './parts';
import { PersonDetails } from './PersonDetails';
import { PersonRow } from './PersonRow';
import { TickAll } from './TickAll';

interface PartListProps {
  review: RestoreReview;
  part: Part;
  people: readonly Listed[];
}

/** Everyone behind one of the preview's counts. */
export function PartList({ review, part, people }: PartListProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [opened, setOpened] = useState<Listed>();
  const byCard = useMemo(
    () => new Map(people.map(person => [person.entry.card, person])),
    [people],
  );
  const cards = useMemo(() => [...byCard.keys()], [byCard]);
  const { results, status } = useContactSearch(cards, query);
  const found = useMemo(
    () => results.flatMap(card => byCard.get(card) ?? []),
    [byCard, results],
  );
  return (
    <Screen title={t(`restore.parts.${part}`)}>
      <View style={styles.inset}>
        <SearchField value={query} onChangeText={setQuery} />
      </View>
      {(part === 'missing' || part === 'doubtful') && (
        <Stack row wrap gap={0} style={styles.summary}>
          <Text preset="label" color="muted">
            {t('common.contactCount', { count: people.length })}
          </Text>
          <TickAll people={people} skipping={review.skipping} />
        </Stack>
      )}
      <List
        data={found}
        extraData={review.choices}
        keyExtractor={({ entry }) => String(entry.position)}
        ListHeaderComponent={
          <Text preset="detail" color="muted" style={styles.inset}>
            {t(`restore.hints.${part}`)}
          </Text>
        }
        ListEmptyComponent={status === 'done' ? <NoResults /> : null}
        renderItem={({ item }) => (
          <PersonRow {...{ review, part }} person={item} onOpen={setOpened} />
        )}
      />
      <PersonDetails person={opened} onClose={() => setOpened(undefined)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { justifyContent: 'space-between', paddingStart: space.md },
  inset: { paddingHorizontal: space.md, paddingVertical: 6 },
});
