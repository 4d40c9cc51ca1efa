import { contactsOf } from '../../src/domain/contact/linkRecords';
import type { Marks } from '../../src/domain/contact/marks';
import type { Settings } from '../../src/repositories/settings';
import type { Access } from '../../src/services/addressBook/AddressBook';
import { createCore } from '../../src/store/core';
import { writeMarks } from '../../src/usecases/marks/writeMarks';
import type { NewRecord } from './addressBook/controls';
import type { StandInPhone } from './phone';

export type SeedContact = NewRecord & { marks?: Marks };

export interface Seed {
  contacts?: readonly SeedContact[];
  access?: Access;
  settings?: Partial<Settings>;
}

/** Fills a phone, and Tidykin's own records on it, before the app starts. */
export async function seedPhone(
  phone: StandInPhone,
  { contacts = [], access = 'granted', settings }: Seed,
) {
  const core = createCore(phone.services);
  await phone.contacts.setAccess('granted');
  const recordIds = await phone.contacts.add(contacts);

  const marksByRecord = new Map(
    contacts.flatMap(({ marks }, index) =>
      marks ? [[recordIds[index], marks] as const] : [],
    ),
  );
  if (marksByRecord.size > 0) {
    const records = await phone.services.addressBook.readRecords([
      ...marksByRecord.keys(),
    ]);
    await writeMarks(core, {
      add: contactsOf(records).flatMap(contact =>
        contact.records
          .flatMap(({ id }) => marksByRecord.get(id) ?? [])
          .map(marks => ({ contact, marks })),
      ),
    });
  }
  if (settings) await core.settings.change(settings);
  await phone.contacts.setAccess(access);
  return recordIds;
}
