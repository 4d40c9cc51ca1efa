import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  List,
  Notice,
  Screen,
  Section,
  Skeleton,
  Stack,
  Text,
} from '../../../components/ui';
import type { OpenItem } from '../../../domain/matching/openItem';
import {
  planMerge,
  possiblePrimaries,
  removesACard,
} from '../../../domain/merging/planMerge';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useBook, useCore } from '../../../hooks/useCore';
import { useFormats } from '../../../hooks/useLocale';
import { useReview } from '../../../hooks/useReview';
import { useSelection } from '../../../hooks/useSelection';
import type { ScreenProps } from '../../../navigation/routes';
import { GUTTER, space, TOUCH } from '../../../theme';
import { MergeCautions } from './MergeCautions';
import { MergedCard } from './MergedCard';
import { Reasons } from './Reasons';
import { SourceCard } from './SourceCard';

interface SetPreviewProps {
  item: OpenItem;
  /** Such as "Set 2 of 14". */
  place: string;
  review: ReturnType<typeof useReview>;
}

function SetPreview({ item, place, review }: SetPreviewProps) {
  const { t } = useTranslation();
  const { caption } = useFormats();
  const book = useBook(state => state);
  const leftOut = useSelection();
  const [chosenId, setChosenId] = useState<string>();
  useAnnouncement(place);

  const { isTooFew, primaries, plan } = useMemo(() => {
    const included = item.contacts.filter(({ id }) => !leftOut.keys.has(id));
    if (included.length < 2) return { isTooFew: true };
    const possible = possiblePrimaries(included, book.containers);
    const chosen = possible.find(({ id }) => id === chosenId);
    return {
      primaries: possible,
      plan: planMerge(included, book, chosen, caption),
    };
  }, [book, caption, chosenId, item, leftOut.keys]);

  return (
    <Screen
      title={t('mergePreview.title')}
      actions={
        <Button
          compact
          variant="plain"
          label={t('mergePreview.skip')}
          onPress={review.skip}
          style={styles.skip}
        />
      }
      footer={
        <Stack row wrap>
          <Button
            variant="secondary"
            label={t('mergePreview.different')}
            onPress={review.markDifferent}
            style={styles.answer}
          />
          <Button
            icon="git-merge-outline"
            label={t('mergePreview.merge')}
            disabled={!removesACard(plan)}
            busy={review.isBusy}
            onPress={() => plan && review.merge(plan)}
            style={styles.answer}
          />
        </Stack>
      }
    >
      <List
        data={item.contacts}
        extraData={plan ?? leftOut.keys}
        keyExtractor={contact => contact.id}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Stack gap={GUTTER} style={styles.header}>
            <Stack style={styles.inset}>
              <Text role="heading" preset="strong">
                {place}
              </Text>
              <Reasons evidence={item.evidence} doubts={item.doubts} />
            </Stack>
            {plan && <MergeCautions merges={[plan]} />}
            <Section title={t('mergePreview.choosePrimary')} />
          </Stack>
        }
        renderItem={({ item: contact, index }) => (
          <SourceCard
            contact={contact}
            number={index + 1}
            isPrimary={contact === plan?.primary}
            isLeftOut={leftOut.keys.has(contact.id)}
            canBePrimary={primaries?.includes(contact) ?? false}
            onChoose={() => setChosenId(contact.id)}
            onToggle={() => leftOut.toggle(contact.id)}
          />
        )}
        ListFooterComponent={
          <Section title={t('mergePreview.result')}>
            {plan ? (
              <MergedCard plan={plan} numbered={item.contacts} />
            ) : (
              <Notice
                message={t(
                  isTooFew ? 'mergePreview.tooFew' : 'mergePreview.noAccount',
                )}
              />
            )}
          </Section>
        }
      />
    </Screen>
  );
}

/** One set's cards and what they would become. An answer leads on to the next set. */
export function MergePreviewScreen({
  navigation,
  route,
}: ScreenProps<'MergePreview'>) {
  const { list, itemId } = route.params;
  const { t } = useTranslation();
  const { scan } = useCore().cleanup;
  const [items] = useState(() => scan.getState().findings?.sets[list] ?? []);
  const start = items.findIndex(({ id }) => id === itemId);
  const review = useReview(items, Math.max(0, start));
  const { turn, isOver } = review;

  useEffect(() => {
    if (isOver) navigation.goBack();
  }, [isOver, navigation]);

  return turn ? (
    <SetPreview
      key={turn.item.id}
      item={turn.item}
      place={t('mergePreview.place', {
        position: turn.position + 1,
        total: items.length,
      })}
      review={review}
    />
  ) : (
    <Screen title={t('mergePreview.title')}>
      <Skeleton rows={3} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.md, paddingBottom: space.lg },
  header: { paddingBottom: space.sm },
  inset: { paddingHorizontal: space.xs },
  skip: { minWidth: TOUCH, paddingStart: 0, paddingEnd: space.sm },
  answer: { flexGrow: 1, maxWidth: '100%' },
});
