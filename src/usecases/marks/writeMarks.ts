import { hasStarOrGroup, type Marks } from '../../domain/contact/marks';
import { refTo, type PersonRef } from '../../domain/contact/personRef';
import type { Contact } from '../../domain/contact/types';
import type { Favorite } from '../../repositories/favorites';
import type { FirstSeen } from '../../repositories/firstSeen';
import { asGroupName, newGroup, type Group } from '../../repositories/groups';
import type { Core } from '../../store/core';
import { identityHash } from './followPeople';

interface MarkedContact {
  contact: Contact;
  marks: Marks;
}

export interface MarkedRef {
  ref: PersonRef;
  marks: Marks;
}

interface Change {
  add: readonly MarkedContact[];
  listed: readonly MarkedRef[];
  cleared: ReadonlySet<string>;
}

function withStars(favorites: Favorite[], { listed, cleared }: Change) {
  const stars = new Map(favorites.map(star => [star.contactId, star]));
  for (const id of cleared) stars.delete(id);
  for (const { ref, marks } of listed) {
    if (marks.favorite && !stars.has(ref.contactId)) {
      stars.set(ref.contactId, { ...ref, ...marks.favorite });
    }
  }
  return [...stars.values()].sort((a, b) => a.order - b.order);
}

function withMembers(groups: Group[], { listed, cleared }: Change, now: Date) {
  const draftOf = (group: Group) => {
    const kept = group.members.filter(ref => !cleared.has(ref.contactId));
    return { group, members: new Map(kept.map(ref => [ref.contactId, ref])) };
  };
  const drafts = groups.map(draftOf);
  const byId = new Map(drafts.map(draft => [draft.group.id, draft]));
  const byName = new Map(drafts.map(draft => [draft.group.name, draft]));

  for (const { ref, marks } of listed) {
    for (const { id = '', name: given } of marks.groups) {
      const name = asGroupName(given);
      let draft = byId.get(id) ?? byName.get(name);
      if (!draft && name !== '') {
        draft = draftOf(newGroup(name, now));
        drafts.push(draft);
        byName.set(name, draft);
      }
      draft?.members.set(ref.contactId, ref);
    }
  }
  return drafts.map(({ group, members }) =>
    members.size === group.members.length &&
    group.members.every(ref => members.get(ref.contactId) === ref)
      ? group
      : {
          ...group,
          members: [...members.values()],
          updatedAt: now.toISOString(),
        },
  );
}

function withSightings(firstSeen: FirstSeen, { add, cleared }: Change) {
  const sightings = { ...firstSeen.sightings };
  for (const id of cleared) delete sightings[id];
  for (const { contact, marks } of add) {
    if (marks.firstSeenAt === undefined) continue;
    sightings[contact.id] = [
      Math.min(marks.firstSeenAt, sightings[contact.id]?.[0] ?? Infinity),
      identityHash(contact),
    ];
  }
  return { ...firstSeen, sightings };
}

/**
 * Takes every mark off the contact ids in `clear`, then gives each contact in
 * `add` its marks, beside any it has. Those in `hidden` get theirs once a read
 * finds them. Repeating a call changes nothing more.
 */
export async function writeMarks(
  core: Core,
  {
    add,
    hidden = [],
    clear,
  }: {
    add: readonly MarkedContact[];
    hidden?: readonly MarkedRef[];
    clear?: Iterable<string>;
  },
) {
  const listed = add
    .filter(({ marks }) => hasStarOrGroup(marks))
    .map(({ contact, marks }) => ({ ref: refTo(contact), marks }))
    .concat(hidden);
  const change = { add, listed, cleared: new Set(clear) };
  const now = core.services.clock.now();
  await core.favorites.update(favorites => withStars(favorites, change));
  await core.groups.update(groups => withMembers(groups, change, now));
  await core.firstSeen.update(firstSeen => withSightings(firstSeen, change));
}
