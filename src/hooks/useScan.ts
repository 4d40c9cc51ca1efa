import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { isProblem } from '../domain/problem';
import type { Progress } from '../services/pacing';
import { refreshBook } from '../sync/watchBook';
import { isSameInput, scanBook } from '../usecases/cleanup/scanBook';
import { useCore } from './useCore';

// Drawing after every slice would take as long as the scan itself.
const REDRAW_MS = 120;

/**
 * Scans while the screen is in view and the findings are out of date. `last` may
 * be of an earlier scan, and `current` never is. After a failed read there are neither.
 */
export function useScan() {
  const core = useCore();
  const book = useStore(core.book);
  const decisions = useStore(core.cleanup.differentPeople);
  const findings = useStore(core.cleanup.scan, scan => scan.findings);
  const [progress, setProgress] = useState<Progress>();

  const last = book.status === 'ready' ? findings : undefined;
  const current = useMemo(
    () => (last && isSameInput(last, { book, decisions }) ? last : undefined),
    [book, decisions, last],
  );

  const isDue = useIsFocused() && book.status === 'ready' && !current;
  useEffect(() => {
    if (!isDue) return undefined;
    const job = new AbortController();
    let drawnAt = 0;
    function onProgress(latest: Progress) {
      if (Date.now() - drawnAt < REDRAW_MS) return;
      drawnAt = Date.now();
      setProgress(latest);
    }
    scanBook(core, { signal: job.signal, onProgress }).then(
      () => setProgress(undefined),
      error => {
        if (isProblem(error, 'cancelled') || isProblem(error, 'shortRead'))
          return;
        // Thrown while rendering, it reaches the screen's error boundary.
        setProgress(() => {
          throw error;
        });
      },
    );
    return () => job.abort();
  }, [book, core, decisions, isDue]);

  function scanAgain() {
    core.cleanup.scan.setState({ findings: undefined });
    refreshBook(core);
  }

  const isScanning = !current && book.status !== 'failed';
  return { last, current, isScanning, progress, scanAgain };
}
