import { runBatch } from '../../../src/usecases/batches/runBatch';
import {
  mergeBatch,
  planClearMerges,
} from '../../../src/usecases/cleanup/mergeSets';
import { scanBook } from '../../../src/usecases/cleanup/scanBook';
import type { Core } from '../../../src/store/core';
import type { BookCommand } from '../command';
import { backupText } from './backup';

/** Opens Cleanup, and confirms Merge all with its main button. */
export async function mergeAll(core: Core) {
  const merges = await planClearMerges(await scanBook(core));
  const result = await runBatch(core, await mergeBatch(core, merges));
  if (result.error) throw result.error;
  return result;
}

export const run: BookCommand = async ({ core, timed }) => {
  await timed(() => mergeAll(core));
  return backupText(core);
};
