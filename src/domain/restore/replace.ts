import { NAME_FIELDS } from '../contact/card';
import { withNoteLines } from '../contact/noteLines';
import type { Card, Contact, Container } from '../contact/types';
import { identicalKey } from '../matching/identicalKey';
import { holdsWholeCards } from '../merging/choosePrimary';
import { mergeCards } from '../merging/mergeCards';
import { isSameAccount } from './accounts';
import { partOf, spreadCard } from './spreadCard';
import { PHOTO_IN_FILE, type FileCard, type Replacement } from './types';

/**
 * The records that the cards speak for: the writable ones in the accounts that
 * they came from, else one. The first takes new values, so a work account comes last.
 */
function recordsToOverwrite(
  { records }: Contact,
  cards: readonly FileCard[],
  containers: readonly Container[],
) {
  const accounts = cards.flatMap(card => card.accounts ?? []);
  const writable = records
    .flatMap(record => {
      const home = containers.find(({ id }) => id === record.containerId);
      if (!home || record.readOnly || !holdsWholeCards(home)) return [];
      const isNamed = accounts.some(account => isSameAccount(account, home));
      return { record, isNamed, isWork: home.type === 'exchange' };
    })
    .sort((a, b) => Number(a.isWork) - Number(b.isWork));
  const named = writable.filter(({ isNamed }) => isNamed);
  return (named.length > 0 ? named : writable.slice(0, 1)).map(
    ({ record }) => record,
  );
}

const hasOwnNote = ({ card, noteLines }: FileCard) =>
  card.note?.split('\n').some(line => line && !noteLines.includes(line));

const united = ([first, ...rest]: readonly Card[]) =>
  rest.length > 0 ? mergeCards(first, rest).card : first;

/** Exports often leave out notes, and a card without a name is no reason to lose one. */
function wantedCard(cards: readonly FileCard[], held: readonly Card[]): Card {
  const wanted = { ...united(cards.map(({ card }) => card)) };
  if (!wanted.givenName && !wanted.familyName) {
    Object.assign(wanted, partOf(united(held), NAME_FIELDS));
  }
  if (!cards.some(hasOwnNote)) {
    const notes = [...held, wanted].flatMap(({ note }) => note ?? []);
    wanted.note = withNoteLines(held[0], notes).note;
  }
  return wanted;
}

interface Likeness {
  /** Apart from photos, each card is identical to the contact or one of its records. */
  sameDetails: boolean;
  samePhoto: boolean;
}

/** The writes that make a contact say what its cards say. It never loses its only photo. */
export function planReplacement(
  contact: Contact,
  cards: readonly FileCard[],
  containers: readonly Container[],
  { sameDetails, samePhoto }: Likeness,
): Replacement | undefined {
  const pictured = samePhoto ? undefined : cards.find(card => card.photoKey);
  if (sameDetails && !pictured) return undefined;
  const records = recordsToOverwrite(contact, cards, containers);
  if (records.length === 0) return undefined;

  const held = records.map(record => record.card);
  const showsFirst = records[0] === contact.records[0];
  const written = sameDetails
    ? held
    : spreadCard(wantedCard(cards, held), held, showsFirst);
  if (pictured) {
    const showing = written.findIndex(card => card.photo === contact.photo);
    const at = Math.max(showing, 0);
    written[at] = { ...written[at], photo: PHOTO_IN_FILE };
  }

  const updates = records
    .map((record, at) => ({ record, card: written[at] }))
    .filter(
      ({ record, card }) =>
        card.photo === PHOTO_IN_FILE ||
        identicalKey(card) !== identicalKey(record.card),
    );
  const { position } = pictured ?? cards[0];
  return updates.length > 0 ? { position, updates } : undefined;
}
