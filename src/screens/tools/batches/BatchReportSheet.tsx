import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button, Notice, Sheet, Stack, Text } from '../../../components/ui';
import { awaitsAnswer, type BatchResult } from '../../../domain/batches/plan';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useUndo } from '../../../hooks/useBatch';
import { useCore } from '../../../hooks/useCore';
import { describeError } from '../../../i18n/translator';
import { leaveBatch } from '../../../usecases/batches/journals';
import { ExceptionList } from './ExceptionList';

function useHeading(report?: BatchResult) {
  const { t } = useTranslation();
  if (!report) return { title: '' };
  const { state, kind, done, total } = report;
  if (state === 'undone') return { title: t('batch.undone') };
  if (state === 'undoing') return { title: t('batch.undoStopped') };
  const partly = t('batch.partlyDone', { done, total });
  if (state === 'stopped') {
    return { title: partly, subtitle: t(`batch.stopped.${kind}`) };
  }
  return {
    title: done < total ? partly : t(`batch.done.${kind}`, { count: done }),
  };
}

/** "n of m done" with the offer to restore, or what a batch skipped or kept. */
export function BatchReportSheet() {
  const { t } = useTranslation();
  const core = useCore();
  const undo = useUndo();
  const { display } = core.batches;
  const report = useStore(display, state => state.report);
  const heading = useHeading(report);
  useAnnouncement(heading.title);
  // After a restore that stopped, "Restore" would read as "carry on".
  const wasRestoring = report?.kind === 'restore';

  function close() {
    display.setState({ report: undefined });
    // If the answer cannot be saved, the next start asks again.
    if (report && awaitsAnswer(report))
      leaveBatch(core, report.id).catch(() => {});
  }

  return (
    <Sheet visible={report !== undefined} onClose={close} {...heading}>
      {report && awaitsAnswer(report) && (
        <>
          <Notice
            tone={report.error ? 'danger' : 'warning'}
            title={
              report.error ? describeError(t, report.error) : t('batch.killed')
            }
          />
          <ExceptionList exceptions={report.exceptions} />
          <Text color="secondary">
            {t(
              wasRestoring
                ? 'recentChanges.effects.restore'
                : 'batch.restoreOffer',
            )}
          </Text>
          <Stack>
            <Button
              icon="arrow-undo-outline"
              label={t(wasRestoring ? 'common.undo' : 'batch.restore')}
              onPress={() => undo(report.id)}
            />
            <Button
              variant="secondary"
              label={t('batch.leave')}
              onPress={close}
            />
          </Stack>
        </>
      )}
      {report && !awaitsAnswer(report) && (
        <>
          <ExceptionList exceptions={report.exceptions} />
          <Stack>
            <Button label={t('common.done')} onPress={close} />
            {report.state !== 'undone' && report.names.length > 0 && (
              <Button
                variant="secondary"
                label={t('common.undo')}
                onPress={() => undo(report.id)}
              />
            )}
          </Stack>
        </>
      )}
    </Sheet>
  );
}
