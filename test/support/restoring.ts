import { backupText } from '../../dev/book/commands/backup';
import type { SeedContact } from '../../dev/standins/seed';
import type { PhonePlatform } from '../../src/services/Device';
import type { Core } from '../../src/store/core';
import { testPhone } from './testPhone';

/** The text of a backup made on another phone that holds these people. */
export const backupOf = async (
  contacts: readonly SeedContact[],
  platform?: PhonePlatform,
) => backupText((await testPhone({ platform, contacts })).core);

export const vcardOf = (...lines: string[]) =>
  ['BEGIN:VCARD', 'VERSION:3.0', ...lines, 'END:VCARD', ''].join('\r\n');

/** Puts a file on the phone, as the document picker does. */
export async function pickedFile(core: Core, text: string, name = 'a.vcf') {
  const { files } = core.services;
  const path = `${files.cacheDir}/${name}`;
  await files.writeText(path, text);
  return { path, name };
}
