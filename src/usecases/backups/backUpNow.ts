import { atDrawingPace, letScreenDraw } from '../../services/pacing';
import type { BackupProgress } from '../../store/backupState';
import type { Core } from '../../store/core';
import { settleBatches } from '../batches/journals';
import { backUp } from './backUp';

/** A manual backup whose progress every screen can show. A second tap does nothing. */
export async function backUpNow(core: Core) {
  const { status } = core.backups;
  if (status.getState().run) return undefined;
  const abort = new AbortController();
  const onProgress = atDrawingPace((progress: BackupProgress) =>
    status.setState({ run: { progress, cancel: () => abort.abort() } }),
  );
  onProgress({ stage: 'reading', done: 0, total: 0 });
  try {
    await letScreenDraw();
    await settleBatches(core);
    const { signal } = abort;
    return await backUp(core, { kind: 'manual', signal, onProgress });
  } finally {
    status.setState({ run: undefined });
  }
}
