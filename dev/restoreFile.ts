import type { RestoreChoices } from '../src/domain/restore/types';
import type { JobOptions } from '../src/services/pacing';
import type { Core } from '../src/store/core';
import { runBatch } from '../src/usecases/batches/runBatch';
import {
  openRestoreFile,
  type RestoreSource,
} from '../src/usecases/restore/openRestoreFile';
import { planRestore } from '../src/usecases/restore/planRestore';
import { previewRestore } from '../src/usecases/restore/previewRestore';

type Request = Pick<RestoreSource, 'file'> &
  Partial<RestoreSource> &
  RestoreChoices &
  Pick<JobOptions, 'onProgress'>;

/** What the Restore screen does up to its main button. */
export async function prepareRestore(core: Core, request: Request) {
  const source = { purpose: 'restore' as const, ...request };
  const file = await openRestoreFile(core, source, request);
  const preview = await previewRestore(core, file.cards, request);
  const plan = planRestore(core, file.path, preview, request);
  return { ...file, preview, plan };
}

/** A whole restore without the screen, for `book`, benchmarks and tests. */
export async function restoreFile(core: Core, request: Request) {
  const prepared = await prepareRestore(core, request);
  return { ...prepared, result: await runBatch(core, prepared.plan, request) };
}
