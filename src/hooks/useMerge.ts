import type { MergePlan } from '../domain/merging/planMerge';
import { mergeBatch } from '../usecases/cleanup/mergeSets';
import { useBatch } from './useBatch';
import { useCore } from './useCore';
import { useAttempt } from './useFeedback';

/** Runs merges as one batch. Those of one `review` share a backup. */
export function useMerge() {
  const core = useCore();
  const attempt = useAttempt();
  const run = useBatch();
  return (merges: readonly MergePlan[], review?: object) =>
    attempt(async () => run(await mergeBatch(core, merges), { review }));
}
