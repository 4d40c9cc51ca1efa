import { uniteMarks, type Marks } from '../../domain/contact/marks';
import type { Contact, Container } from '../../domain/contact/types';
import { stretch } from '../../domain/matching/steps';
import { canBePrimary } from '../../domain/merging/choosePrimary';
import { divideCards } from '../../domain/restore/divideCards';
import { planReplacement } from '../../domain/restore/replace';
import type { FileCard, Preview } from '../../domain/restore/types';
import { createPacer, runPaced, type JobOptions } from '../../services/pacing';
import type { Core } from '../../store/core';
import { readBook } from '../book/readBook';
import { readMarks } from '../marks/readMarks';
import { storedPhotoKey } from '../photoKeys';

/** Matching takes this share of the progress, and comparing photos the rest. */
const MATCHING_PERCENT = 70;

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

async function readStubPhotos(
  core: Core,
  contacts: readonly Contact[],
  containers: readonly Container[],
) {
  const keys = new Map<Contact, string | undefined>();
  for (const contact of contacts) {
    if (!contact.photo || canBePrimary(contact, containers)) continue;
    keys.set(contact, await storedPhotoKey(core, contact.photo));
  }
  return keys;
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
  const stubPhotos = await readStubPhotos(core, contacts, containers);
  const dividing = divideCards(fileCards, contacts, containers, stubPhotos);
  const { missing, doubtful, found } = await runPaced(
    stretch(0, MATCHING_PERCENT, dividing),
    job,
  );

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
