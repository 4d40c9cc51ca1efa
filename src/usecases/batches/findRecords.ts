import type { Journal } from '../../domain/batches/journal';
import { locate, soughtIn } from '../../domain/batches/locate';
import { refName } from '../../domain/contact/personRef';
import type { Contact } from '../../domain/contact/types';
import { addTo } from '../../domain/matching/collections';
import { derivePerCard } from '../../domain/search/perCard';
import { runPaced } from '../../services/pacing';
import type { Core } from '../../store/core';

/** The contacts in `core.book`, by the ids and the normalized names of their records. */
export async function indexBook({ book, batches }: Core) {
  const { contacts } = book.getState();
  const byRecord = new Map<string, Contact>();
  const byName = new Map<string, Contact[]>();
  await runPaced(
    derivePerCard(
      contacts,
      batches.names,
      ({ records }) => records.map(record => refName(record.card)),
      (names, position) => {
        const contact = contacts[position];
        for (const { id } of contact.records) byRecord.set(id, contact);
        for (const name of names) addTo(byName, name, contact);
      },
    ),
  );
  const given = new Set<Contact>();
  /** Whoever holds one of these records or bears its name, and was not given before. */
  return (records: readonly { id: string; name: string }[]) => {
    const found: Contact[] = [];
    for (const { id, name } of records) {
      for (const contact of [byRecord.get(id), ...(byName.get(name) ?? [])]) {
        if (!contact || given.has(contact)) continue;
        given.add(contact);
        found.push(contact);
      }
      byName.delete(name);
    }
    return found;
  };
}

/** Finds a journal's records in `core.book`, whatever their ids are now. */
export async function findRecords(core: Core, journal: Journal) {
  const { containers } = core.book.getState();
  const sought = await runPaced(soughtIn(journal, containers));
  const candidates = (await indexBook(core))(sought);
  const records = candidates.flatMap(contact => contact.records);
  return runPaced(locate(sought, records));
}
