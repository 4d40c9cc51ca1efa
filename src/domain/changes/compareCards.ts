import {
  LIST_FIELDS,
  makeCard,
  SINGLE_FIELDS,
  type CardField,
} from '../contact/card';
import { cardKey, valueKey } from '../contact/fingerprint';
import { refKeys, refName } from '../contact/personRef';
import type { Card } from '../contact/types';
import type { CardEntry } from '../vcard/types';
import { pairOff } from './pairOff';

/** A contact in a backup or on the phone. */
export interface Version extends CardEntry {
  /** Stands for the photo, which is too large to hold for everyone. */
  photoKey?: string;
}

/** `was` and `now` hold only the values of the field that differ. */
interface FieldChange {
  field: CardField;
  was: Card;
  now: Card;
}

/** Where a contact is kept and how it is marked, in a form that can be compared. */
export const placementOf = ({ marks, accounts = [] }: Version) => ({
  starred: marks?.favorite !== undefined,
  groups: (marks?.groups ?? []).map(group => group.name).sort(),
  accounts: accounts.map(account => account.name).sort(),
});

function without<Value>(values: readonly Value[], others: readonly Value[]) {
  const known = new Set(others.map(valueKey));
  return values.filter(value => !known.has(valueKey(value)));
}

export function fieldChanges(was: Version, now: Version): FieldChange[] {
  const change = (field: CardField, before: unknown, after: unknown) => ({
    field,
    was: makeCard({ [field]: before }),
    now: makeCard({ [field]: after }),
  });
  const differs = (field: CardField) =>
    field === 'photo'
      ? was.photoKey !== now.photoKey
      : valueKey(was.card[field]) !== valueKey(now.card[field]);

  return [
    ...SINGLE_FIELDS.filter(differs).map(field =>
      change(field, was.card[field], now.card[field]),
    ),
    ...LIST_FIELDS.filter(differs).map(field => {
      const [before, after] = [was.card[field], now.card[field]];
      const gone = without<object>(before, after);
      const added = without<object>(after, before);
      const isOnlyRearranged = gone.length + added.length === 0;
      return isOnlyRearranged
        ? change(field, before, after)
        : change(field, gone, added);
    }),
  ];
}

function versionKey(version: Version) {
  const { card, photoKey } = version;
  return (
    cardKey(card.photo ? { ...card, photo: undefined } : card) +
    JSON.stringify([photoKey, placementOf(version)])
  );
}

interface Comparison<Saved, Current> {
  deleted: readonly Saved[];
  changed: readonly { was: Saved; now: Current }[];
  added: readonly Current[];
}

/**
 * Who was deleted, changed or added since a backup, in steps. A file holds no
 * ids, so people are paired by their details, the strongest evidence first.
 */
export function* compareCards<Saved extends Version, Current extends Version>(
  saved: readonly Saved[],
  current: readonly Current[],
): Generator<void, Comparison<Saved, Current>> {
  const unlike = yield* pairOff(saved, current, [
    (version: Version) => [versionKey(version)],
  ]);
  const { pairs, deleted, added } = yield* pairOff(
    unlike.deleted,
    unlike.added,
    [
      ({ card }: Version) =>
        refKeys(card).map(key => `${refName(card)}\n${key}`),
      ({ card }) => [refName(card)].filter(Boolean),
      // Renamed. One shared number would not do: it may be a family's landline.
      ({ card }) => [refKeys(card).sort().join()].filter(Boolean),
    ],
  );
  return { deleted, changed: pairs.map(([was, now]) => ({ was, now })), added };
}
