import { uniteMarks, type Marks } from '../../domain/contact/marks';
import type { Contact, Container } from '../../domain/contact/types';
import { matchCards, type CardMatch } from '../../domain/matching/matchCards';
import { stretch } from '../../domain/matching/steps';
import { canBePrimary } from '../../domain/merging/choosePrimary';
import { missingValues } from '../../domain/merging/missingValues';
import { planReplacement } from '../../domain/restore/replace';
import type { FileCard, Preview } from '../../domain/restore/types';
import { createPacer, runPaced, type JobOptions } from '../../services/pacing';
import type { Core } from '../../store/core';
import { readBook } from '../book/readBook';
import { readMarks } from '../marks/readMarks';
import { storedPhotoKey } from './photoKeys';

/** Matching takes this share of the progress, and comparing photos the rest. */
const MATCHING_PERCENT = 70;

/** A SIM's or a messenger's entry is no reason to leave out the whole card. */
const isOnlyAStub = (
  contact: Contact,
  { card }: FileCard,
  containers: readonly Container[],
) =>
  !canBePrimary(contact, containers) && missingValues(card, contact).length > 0;

function divide(
  cards: readonly FileCard[],
  matches: readonly CardMatch[],
  containers: readonly Container[],
) {
  const missing: Preview['missing'] = [];
  const doubtful: Preview['doubtful'] = [];
  const found = new Map<Contact, { cards: FileCard[]; sameDetails: boolean }>();
  matches.forEach((match, at) => {
    const card = cards[at];
    if (match.kind === 'maybeSomeoneElse') {
      const { contacts: lookalikes, doubts } = match;
      doubtful.push({ ...card, lookalikes, doubts });
    } else if (
      match.kind === 'missing' ||
      (!match.isIdentical && isOnlyAStub(match.contact, card, containers))
    ) {
      missing.push(card);
    } else {
      const own = found.get(match.contact) ?? { cards: [], sameDetails: true };
      own.cards.push(card);
      own.sameDetails &&= match.isIdentical;
      found.set(match.contact, own);
    }
  });
  return { missing, doubtful, found };
}

function lackingMarks(held: Marks, cards: readonly FileCard[]) {
  const given = uniteMarks(cards.flatMap(card => card.marks ?? []));
  const favorite = held.favorite ? undefined : given.favorite;
  const groups = given.groups.filter(
    ({ name }) => !held.groups.some(group => group.name === name),
  );
  return favorite || groups.length > 0 ? { favorite, groups } : undefined;
}

async function holdsPhoto(core: Core, contact: Contact, cards: FileCard[]) {
  const keys = cards.flatMap(card => card.photoKey ?? []);
  for (const { card } of keys.length > 0 ? contact.records : []) {
    const key = await storedPhotoKey(core, card.photo);
    if (key && keys.includes(key)) return true;
  }
  return false;
}

/** Where each card stands to the phone as it is. It changes nothing. */
export async function previewRestore(
  core: Core,
  fileCards: readonly FileCard[],
  job: JobOptions = {},
): Promise<Preview> {
  const book = core.book.getState();
  const { contacts, containers } =
    book.status === 'ready' ? book : await readBook(core);
  const marksOf = await readMarks(core);
  const matching = matchCards(
    fileCards.map(({ card }) => card),
    contacts,
  );
  const matches = await runPaced(stretch(0, MATCHING_PERCENT, matching), job);
  const { missing, doubtful, found } = divide(fileCards, matches, containers);

  const pace = createPacer(job.signal);
  const present: Preview['present'] = [];
  for (const [contact, { cards, sameDetails }] of found) {
    const samePhoto =
      !!contact.photo && (await holdsPhoto(core, contact, cards));
    present.push({
      contact,
      cards,
      marks: lackingMarks(marksOf(contact.id), cards),
      replacement: planReplacement(contact, cards, containers, {
        sameDetails,
        samePhoto,
      }),
    });
    const pause = pace();
    if (!pause) continue;
    const share = ((100 - MATCHING_PERCENT) * present.length) / found.size;
    job.onProgress?.({ done: MATCHING_PERCENT + share, total: 100 });
    await pause;
  }
  return { missing, present, doubtful, contacts, containers };
}
