import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Card } from '../domain/contact/types';
import type { Selection } from '../hooks/useSelection';
import { space } from '../theme';
import { ContactRow } from './ContactRow';
import { SearchablePeople } from './SearchablePeople';
import { Button, Stack, Text } from './ui';

interface SelectionBarProps {
  found: readonly { id: string }[];
  selection: Selection;
}

function SelectionBar({ found, selection }: SelectionBarProps) {
  const { t } = useTranslation();
  const allTicked =
    found.length > 0 && found.every(({ id }) => selection.keys.has(id));
  return (
    <Stack row wrap gap={0} style={styles.bar}>
      <Text aria-live="polite" preset="label" color="muted">
        {t('common.selectedCount', { count: selection.keys.size })}
      </Text>
      <Button
        compact
        variant="plain"
        disabled={found.length === 0}
        label={t(allTicked ? 'common.selectNone' : 'common.selectAll')}
        onPress={() =>
          selection.setMany(
            found.map(({ id }) => id),
            !allTicked,
          )
        }
      />
    </Stack>
  );
}

interface ContactChecklistProps<Item> {
  cards: readonly Item[];
  selection: Selection;
  /** In place of the usual second line of a row. */
  subtitleOf?(card: Item): ReactNode;
  /** Scrolls away above the rows. */
  header?: ReactElement;
}

/** People to search and tick. "Select all" takes those that the search shows. */
export function ContactChecklist<Item extends Card & { id: string }>({
  selection,
  subtitleOf,
  ...people
}: ContactChecklistProps<Item>) {
  return (
    <SearchablePeople
      {...people}
      renderBar={found => <SelectionBar found={found} selection={selection} />}
      renderRow={(card, match) => (
        <ContactRow
          card={card}
          match={match}
          subtitle={subtitleOf?.(card)}
          checked={selection.keys.has(card.id)}
          onPress={() => selection.toggle(card.id)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'space-between', paddingStart: space.md },
});
