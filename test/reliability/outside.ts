import fc from 'fast-check';
import type { Card } from '../../src/domain/contact/types';
import { card } from '../support/people';
import { anyPick, choice, pick } from './choices';
import type { Handset } from './handset';
import type { Terms } from './oracle';
import { isAbout, tokensOf, type SeenRecord, type Sight } from './sight';
import {
  anyKind,
  anyName,
  anySketch,
  isPhone,
  isPhoto,
  tokensIn,
  type Mint,
} from './tokens';

export interface Surroundings {
  handset: Handset;
  sight: Sight;
  mint: Mint;
  /** The places of the records that a restore added just before a kill. */
  unread: string[];
}

const event = choice<Surroundings, Terms | void>();

async function rewrite(
  { handset, sight, unread }: Surroundings,
  which: number,
  change: (card: Card) => Card,
): Promise<Terms | void> {
  const record = pick(sight.records, which);
  if (!record) return;
  let overwritten: string[] = [];
  await handset.system.edit(record.id, held => {
    const changed = change(held);
    overwritten = record.tokens.filter(token =>
      isPhoto(token)
        ? changed.photo !== held.photo
        : !tokensIn(changed).includes(token),
    );
    return changed;
  });
  // The app never learnt its id, so the marks that it was to get stay in the backup.
  const isUnknown = !handset.isRunning() && unread.includes(record.place);
  return {
    removes: ({ what, of }) =>
      of ? isUnknown && of.includes(record.place) : overwritten.includes(what),
  };
}

const newValue = event(
  'newValue',
  { which: anyPick, kind: anyKind },
  (around, { which, kind }) =>
    rewrite(around, which, held => around.mint.withNew(held, kind)),
);

const rename = event(
  'rename',
  { which: anyPick, name: anyName },
  (around, { which, name }) => {
    const { givenName, familyName } = card(name);
    return rewrite(around, which, held => ({ ...held, givenName, familyName }));
  },
);

async function remove(
  { handset, sight }: Surroundings,
  record?: SeenRecord,
): Promise<Terms | void> {
  if (!record) return;
  const person = sight.people.find(one => one.records.includes(record))!;
  // Records that keep none of the person's numbers need not keep the star.
  const rest = tokensOf(person.records.filter(one => one !== record));
  await handset.system.remove([record.id]);
  return {
    removes: fact =>
      record.tokens.includes(fact.what) ||
      (!rest.some(isPhone) && isAbout(fact, person)),
  };
}

const deleteRecord = event(
  'deleteRecord',
  { which: anyPick },
  (around, { which }) => remove(around, pick(around.sight.records, which)),
);

/** The user finishes a merge or a move by hand. */
const deleteOriginal = event('deleteOriginal', {}, around => {
  const { records } = around.sight;
  const isCopied = (one: SeenRecord) =>
    records.some(
      other => other !== one && one.tokens.every(t => other.tokens.includes(t)),
    );
  const fullestFirst = records
    .filter(isCopied)
    .sort((a, b) => b.tokens.length - a.tokens.length);
  return remove(around, fullestFirst.at(0));
});

const addRecord = event(
  'addRecord',
  { sketch: anySketch },
  async ({ handset, mint }, { sketch }) => {
    await handset.system.add([mint.record(sketch)]);
  },
);

const changeIds = event('changeIds', {}, ({ handset }) =>
  handset.system.changeIds(),
);

const limitAccess = event('limitAccess', {}, async ({ handset }) => {
  if (handset.platform !== 'ios') return;
  await handset.system.setAccess('limited');
  await handset.attempt(handset.open);
  await handset.system.setAccess('granted');
});

/** What other apps, a sync and the system do to the address book. */
export const anyOutsideEvent = fc.oneof(
  { arbitrary: changeIds, weight: 4 },
  { arbitrary: newValue, weight: 3 },
  { arbitrary: deleteOriginal, weight: 3 },
  rename,
  deleteRecord,
  addRecord,
  limitAccess,
);
