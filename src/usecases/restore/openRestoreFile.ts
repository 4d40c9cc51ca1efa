import type { Marks } from '../../domain/contact/marks';
import {
  PHOTO_IN_FILE,
  type FileCard,
  type RestorePurpose,
} from '../../domain/restore/types';
import type { ReadEntry } from '../../domain/vcard/types';
import { asGroupName } from '../../repositories/groups';
import type { JobOptions } from '../../services/pacing';
import type { NamedFile } from '../../services/Sharing';
import type { Core } from '../../store/core';
import { readVCardFile } from '../vcardFiles/readVCardFile';
import { photoKeyOf } from '../photoKeys';

export interface RestoreSource {
  file: NamedFile;
  purpose: RestorePurpose;
  /** Only the cards at these positions. */
  positions?: number[];
}

export interface RestoreFile {
  path: string;
  cards: FileCard[];
  cutOff: boolean;
  /** The group that everyone joins, when the file is imported as one. */
  groupName?: string;
}

const NO_LINES: readonly string[] = [];

const groupNamesOf = (marks?: Marks) =>
  (marks?.groups ?? []).map(({ name }) => asGroupName(name)).filter(Boolean);

const groupsNamed = (names: string[]) =>
  [...new Set(names)].map(name => ({ name }));

function fitted(core: Core, entry: ReadEntry, keepsNotes: boolean): FileCard {
  const { card, marks, accounts, position, notices } = entry;
  const { photo, note: typed } = card;
  const fit = core.services.addressBook.fit(
    photo ? { ...card, photo: PHOTO_IN_FILE } : card,
  );
  const gainsLines = keepsNotes && fit.note !== typed;
  const isGained = (line: string) => line !== '' && !typed?.includes(line);
  return {
    card: keepsNotes ? fit : { ...fit, note: undefined },
    marks: marks && { ...marks, groups: groupsNamed(groupNamesOf(marks)) },
    accounts,
    position,
    notices,
    photoKey: photo?.kind === 'inline' ? photoKeyOf(photo.base64) : undefined,
    noteLines:
      (gainsLines && fit.note?.split('\n').filter(isGained)) || NO_LINES,
    losesNote: !keepsNotes && fit.note !== undefined,
  };
}

/** The group is the one that every card names, else the file's name. */
function asGroup(cards: FileCard[], fileName: string) {
  const groupName =
    groupNamesOf(cards[0]?.marks).find(name =>
      cards.every(({ marks }) => groupNamesOf(marks).includes(name)),
    ) ||
    asGroupName(fileName.replace(/\.(vcf|vcard)$/i, '')) ||
    asGroupName(fileName);
  return {
    groupName,
    // Someone else's stars and accounts mean nothing on this phone.
    cards: cards.map(card => ({
      ...card,
      accounts: undefined,
      marks: { groups: groupsNamed([groupName, ...groupNamesOf(card.marks)]) },
    })),
  };
}

/** Reads the cards for a preview. Their photos stay in the file. */
export async function openRestoreFile(
  core: Core,
  { file, purpose, positions }: RestoreSource,
  job: JobOptions = {},
): Promise<RestoreFile> {
  const { addressBook, files } = core.services;
  const keepsNotes = await addressBook.canAccessNotes();
  const wanted = positions && new Set(positions);
  const cards: FileCard[] = [];
  const { cutOff } = await readVCardFile(files, file.path, {
    ...job,
    onEntries(entries) {
      for (const entry of entries) {
        if (wanted && !wanted.has(entry.position)) continue;
        cards.push(fitted(core, entry, keepsNotes));
      }
    },
  });
  return {
    path: file.path,
    cutOff,
    ...(purpose === 'group' ? asGroup(cards, file.name) : { cards }),
  };
}

/** Removes a picked or downloaded copy, once no restore reads it. A backup stays. */
export async function discardCopy(core: Core, { path }: NamedFile) {
  const { files } = core.services;
  if (!path.startsWith(`${files.cacheDir}/`)) return;
  // If this fails, the system clears the cache in its own time.
  await core.writeLock.runExclusive(() => files.remove(path)).catch(() => {});
}
