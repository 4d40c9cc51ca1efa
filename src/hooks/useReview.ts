import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { ReviewItem } from '../domain/matching/types';
import type { MergePlan } from '../domain/merging/planMerge';
import {
  forgetDecision,
  markDifferent,
} from '../usecases/cleanup/differentPeople';
import { reviewSets, type Turn } from '../usecases/cleanup/reviewSets';
import { useBook, useCore } from './useCore';
import { useAttempt, useToast } from './useFeedback';
import { useMerge } from './useMerge';

/** One set after another, from `start` to the end of `items`. */
export function useReview(items: readonly ReviewItem[], start: number) {
  const { t } = useTranslation();
  const core = useCore();
  const attempt = useAttempt();
  const toast = useToast();
  const merge = useMerge();
  const contacts = useBook(book => book.contacts);
  const decisions = useStore(core.cleanup.differentPeople);
  const [review] = useState(() => reviewSets(core, items));
  const [from, setFrom] = useState(start);
  const [turn, setTurn] = useState<Turn>();
  const [isOver, setOver] = useState(false);
  const [isBusy, setBusy] = useState(false);

  // A set stays on the screen as it is until its answer has been carried out.
  useEffect(() => {
    if (isBusy) return undefined;
    let isWanted = true;
    attempt(() => review.turnFrom(from)).then(next => {
      if (!isWanted) return;
      if (next) setTurn(next);
      else setOver(true);
    });
    return () => {
      isWanted = false;
    };
  }, [attempt, contacts, decisions, from, isBusy, review]);

  async function answer(action: (answered: Turn) => Promise<void>) {
    if (!turn || isBusy) return;
    setBusy(true);
    await attempt(() => action(turn));
    setBusy(false);
  }

  return {
    turn,
    isOver,
    isBusy,
    skip: () => answer(async ({ position }) => setFrom(position + 1)),
    merge: (plan: MergePlan) =>
      answer(async ({ position }) => {
        const result = await merge([plan], review);
        if (!result?.done) return;
        review.noteMerged(plan);
        setFrom(position + 1);
      }),
    /** The set is then passed over as answered, and comes back on Undo. */
    markDifferent: () =>
      answer(async ({ item }) => {
        const { id } = await markDifferent(core, item.sides);
        toast({
          message: t('mergePreview.keptApart'),
          action: {
            label: t('common.undo'),
            onPress: () => attempt(() => forgetDecision(core, id)),
          },
        });
      }),
  };
}
