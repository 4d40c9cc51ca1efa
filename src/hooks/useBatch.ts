import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import {
  awaitsAnswer,
  type BatchKind,
  type BatchResult,
  type Plan,
} from '../domain/batches/plan';
import type { Card } from '../domain/contact/types';
import { isProblem } from '../domain/problem';
import { atDrawingPace, letScreenDraw } from '../services/pacing';
import type { BatchProgress } from '../store/batchState';
import { runBatch, type BatchOptions } from '../usecases/batches/runBatch';
import { undoBatch } from '../usecases/batches/undoBatch';
import { useCore } from './useCore';
import { useAsk, useAttempt, useToast } from './useFeedback';
import { useFormats } from './useLocale';

const NAMES_SHOWN = 8;

interface Options extends Pick<BatchOptions, 'review'> {
  /** In place of the usual words for a batch that went as planned. */
  message?(done: number): string;
}

const needsReport = (result: BatchResult) =>
  awaitsAnswer(result) || result.exceptions.length > 0;

type Job = (
  onProgress: (progress: BatchProgress) => void,
) => Promise<BatchResult>;

/** Runs a job behind its progress. Gives undefined once the user knows why it did not run. */
function useJob() {
  const { t } = useTranslation();
  const { batches, settings, services } = useCore();
  const ask = useAsk();
  const attempt = useAttempt();
  const hideToast = useToast();
  return useCallback(
    async (job: BatchKind | 'undo', start: Job) => {
      const { display } = batches;
      if (display.getState().running) return undefined;

      const onProgress = atDrawingPace((progress: BatchProgress) =>
        display.setState({ running: { job, progress } }),
      );

      async function askAboutNotes(error: unknown) {
        if (!isProblem(error, 'notesUnreadable')) throw error;
        const accepted = await ask({
          icon: 'document-text-outline',
          tone: 'danger',
          title: t('batch.notesTitle'),
          message: t('problems.notesUnreadable'),
          confirm: t('batch.notesConfirm'),
        });
        if (!accepted) return undefined;
        await settings.change({ noteLossAccepted: true });
        return start(onProgress);
      }

      hideToast();
      display.setState({ running: { job }, report: undefined });
      await letScreenDraw();
      const result = await attempt(() =>
        start(onProgress).catch(askAboutNotes),
      );
      const report = result && needsReport(result) ? result : undefined;
      display.setState({ running: undefined, report });
      if (result) services.haptics.play(report ? 'failure' : 'success');
      return result;
    },
    [ask, attempt, batches, hideToast, services, settings, t],
  );
}

/** Undoes a batch, asking first if any of its contacts was edited since. */
export function useUndo() {
  const { t } = useTranslation();
  const core = useCore();
  const format = useFormats();
  const ask = useAsk();
  const toast = useToast();
  const runJob = useJob();
  return useCallback(
    async (batchId: string) => {
      function confirmEdited(cards: Card[]) {
        const lines = cards.slice(0, NAMES_SHOWN).map(format.name);
        const count = cards.length - lines.length;
        if (count > 0) lines.push(t('batch.more', { count }));
        return ask({
          icon: 'create-outline',
          tone: 'warning',
          title: t('batch.editedTitle', { count: cards.length }),
          message: [...lines, '', t('batch.editedMessage')].join('\n'),
          confirm: t('batch.undoAnyway'),
          decline: t('batch.leave'),
        });
      }
      const result = await runJob('undo', onProgress =>
        undoBatch(core, batchId, { confirmEdited, onProgress }),
      );
      if (result && !needsReport(result)) toast({ message: t('batch.undone') });
    },
    [ask, core, format, runJob, t, toast],
  );
}

/**
 * Runs a plan that the user has confirmed, and shows its progress and its result
 * with Undo. Gives undefined if the batch never started.
 */
export function useBatch() {
  const { t } = useTranslation();
  const core = useCore();
  const toast = useToast();
  const runJob = useJob();
  const undo = useUndo();
  return useCallback(
    async (plan: Plan, { review, message }: Options = {}) => {
      const result = await runJob(plan.kind, onProgress =>
        runBatch(core, plan, { review, onProgress }),
      );
      if (result && !needsReport(result)) {
        toast({
          message:
            message?.(result.done) ??
            t(`batch.done.${plan.kind}`, { count: result.done }),
          action: { label: t('common.undo'), onPress: () => undo(result.id) },
        });
      }
      return result;
    },
    [core, runJob, t, toast, undo],
  );
}
