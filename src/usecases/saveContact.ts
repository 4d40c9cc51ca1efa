import { makeCard } from '../domain/contact/card';
import { hashCard } from '../domain/contact/fingerprint';
import type { Contact } from '../domain/contact/types';
import { applyForm } from '../domain/editing/applyForm';
import { formOf, type ContactForm } from '../domain/editing/contactForm';
import { Problem } from '../domain/problem';
import type { Core } from '../store/core';
import { writeCards } from './batches/writeCards';
import { rereadRecords } from './book/readBook';

/** Like an edit, it names the fields that the account did not store. */
export const addContact = (
  core: Core,
  containerId: string,
  form: ContactForm,
) =>
  core.writeLock.runExclusive(async () => {
    const blank = makeCard();
    const [card] = applyForm([blank], formOf(blank), form);
    if (hashCard(card) === hashCard(blank)) throw new Problem('emptyContact');
    const [{ record, dropped }] = await writeCards(core, [
      { type: 'create', containerId, card },
    ]);
    const [contact] = await rereadRecords(core, [record.id]);
    if (!contact) throw new Problem('writeFailed');
    return { contact, dropped };
  });

/** Reads the records afresh, so that what another app changed meanwhile is kept. */
export const editContact = (
  core: Core,
  contact: Contact,
  before: ContactForm,
  after: ContactForm,
) =>
  core.writeLock.runExclusive(async () => {
    const { addressBook } = core.services;
    const ids = contact.records.map(record => record.id);
    const fresh = await addressBook.readRecords(ids);
    const records = ids.flatMap(id =>
      fresh.filter(record => record.id === id && !record.readOnly),
    );
    if (records.length === 0) throw new Problem('contactGone');
    const cards = applyForm(
      records.map(record => record.card),
      before,
      after,
    );
    const updates = records
      .map((record, index) => ({
        type: 'update' as const,
        record,
        card: cards[index],
      }))
      .filter(({ record, card }) => hashCard(card) !== hashCard(record.card));
    const readBack = await writeCards(core, updates);
    await rereadRecords(core, ids);
    return { dropped: [...new Set(readBack.flatMap(each => each.dropped))] };
  });
