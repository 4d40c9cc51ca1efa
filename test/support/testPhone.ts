import {
  createStandInPhone,
  type PhoneOptions,
  type StandInPhone,
} from '../../dev/standins/phone';
import { seedPhone, type Seed } from '../../dev/standins/seed';
import { displayName } from '../../src/domain/contact/names';
import { createCore, type Core } from '../../src/store/core';
import { readBook } from '../../src/usecases/book/readBook';

/** Starts the app's core on a phone, as after a restart, and reads the address book. */
export async function startCore(phone: Pick<StandInPhone, 'services'>) {
  const core = createCore(phone.services);
  await core.settings.load();
  await readBook(core);
  return core;
}

/** A stand-in phone in memory, with the core running on it and no watchers. */
export async function testPhone(setup: PhoneOptions & Seed = {}) {
  const phone = await createStandInPhone(setup);
  const recordIds = await seedPhone(phone, setup);
  return { phone, recordIds, core: await startCore(phone) };
}

export const namesOn = (core: Core) =>
  core.book.getState().contacts.map(displayName);

export const contactNamed = (core: Core, name: string) =>
  core.book.getState().contacts.find(contact => displayName(contact) === name)!;
