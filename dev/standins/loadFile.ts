import type { ReadEntry } from '../../src/domain/vcard/types';
import type { Files } from '../../src/services/Files';
import { readVCardFile } from '../../src/usecases/vcardFiles/readVCardFile';
import type { SeedContact } from './seed';

const ACCOUNT_OF_TYPE = { local: 'local', cloud: 'cloud', exchange: 'work' };

/** A .vcf file's cards, to put on a stand-in phone. */
export async function contactsInFile(files: Files, path: string) {
  const entries: ReadEntry[] = [];
  const { cutOff } = await readVCardFile(files, path, {
    onEntries: some => void entries.push(...some),
  });
  const contacts = entries.map(({ card, marks, accounts }): SeedContact => ({
    card,
    marks,
    account: ACCOUNT_OF_TYPE[accounts?.[0]?.type ?? 'cloud'],
  }));
  return { contacts, cutOff };
}
