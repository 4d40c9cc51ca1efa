import { cardKey, photoKey } from '../contact/fingerprint';
import type { ContactRecord } from '../contact/types';
import { missingValues } from '../merging/missingValues';
import { differsFrom, type Journal, type JournalStep } from './journal';
import { isStillThere, type Located } from './locate';
import { inheritedGroups } from './systemGroups';

/** A record to write as it was: over `now`, or afresh if there is none. */
export interface PutBack {
  before: ContactRecord;
  now?: ContactRecord;
  /** The account's own groups that the batch put it in. */
  joined?: string[];
}

/** What is left to do to undo a step. Once that is done, it comes out empty. */
export interface UndoStep {
  name: string;
  /** These only add to what is on the phone. */
  restores: PutBack[];
  reverts: PutBack[];
  removals: ContactRecord[];
  /** Records to revert or remove that have changed since, and sources that have lost a value. */
  edited: ContactRecord[];
  /** One of the records to revert or remove was recognized without its id. */
  guessed: boolean;
}

const isAsBefore = (before: ContactRecord, now: ContactRecord) =>
  cardKey(before.card) === cardKey(now.card) &&
  before.systemStarred === now.systemStarred;

const hasPhotoOf = ({ card: { photo } }: ContactRecord, now: ContactRecord) =>
  !photo || photoKey(photo) === photoKey(now.card.photo);

const holdsAllOf = (before: ContactRecord, now: ContactRecord) =>
  hasPhotoOf(before, now) && missingValues(before.card, now.card).length === 0;

/** `mergedSince` has the prints of the cards that later merges wrote or deleted. */
export function planUndoStep(
  { name, writes, deletes, kept = [] }: JournalStep,
  located: Located,
  mergedSince: ReadonlySet<string>,
): UndoStep {
  const undo: UndoStep = {
    name,
    restores: [],
    reverts: [],
    removals: [],
    edited: [],
    guessed: false,
  };
  for (const before of deletes) {
    const now = located.get(before.id);
    if (now && missingValues(before.card, now.card).length === 0) {
      if (hasPhotoOf(before, now)) continue;
      const { photo } = before.card;
      undo.reverts.push({
        before: { ...before, card: { ...now.card, photo } },
        now,
      });
      undo.edited.push(now);
      continue;
    }
    const isPartOfIt =
      now && !now.card.photo && !missingValues(now.card, before.card).length;
    undo.restores.push({ before, now: isPartOfIt ? now : undefined });
  }
  for (const { before, after, onlyMarks } of writes) {
    if (onlyMarks) continue;
    const now = located.get(after.id);
    if (!now || now.readOnly) {
      if (before) undo.restores.push({ before });
      continue;
    }
    const joined = before ? inheritedGroups(before, deletes) : [];
    if (before && joined.length === 0 && isAsBefore(before, now)) continue;
    if (before) undo.reverts.push({ before, now, joined });
    else undo.removals.push(now);
    // A merge can leave a card as it was, and yet the only one of its person.
    if (differsFrom(after, now) || mergedSince.has(after.print)) {
      undo.edited.push(now);
    }
    undo.guessed ||= now.id !== after.id;
  }
  if (undo.reverts.length + undo.removals.length > 0) {
    // The user may have finished the job by hand, and only the copy is left.
    for (const before of kept) {
      const now = located.get(before.id);
      if (!now || !isStillThere(before, located))
        undo.restores.push({ before });
      else if (!holdsAllOf(before, now)) undo.edited.push(now);
    }
  }
  return undo;
}

/** Today's ids of each set of linked records that the batch took apart. */
export function brokenLinks({ people, steps }: Journal, located: Located) {
  const deleted = new Set(
    steps.flatMap(step => step.deletes).map(({ id }) => id),
  );
  return people
    .filter(({ traces }) => traces.some(({ id }) => deleted.has(id)))
    .map(({ traces }) => traces.flatMap(({ id }) => located.get(id)?.id ?? []))
    .filter(ids => ids.length > 1);
}
