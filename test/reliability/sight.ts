import { openRecordStore } from '../../dev/standins/addressBook/recordStore';
import type { Disk } from '../../dev/standins/disk';
import type { Contact } from '../../src/domain/contact/types';
import type { Core } from '../../src/store/core';
import { isPhoto, tokensIn } from './tokens';

export const STAR = 'star';

/** A value's token, or a star or a group's name on someone who has one of the traits `of`. */
export interface Fact {
  what: string;
  of?: string[];
}

export interface SeenRecord {
  id: string;
  /** Stays the same when the id changes. The app never learns it. */
  place: string;
  tokens: string[];
}

interface SeenPerson {
  id: string;
  records: SeenRecord[];
  traits: Set<string>;
  marks: Required<Fact>[];
}

export type Sight = Awaited<ReturnType<typeof look>>;

/** Cards that differ at most in their photos are the same to a star. */
const likeness = (contact: Contact) =>
  [contact.givenName, contact.familyName, ...tokensIn(contact).sort()].join();

export const tokensOf = (records: SeenRecord[]) =>
  records.flatMap(record => record.tokens);

/** Everything that the user has, told apart by tokens alone. */
export async function look({ core, disk }: { core: Core; disk: Disk }) {
  const store = await openRecordStore(disk);
  const lists = [
    { name: STAR, members: await core.favorites.load() },
    ...(await core.groups.load()),
  ];
  const held = new Map<Contact, SeenRecord[]>();
  for (const contact of core.book.getState().contacts) {
    const records = [];
    for (const { id, card } of contact.records) {
      const tokens = tokensIn(card).concat((await store.readPhoto(id)) ?? []);
      records.push({ id, place: `#${store.find([id])[0].place}`, tokens });
    }
    held.set(contact, records);
  }

  const all = [...held.values()].flat();
  const people = Array.from(held, ([contact, records]): SeenPerson => {
    const tokens = tokensOf(records);
    const elsewhere = tokensOf(all.filter(one => !records.includes(one)));
    const telling = records.flatMap(record => {
      const own = record.tokens.filter(
        t => !isPhoto(t) && !elsewhere.includes(t),
      );
      return own.length > 0 ? own : record.tokens;
    });
    const identity = [likeness(contact), ...records.map(one => one.place)];
    const of = [...identity, ...telling];
    const marks = lists
      .filter(list => list.members.some(ref => ref.contactId === contact.id))
      .map(list => list.name);
    return {
      id: contact.id,
      records,
      traits: new Set([...identity, ...tokens, ...marks]),
      marks: marks.map(what => ({ what, of })),
    };
  });
  return { people, records: all, lists: lists.map(list => list.name) };
}

export const factsOf = (records: SeenRecord[], people: SeenPerson[]) => [
  ...tokensOf(records).map((what): Fact => ({ what })),
  ...people.flatMap(person => person.marks),
];

export const isAbout = ({ of }: Fact, { traits }: SeenPerson) =>
  of?.some(trait => traits.has(trait)) ?? false;

export const missingFrom = ({ people }: Sight, facts: Fact[]) =>
  facts.filter(
    fact =>
      !people.some(
        one => one.traits.has(fact.what) && (!fact.of || isAbout(fact, one)),
      ),
  );

/** Linked records are one card in a backup, and a card has one photo. */
export function backedUpFacts({ records, people }: Sight) {
  const rivals = people
    .map(person => tokensOf(person.records).filter(isPhoto))
    .flatMap(photos => (new Set(photos).size > 1 ? photos : []));
  return factsOf(records, people).filter(({ what }) => !rivals.includes(what));
}
