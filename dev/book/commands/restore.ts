import { restoreFile } from '../../restoreFile';
import type { BookCommand } from '../command';
import { backupText } from './backup';

export const run: BookCommand = async ({ core, bringFile, timed }, name) => {
  const file = { path: await bringFile(name), name };
  const { result, cutOff } = await timed(() => restoreFile(core, { file }));
  if (result.state !== 'finished') throw result.error;
  if (cutOff) console.error(`${name} is cut off. Its whole cards were read.`);
  return backupText(core);
};
