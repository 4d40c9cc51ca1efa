import { memo, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { NoResults } from '../../../components/NoResults';
import {
  Button,
  Deferred,
  EmptyState,
  List,
  Skeleton,
  Text,
} from '../../../components/ui';
import type { Contact } from '../../../domain/contact/types';
import type { Listing } from '../../../domain/listing/sorting';
import type { Search } from '../../../hooks/useContactSearch';
import { useBook } from '../../../hooks/useCore';
import { useListFromTop } from '../../../hooks/useListFromTop';
import { useStarring } from '../../../hooks/useStar';
import { useRoutes } from '../../../navigation/routes';
import { makeStyles, space } from '../../../theme';
import { LetterIndex } from './LetterIndex';
import { ListedContact } from './ListedContact';
import { PulledRow } from './PulledRow';
import type { Filtering } from './useFiltering';
import { useRowJump } from './useRowJump';
import { useRowSwipe } from './useRowSwipe';

/** A contact, or the letter that heads a section. */
type Item = Contact | string;

/** About a screenful needs no index. */
const FEWEST_FOR_INDEX = 10;
// Every keystroke and jump redraws the rows beyond the edge too.
const DRAW_DISTANCE = 128;

function withLetters({ cards, sections }: Listing<Contact>) {
  const parts = sections.flatMap(({ letter, start }, i) => [
    [letter],
    cards.slice(start, sections[i + 1]?.start),
  ]);
  const headers = sections.map((section, i) => ({
    ...section,
    row: section.start + i,
  }));
  return {
    items: ([] as Item[]).concat(...parts),
    headerRows: headers.map(header => header.row),
    stops: headers.filter(header => header.inIndex),
  };
}

const typeOfItem = (item: Item) => typeof item;

function LetterHeading({ letter }: { letter: string }) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <Text role="heading" aria-level={2} preset="label" color="accent">
        {letter}
      </Text>
      <View style={styles.rule} />
    </View>
  );
}

function Total({ count }: { count?: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return count === undefined ? null : (
    <Text preset="detail" color="muted" align="center" style={styles.total}>
      {t('common.contactCount', { count })}
    </Text>
  );
}

function NobodyFits({ onClear }: { onClear(): void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="funnel-outline"
      tone="neutral"
      title={t('filters.nobody')}
      message={t('filters.nobodyHint')}
    >
      <Button variant="soft" label={t('filters.clear')} onPress={onClear} />
    </EmptyState>
  );
}

interface ContactListProps {
  listing: Listing<Contact>;
  search: Search<Contact>;
  filtering: Filtering;
}

/** Everyone under their letters, or what a search or a filter has left. */
export const ContactList = memo(function ContactList({
  listing,
  search,
  filtering,
}: ContactListProps) {
  const styles = useStyles();
  const { passed, filters } = filtering;
  const isReading = useBook(book => book.status === 'loading');
  const list = useListFromTop<Item>(JSON.stringify([search.query, filters]));
  const { jumpTo, settle } = useRowJump(list);
  const lettered = useMemo(() => withLetters(listing), [listing]);
  const isWhole = search.status === 'idle' && !filtering.isActive;
  const hasIndex = isWhole && passed.length >= FEWEST_FOR_INDEX;
  const isGrowing = isReading || search.status === 'indexing';

  const starring = useStarring();
  const { gesture, row, isUnderWay, ...pull } = useRowSwipe(
    list,
    item => typeof item !== 'string' && starring.toggle(item),
  );
  const routes = useRoutes();
  const open = useCallback(
    ({ id }: Contact) => {
      if (!isUnderWay()) routes.navigate('ContactDetail', { contactId: id });
    },
    [isUnderWay, routes],
  );

  const { matchOf } = search;
  const showsBirthday = filters.upcomingBirthday;
  const renderItem = useCallback(
    ({ item }: { item: Item }) =>
      typeof item === 'string' ? (
        <LetterHeading letter={item} />
      ) : (
        <ListedContact
          contact={item}
          match={matchOf(item)}
          showsBirthday={showsBirthday}
          besideIndex={hasIndex}
          starring={starring}
          onOpen={open}
        />
      ),
    [hasIndex, matchOf, open, showsBirthday, starring],
  );

  const total = isWhole ? passed.length : undefined;
  const footer = useMemo(
    () => (isGrowing ? <Skeleton rows={3} /> : <Total count={total} />),
    [isGrowing, total],
  );
  const nobody = filtering.isActive ? (
    <NobodyFits onClear={filtering.clear} />
  ) : (
    <NoResults />
  );

  return (
    <View style={styles.fill}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View testID="swipeable" style={styles.rows}>
          <List<Item>
            ref={list}
            drawDistance={DRAW_DISTANCE}
            onCommitLayoutEffect={isWhole ? settle : undefined}
            data={isWhole ? lettered.items : passed}
            stickyHeaderIndices={isWhole ? lettered.headerRows : undefined}
            showsVerticalScrollIndicator={!hasIndex}
            getItemType={typeOfItem}
            ListEmptyComponent={isGrowing ? null : nobody}
            ListFooterComponent={footer}
            renderItem={renderItem}
          />
          {row && typeof row.item !== 'string' && (
            <PulledRow {...row} {...pull} contact={row.item}>
              {renderItem(row)}
            </PulledRow>
          )}
        </View>
      </GestureDetector>
      {hasIndex && (
        <Deferred>
          <LetterIndex
            stops={lettered.stops}
            onPick={stop => jumpTo(stop.row)}
          />
        </Deferred>
      )}
    </View>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  fill: { flex: 1 },
  rows: { flex: 1, overflow: 'hidden' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
    paddingStart: space.md,
    paddingEnd: space.xl,
    backgroundColor: colors.background,
  },
  rule: { flex: 1, height: 1, backgroundColor: colors.border },
  total: { padding: space.lg },
}));
