import type { Contact, Container } from '../contact/types';
import { matchCards, type CardMatch } from '../matching/matchCards';
import { stretch } from '../matching/steps';
import { canBePrimary } from '../merging/choosePrimary';
import { missingValues } from '../merging/missingValues';
import type { Doubtful, FileCard } from './types';

/** Divides a file's cards into the missing, the doubtful, and those of each contact. */
export function* divideCards(
  entries: readonly FileCard[],
  contacts: readonly Contact[],
  containers: readonly Container[],
) {
  const missing: FileCard[] = [];
  const doubtful: Doubtful[] = [];
  const found = new Map<Contact, { cards: FileCard[]; sameDetails: boolean }>();
  const isWhole = (contact: Contact) => canBePrimary(contact, containers);
  const cardsOf = (some: readonly FileCard[]) => some.map(({ card }) => card);

  function place(entry: FileCard, match: CardMatch) {
    if (match.kind === 'missing') {
      missing.push(entry);
    } else if (match.kind === 'maybeSomeoneElse') {
      const { contacts: lookalikes, doubts } = match;
      doubtful.push({ ...entry, lookalikes, doubts });
    } else {
      const own = found.get(match.contact) ?? { cards: [], sameDetails: true };
      own.cards.push(entry);
      own.sameDetails &&= match.isIdentical;
      found.set(match.contact, own);
    }
  }

  // A SIM's or a messenger's entry is no reason to leave out a fuller card.
  const fuller: FileCard[] = [];
  const matches = yield* stretch(0, 90, matchCards(cardsOf(entries), contacts));
  matches.forEach((match, at) => {
    const isFuller =
      match.kind === 'alreadyHere' &&
      !match.isIdentical &&
      !isWhole(match.contact) &&
      missingValues(entries[at].card, match.contact).length > 0;
    if (isFuller) fuller.push(entries[at]);
    else place(entries[at], match);
  });
  if (fuller.length > 0) {
    const again = matchCards(cardsOf(fuller), contacts.filter(isWhole));
    (yield* stretch(90, 100, again)).forEach((match, at) =>
      place(fuller[at], match),
    );
  }
  return { missing, doubtful, found };
}
