import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { AvatarStack } from '../../../components/AvatarStack';
import { BookNotice } from '../../../components/BookNotice';
import {
  EmptyState,
  IconButton,
  List,
  Row,
  RowGroup,
  Screen,
  Skeleton,
  Text,
} from '../../../components/ui';
import type { Contact } from '../../../domain/contact/types';
import { peopleOf, type Decision } from '../../../domain/matching/decisions';
import { useBook, useCore } from '../../../hooks/useCore';
import { useAttempt, useToast } from '../../../hooks/useFeedback';
import { useFormats } from '../../../hooks/useLocale';
import { GUTTER, space } from '../../../theme';
import {
  addDecision,
  forgetDecision,
  readDecisions,
} from '../../../usecases/cleanup/differentPeople';
import { listNames } from './wording';

interface Entry {
  decision: Decision;
  /** A card for each person. */
  people: Contact[];
}

/** The decisions that still keep two contacts apart. Undefined while they load. */
function useEntries() {
  const core = useCore();
  const attempt = useAttempt();
  const book = useBook(state => state);
  const stored = useStore(core.cleanup.differentPeople);
  const [entries, setEntries] = useState<Entry[]>();
  useEffect(() => {
    if (book.status === 'loading') return;
    attempt(async () => {
      const { decisions, whereabouts } = await readDecisions(core);
      const all = decisions.map(decision => ({
        decision,
        people: peopleOf(decision, whereabouts).map(([first]) => first),
      }));
      setEntries(all.filter(({ people }) => people.length > 1));
    });
  }, [attempt, book, core, stored]);
  return entries;
}

function DecisionRow({ decision, people }: Entry) {
  const { t } = useTranslation();
  const core = useCore();
  const format = useFormats();
  const attempt = useAttempt();
  const toast = useToast();
  const names = listNames(people, format);

  async function forget() {
    await forgetDecision(core, decision.id);
    toast({
      message: t('differentPeople.forgotten'),
      action: {
        label: t('common.undo'),
        onPress: () => attempt(() => addDecision(core, decision)),
      },
    });
  }

  return (
    <RowGroup style={styles.entry}>
      <Row
        leading={<AvatarStack cards={people} size={32} most={2} />}
        title={names}
        subtitle={format.dayAndTime(decision.decidedAt)}
        beside={
          <IconButton
            icon="close-circle-outline"
            color="secondary"
            label={t('differentPeople.forget', { names })}
            onPress={() => attempt(forget)}
          />
        }
      />
    </RowGroup>
  );
}

export function DifferentPeopleScreen() {
  const { t } = useTranslation();
  const entries = useEntries();
  return (
    <Screen title={t('settings.differentPeople')}>
      <BookNotice style={styles.list} />
      {!entries && <Skeleton rows={3} />}
      {entries?.length === 0 && (
        <EmptyState
          icon="people-outline"
          title={t('differentPeople.none')}
          message={t('differentPeople.noneHint')}
        />
      )}
      {entries && entries.length > 0 && (
        <List
          data={entries}
          keyExtractor={({ decision }) => decision.id}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            <Text preset="detail" color="muted" style={styles.entry}>
              {t('differentPeople.intro')}
            </Text>
          }
          renderItem={({ item }) => <DecisionRow {...item} />}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.md, paddingBottom: GUTTER },
  entry: { marginBottom: GUTTER },
});
