import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SearchablePeople } from '../../../components/SearchablePeople';
import { Screen, Stack, Text } from '../../../components/ui';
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
  const [opened, setOpened] = useState<Listed>();
  const byCard = useMemo(
    () => new Map(people.map(person => [person.entry.card, person])),
    [people],
  );
  const cards = useMemo(() => [...byCard.keys()], [byCard]);
  return (
    <Screen title={t(`restore.parts.${part}`)}>
      <SearchablePeople
        cards={cards}
        renderBar={() =>
          (part === 'missing' || part === 'doubtful') && (
            <Stack row wrap gap={0} style={styles.summary}>
              <Text preset="label" color="muted">
                {t('common.contactCount', { count: people.length })}
              </Text>
              <TickAll people={people} skipping={review.skipping} />
            </Stack>
          )
        }
        header={
          <Text preset="detail" color="muted" style={styles.inset}>
            {t(`restore.hints.${part}`)}
          </Text>
        }
        renderRow={card => (
          <PersonRow
            {...{ review, part }}
            person={byCard.get(card)!}
            onOpen={setOpened}
          />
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
