import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useStore } from 'zustand';
import { isProblem } from '../domain/problem';
import { refreshBook } from '../sync/watchBook';
import { isSameInput, scanBook } from '../usecases/cleanup/scanBook';
import { useCore } from './useCore';
import { useProgress } from './useProgress';

/**
 * Scans while the screen is in view and the findings are out of date. `last` may
 * be of an earlier scan, and `current` never is. After a failed read there are neither.
 */
export function useScan() {
  const core = useCore();
  const book = useStore(core.book);
  const decisions = useStore(core.cleanup.differentPeople);
  const findings = useStore(core.cleanup.scan, scan => scan.findings);
  const [progress, onProgress] = useProgress();
  const { showBoundary } = useErrorBoundary();

  const last = book.status === 'ready' ? findings : undefined;
  const current = useMemo(
    () => (last && isSameInput(last, { book, decisions }) ? last : undefined),
    [book, decisions, last],
  );

  const isDue = useIsFocused() && book.status === 'ready' && !current;
  useEffect(() => {
    if (!isDue) return undefined;
    const job = new AbortController();
    onProgress({ done: 0, total: 0 });
    scanBook(core, { signal: job.signal, onProgress }).catch(error => {
      if (!isProblem(error, 'cancelled') && !isProblem(error, 'shortRead')) {
        showBoundary(error);
      }
    });
    return () => job.abort();
  }, [book, core, decisions, isDue, onProgress, showBoundary]);

  function scanAgain() {
    core.cleanup.scan.setState({ findings: undefined });
    refreshBook(core);
  }

  const isScanning = !current && book.status !== 'failed';
  return { last, current, isScanning, progress, scanAgain };
}
