import { useTranslation } from 'react-i18next';
import { AvatarStack } from '../../../components/AvatarStack';
import {
  Button,
  Row,
  RowGroup,
  Section,
  Sheet,
  Text,
} from '../../../components/ui';
import type { ReviewItem } from '../../../domain/matching/types';
import type { MergePlan } from '../../../domain/merging/planMerge';
import { useAsk, useAttempt, useToast } from '../../../hooks/useFeedback';
import { useFormats } from '../../../hooks/useLocale';
import { useMerge } from '../../../hooks/useMerge';
import { useRoutes } from '../../../navigation/routes';
import type { Findings, SetList } from '../../../store/cleanupState';
import { planEveryMerge } from '../../../usecases/cleanup/mergeSets';
import { contactsIn } from '../../../usecases/cleanup/scanBook';
import { MergeCautions } from './MergeCautions';
import { listNames } from './wording';

const DOUBTS_NAMED = 3;

export interface MergeAllOffer {
  findings: Findings;
  /** Of the clear sets. */
  merges: MergePlan[];
}

interface PartProps extends MergeAllOffer {
  onClose(): void;
}

const countContacts = (merges: readonly MergePlan[]) =>
  merges.reduce((sum, { step }) => sum + step.contacts.length, 0);

function useOpenList(onClose: () => void) {
  const routes = useRoutes();
  return (list: SetList) => {
    onClose();
    routes.navigate('CleanupSets', { list });
  };
}

function ClearSets({ findings, merges, onClose }: PartProps) {
  const { t } = useTranslation();
  const merge = useMerge();
  const openList = useOpenList(onClose);
  const count = merges.length;
  const isAll = findings.sets.doubtful.length === 0;
  return (
    <>
      <RowGroup>
        <Row
          leading={
            <AvatarStack
              size={32}
              most={2}
              cards={merges.map(({ primary }) => primary)}
            />
          }
          title={t('mergeAll.clear', { count })}
          subtitle={t('mergeAll.outcome', {
            count: countContacts(merges),
            left: count,
          })}
          onPress={() => openList('clear')}
        />
      </RowGroup>
      <MergeCautions merges={merges} />
      <Button
        label={t(isAll ? 'mergeAll.confirm' : 'mergeAll.confirmClear', {
          count,
        })}
        onPress={() => {
          onClose();
          merge(merges);
        }}
      />
    </>
  );
}

function DoubtfulSets({ findings, onClose }: PartProps) {
  const { t } = useTranslation();
  const format = useFormats();
  const ask = useAsk();
  const attempt = useAttempt();
  const toast = useToast();
  const merge = useMerge();
  const openList = useOpenList(onClose);
  const { doubtful } = findings.sets;

  async function mergeEverySet() {
    onClose();
    const merges = await planEveryMerge(findings, format.caption);
    const count = merges.length;
    if (count === 0) return toast({ message: t('mergeAll.nonePossible') });
    const largest = merges.reduce(
      (most, { step }) => Math.max(most, step.contacts.length),
      0,
    );
    const confirmed = await ask({
      icon: 'warning-outline',
      tone: 'danger',
      title: t('mergeAll.everyTitle'),
      message: t('mergeAll.everyMessage', { count: largest }),
      details: (
        <>
          <Text preset="item">
            {t('mergeAll.outcome', {
              count: countContacts(merges),
              left: count,
            })}
          </Text>
          <MergeCautions merges={merges} />
        </>
      ),
      confirm: t('mergeAll.confirm', { count }),
    });
    if (confirmed) await merge(merges);
  }

  const rowOf = ({ id, contactIds, doubts }: ReviewItem) => (
    <Row
      key={id}
      title={
        <Text preset="label" numberOfLines={2}>
          {listNames(contactsIn(findings.book, contactIds), format)}
        </Text>
      }
      subtitle={t(`cleanup.doubts.${doubts[0]}`)}
    />
  );

  return (
    <Section title={t('mergeAll.doubtful', { count: doubtful.length })}>
      <RowGroup>
        {doubtful.slice(0, DOUBTS_NAMED).map(rowOf)}
        <Row
          title={
            <Text preset="label" color="accent">
              {t('mergeAll.review', { count: doubtful.length })}
            </Text>
          }
          onPress={() => openList('doubtful')}
        />
      </RowGroup>
      <Button
        variant="secondary"
        label={t('mergeAll.every')}
        onPress={() => attempt(mergeEverySet)}
      />
    </Section>
  );
}

interface MergeAllSheetProps {
  offer?: MergeAllOffer;
  onClose(): void;
}

/** Merge all's summary: the main button for what is clear, and a second beside what is not. */
export function MergeAllSheet({ offer, onClose }: MergeAllSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      visible={offer !== undefined}
      onClose={onClose}
      title={t('mergeAll.title')}
      subtitle={t('cleanup.safety')}
    >
      {offer && offer.merges.length > 0 && (
        <ClearSets {...offer} onClose={onClose} />
      )}
      {offer && offer.findings.sets.doubtful.length > 0 && (
        <DoubtfulSets {...offer} onClose={onClose} />
      )}
    </Sheet>
  );
}
