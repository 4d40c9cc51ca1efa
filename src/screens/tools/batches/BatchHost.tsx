import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { awaitsAnswer } from '../../../domain/batches/plan';
import { useBook, useCore } from '../../../hooks/useCore';
import { useAttempt } from '../../../hooks/useFeedback';
import { listBatches } from '../../../usecases/batches/journals';
import { BatchProgressCover } from './BatchProgressCover';
import { BatchReportSheet } from './BatchReportSheet';

/** Shows any batch's progress and report, also the report of one that a kill cut short. */
export function BatchHost() {
  const core = useCore();
  const attempt = useAttempt();
  const { display } = core.batches;
  const isRunning = useStore(display, state => state.running !== undefined);
  const hasLoaded = useBook(book => book.status !== 'loading');

  const reportInterrupted = useEffectEvent(() =>
    attempt(async () => {
      const batch = (await listBatches(core)).find(awaitsAnswer);
      if (batch) display.setState({ report: { ...batch, exceptions: [] } });
    }),
  );
  useEffect(() => {
    if (hasLoaded) reportInterrupted();
  }, [hasLoaded]);

  return (
    <>
      {isRunning && <BatchProgressCover />}
      <BatchReportSheet />
    </>
  );
}
