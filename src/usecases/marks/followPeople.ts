import { hashText } from '../../domain/contact/fingerprint';
import { oncePerContact } from '../../domain/contact/oncePerContact';
import {
  createPersonFinder,
  refKeys,
  refName,
  refTo,
  type PersonRef,
} from '../../domain/contact/personRef';
import type { Contact } from '../../domain/contact/types';
import { mapPaced } from '../../services/pacing';
import type { Core } from '../../store/core';

type ContactsById = ReadonlyMap<string, Contact>;

export const identityHash = oncePerContact(contact =>
  hashText([refName(contact), ...refKeys(contact).sort()].join('\n')),
);

const currentRef = oncePerContact(refTo);

/** Returns the same array when no reference has changed. */
function relink<Ref extends PersonRef>(
  refs: Ref[],
  find: (ref: PersonRef) => Contact | undefined,
): Ref[] {
  const byContact = new Map<string, Ref>();
  for (const ref of refs) {
    const contact = find(ref);
    const current = contact ? { ...ref, ...currentRef(contact) } : ref;
    if (!byContact.has(current.contactId)) {
      byContact.set(current.contactId, current);
    }
  }
  const relinked = [...byContact.values()];
  return JSON.stringify(relinked) === JSON.stringify(refs) ? refs : relinked;
}

async function noteNewcomers(core: Core, byId: ContactsById, isWhole: boolean) {
  const known = await core.firstSeen.load();
  const newcomers = await mapPaced(
    [...byId.values()].filter(contact => !known.sightings[contact.id]),
    contact => ({ id: contact.id, hash: identityHash(contact) }),
  );
  const setsBaseline = isWhole && known.baselineAt === undefined;
  if (newcomers.length === 0 && !setsBaseline) return;

  const now = core.services.clock.now().getTime();
  await core.firstSeen.update(current => {
    const sightings = { ...current.sightings };
    const goneByHash = new Map<string, string>();
    for (const id of Object.keys(sightings)) {
      if (!byId.has(id)) goneByHash.set(sightings[id][1], id);
    }
    for (const { id, hash } of newcomers) {
      const formerId = goneByHash.get(hash);
      sightings[id] = [formerId ? current.sightings[formerId][0] : now, hash];
      if (formerId && isWhole) delete sightings[formerId];
    }
    return { baselineAt: setsBaseline ? now : current.baselineAt, sightings };
  });
}

/** Points stars and group members at today's contact ids. It removes nobody. */
export async function relinkMarks(
  core: Core,
  byId: ContactsById,
  isWholeBook: boolean,
) {
  const find = createPersonFinder(byId, isWholeBook);
  await core.favorites.update(favorites => relink(favorites, find));
  await core.groups.update(groups => {
    const relinked = groups.map(group => {
      const members = relink(group.members, find);
      return members === group.members ? group : { ...group, members };
    });
    return relinked.every((g, i) => g === groups[i]) ? groups : relinked;
  });
}

/**
 * Relinks marks and first-seen dates after a read. A failed save is left for the
 * next read to try again, so that a full phone still shows its contacts.
 */
export async function followPeople(
  core: Core,
  byId: ContactsById,
  isWholeBook: boolean,
) {
  await Promise.allSettled([
    relinkMarks(core, byId, isWholeBook),
    noteNewcomers(core, byId, isWholeBook),
  ]);
}
