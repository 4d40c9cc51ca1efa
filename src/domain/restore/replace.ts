import {
  LIST_FIELDS,
  makeCard,
  NAME_FIELDS,
  SINGLE_FIELDS,
  type CardField,
} from '../contact/card';
import { valueKey } from '../contact/fingerprint';
import { withNoteLines } from '../contact/noteLines';
import type { Card, Contact, Container } from '../contact/types';
import { identicalKey } from '../matching/identicalKey';
import { mergeCards } from '../merging/mergeCards';
import { isSameAccount, takesWholeCards } from './accounts';
import { PHOTO_IN_FILE, type FileCard, type Replacement } from './types';

/** Fields that are written together: parts of two names would make a third. */
const SINGLE_VALUES: readonly (readonly CardField[])[] = [
  NAME_FIELDS,
  ...SINGLE_FIELDS.filter(
    field => field !== 'photo' && !NAME_FIELDS.some(name => name === field),
  ).map(field => [field]),
];

const partOf = (card: Card, fields: readonly CardField[]): Partial<Card> =>
  Object.fromEntries(fields.map(field => [field, card[field]]));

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
      if (!home || record.readOnly || !takesWholeCards(home)) return [];
      const isNamed = accounts.some(account => isSameAccount(account, home));
      return { record, isNamed, isWork: home.type === 'exchange' };
    })
    .sort((a, b) => Number(a.isWork) - Number(b.isWork));
  const named = writable.filter(({ isNamed }) => isNamed);
  return (named.length > 0 ? named : writable.slice(0, 1)).map(
    ({ record }) => record,
  );
}

/** A linked record's card without the values that `wanted` no longer has. */
function narrowed(card: Card, wanted: Card): Card {
  const keyWith = (part: Partial<Card>) =>
    identicalKey(mergeCards(wanted, [makeCard(part)]).card);
  const unchanged = keyWith({});
  const isWanted = (part: Partial<Card>) => keyWith(part) === unchanged;

  const result = { ...card };
  for (const fields of SINGLE_VALUES) {
    if (isWanted(partOf(card, fields))) continue;
    // The united note holds the other records' notes too.
    Object.assign(result, partOf({ ...wanted, note: undefined }, fields));
  }
  for (const field of LIST_FIELDS) {
    const kept = card[field].filter(value => isWanted({ [field]: [value] }));
    Object.assign(result, { [field]: kept });
  }
  return result;
}

/** `wanted`, less the values that only the other records hold. */
function remainder(card: Card, wanted: Card, others: readonly Card[]): Card {
  const isElsewhere = (holds: (one: Card) => boolean) =>
    others.some(holds) && !holds(card);

  const result = { ...wanted, photo: card.photo };
  for (const fields of SINGLE_VALUES) {
    const key = valueKey(partOf(wanted, fields));
    const isBlank = fields.every(field => card[field] === undefined);
    if (isBlank && isElsewhere(one => valueKey(partOf(one, fields)) === key)) {
      Object.assign(result, partOf(card, fields));
    }
  }
  for (const field of LIST_FIELDS) {
    const own = wanted[field].filter(
      value =>
        !isElsewhere(one => one[field].map(valueKey).includes(valueKey(value))),
    );
    Object.assign(result, { [field]: own });
  }
  return result;
}

const hasOwnNote = ({ card, noteLines }: FileCard) =>
  card.note?.split('\n').some(line => line && !noteLines.includes(line));

interface Likeness {
  /** Apart from photos, each card is identical to the contact or one of its records. */
  sameDetails: boolean;
  samePhoto: boolean;
}

/**
 * The writes that make a contact say what its cards say. Exports often leave out
 * photos and notes, so the contact keeps its own where the cards have none.
 */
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

  let written = records.map(record => record.card);
  if (!sameDetails) {
    const [main, ...linked] = written;
    const [first, ...rest] = cards.map(({ card }) => card);
    let wanted = rest.length > 0 ? mergeCards(first, rest).card : first;
    let others = linked.map(card => narrowed(card, wanted));
    if (!cards.some(hasOwnNote)) {
      const { note } = withNoteLines(main, wanted.note?.split('\n') ?? []);
      wanted = { ...wanted, note };
      others = others.map((card, at) => ({ ...card, note: linked[at].note }));
    }
    written = [remainder(main, wanted, others), ...others];
  }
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
