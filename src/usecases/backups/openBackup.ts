import { compareCards, type Version } from '../../domain/changes/compareCards';
import type { Contact } from '../../domain/contact/types';
import { PHOTO_IN_FILE } from '../../domain/restore/types';
import type { Backup } from '../../repositories/backupCatalog';
import { createPacer, runPaced, type JobOptions } from '../../services/pacing';
import type { Core } from '../../store/core';
import { readBook } from '../book/readBook';
import { photoKeyOf, storedPhotoKey } from '../photoKeys';
import { readVCardFile } from '../vcardFiles/readVCardFile';
import { entryOf, markedBook } from './bookEntries';
import { backupFile } from './catalog';

/** Photos beyond this many characters stay in the file, and initials show. */
const PHOTO_BUDGET = 12_000_000;

export interface SavedCard extends Version {
  position: number;
}

export interface CurrentCard extends Version {
  contact: Contact;
}

/** A backup's cards, for looking at. Restoring reads the file itself. */
export async function readSavedCards(
  core: Core,
  backup: Backup,
  job: JobOptions = {},
) {
  const saved: SavedCard[] = [];
  let room = PHOTO_BUDGET;
  await readVCardFile(core.services.files, backupFile(core, backup).path, {
    ...job,
    onEntries(entries) {
      for (const { card, marks, accounts, position } of entries) {
        const base64 =
          card.photo?.kind === 'inline' ? card.photo.base64 : undefined;
        room -= base64?.length ?? 0;
        saved.push({
          card: base64 && room < 0 ? { ...card, photo: PHOTO_IN_FILE } : card,
          photoKey: photoKeyOf(base64),
          marks,
          accounts,
          position,
        });
      }
    },
  });
  return saved;
}

/** Who was deleted, changed or added since these cards were saved. */
export async function compareWithToday(
  core: Core,
  saved: readonly SavedCard[],
  signal?: AbortSignal,
) {
  if (core.book.getState().status !== 'ready') await readBook(core);
  const book = await markedBook(core);
  const pace = createPacer(signal);
  const current: CurrentCard[] = [];
  for (const contact of book.contacts) {
    const entry = entryOf(book, contact);
    const { photo } = entry.card;
    const photoKey = photo && (await storedPhotoKey(core, photo));
    current.push({ ...entry, photoKey, contact });
    const pause = pace();
    if (pause) await pause;
  }
  return runPaced(compareCards(saved, current), { signal });
}
