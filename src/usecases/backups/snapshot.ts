import { comparePrints, type Print } from '../../domain/changes/prints';
import { hashCard, hashText, valueKey } from '../../domain/contact/fingerprint';
import { oncePerContact } from '../../domain/contact/oncePerContact';
import type { Contact } from '../../domain/contact/types';
import type { Backup } from '../../repositories/backupCatalog';
import type { ChangeSnapshot } from '../../repositories/changeSnapshot';
import { mapPaced, runPaced } from '../../services/pacing';
import type { Core } from '../../store/core';
import { identityHash } from '../marks/followPeople';
import type { MarkedBook } from './bookEntries';

const hashFields = oncePerContact(({ records }) =>
  records.map(record => hashCard(record.card)).join(),
);

/** Covers fields, accounts, star and groups, and no id. */
function createHasher({ containers, marksOf }: MarkedBook) {
  const accounts = new Map(
    containers.map(({ id, type, name }) => [id, hashText(type + name)]),
  );
  return (contact: Contact) => {
    let hash = hashFields(contact);
    for (const { containerId } of contact.records) {
      hash += `@${accounts.get(containerId)}`;
    }
    const { favorite, groups } = marksOf(contact.id);
    return favorite || groups.length > 0
      ? `${hash}*${hashText(valueKey({ favorite, groups }))}`
      : hash;
  };
}

/** Remembers the book that a backup was written from. */
export async function takeSnapshot(
  { backups }: Core,
  book: MarkedBook,
  { id, createdAt }: Backup,
) {
  const hashOf = createHasher(book);
  const hashById: ChangeSnapshot['hashById'] = {};
  await mapPaced(book.contacts, contact => {
    hashById[contact.id] = `${hashOf(contact)} ${identityHash(contact)}`;
  });
  await backups.snapshot.update(() => ({
    backupId: id,
    takenAt: createdAt,
    hashById,
  }));
  await backups.watch.update(watch => ({ ...watch, expected: [] }));
}

/** Reads no photo and no file. */
export async function changesSince(
  { hashById }: ChangeSnapshot,
  book: MarkedBook,
) {
  const hashOf = createHasher(book);
  const after: Print[] = [];
  await mapPaced(book.contacts, contact => {
    const { id } = contact;
    const hash = hashOf(contact);
    if (hashById[id]?.startsWith(`${hash} `)) return;
    after.push({ id, hash, person: identityHash(contact) });
  });

  const differing = new Set(after.map(print => print.id));
  const before = await mapPaced(
    Object.keys(hashById).filter(id => differing.has(id) || !book.byId.has(id)),
    id => {
      const [hash, person] = hashById[id].split(' ');
      return { id, hash, person };
    },
  );
  return runPaced(comparePrints(before, after));
}
