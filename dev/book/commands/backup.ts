import type { Core } from '../../../src/store/core';
import { backUp } from '../../../src/usecases/backups/backUp';
import { backupFile } from '../../../src/usecases/backups/catalog';
import type { BookCommand, BookSession } from '../command';

/** The file that Back up now writes. Other commands end with one, untimed. */
export async function backupText(
  core: Core,
  timed: BookSession['timed'] = async step => step(),
) {
  const backup = await timed(() => backUp(core, { kind: 'manual' }));
  return core.services.files.readText(backupFile(core, backup).path);
}

export const run: BookCommand = ({ core, timed }) => backupText(core, timed);
