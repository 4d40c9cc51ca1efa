import type { Step } from '../batches/plan';
import type { Captions } from '../contact/noteCaptions';
import { refKeys, refName, type PersonRef } from '../contact/personRef';
import type { Card, Contact, ContactRecord, Container } from '../contact/types';
import { canBePrimary, choosePrimary, holdsWholeCards } from './choosePrimary';
import { mergeCards, type Merge } from './mergeCards';
import { nameFullness } from './mergeNames';

interface MergeSetting {
  containers: readonly Container[];
  notesAvailable: boolean;
}

/** One merge: the step that carries it out, and all that its preview tells. */
export interface MergePlan {
  step: Step;
  primary: Contact;
  card: Card;
  /** The account that will hold `card`. */
  home: Container;
  /** Finds the merged contact afterwards. */
  survivor: PersonRef;
  /** The records that `merge` counts by position. */
  sources: ContactRecord[];
  merge: Merge;
  /** Records of the other contacts that cannot be deleted. */
  readOnly: ContactRecord[];
  /** Records that stay, since they hold a value that only a note could keep. */
  keptForNote: ContactRecord[];
}

const isWritable = (record: ContactRecord) => !record.readOnly;

export const isPrivate = (account: Container) => account.type !== 'exchange';

/** Where all cards are on a SIM, any of them can give the new card its name. */
export function possiblePrimaries(
  contacts: readonly Contact[],
  containers: readonly Container[],
) {
  const housed = contacts.filter(contact => canBePrimary(contact, containers));
  return housed.length > 0 ? housed : contacts;
}

const fullestName = (contacts: readonly Contact[]) =>
  contacts.reduce((a, b) => (nameFullness(b) > nameFullness(a) ? b : a));

/** The primary's first writable record, passing over one that would show private details at work. */
function findTarget(
  primary: Contact,
  incoming: readonly ContactRecord[],
  containers: readonly Container[],
): { home: Container; record?: ContactRecord } | undefined {
  const homes = containers.filter(holdsWholeCards);
  const own = primary.records.filter(isWritable).flatMap(record => {
    const home = homes.find(({ id }) => id === record.containerId);
    return home ? { home, record } : [];
  });
  const targets =
    own.length > 0
      ? own
      : homes
          .sort((a, b) => Number(b.isDefault) - Number(a.isDefault))
          .map(home => ({ home }));
  const isDiscreet = ({ home }: { home: Container }) =>
    isPrivate(home) || incoming.every(one => one.containerId === home.id);
  return targets.find(isDiscreet) ?? targets.at(0);
}

/**
 * Folds the other contacts' writable records into one record of the primary.
 * Linked records that stay neither give values nor gain any. Undefined when no
 * account could hold the result.
 */
export function planMerge(
  contacts: readonly Contact[],
  { containers, notesAvailable }: MergeSetting,
  primary = choosePrimary(contacts, containers) ?? fullestName(contacts),
  captions?: Captions,
): MergePlan | undefined {
  const others = contacts.flatMap(one => (one === primary ? [] : one.records));
  const incoming = others.filter(isWritable);
  const target = findTarget(primary, incoming, containers);
  if (!target) return undefined;

  const { home, record } = target;
  const own = record ? [record] : primary.records.filter(isWritable);
  const sources = own.concat(incoming);
  const [first, ...rest] = sources.map(source => source.card);
  const merge = mergeCards(first, rest, captions);
  const card = notesAvailable ? merge.card : { ...merge.card, note: undefined };
  const keptForNote = notesAvailable
    ? []
    : merge.keptOnlyInNote.map(at => sources[at]).filter(one => one !== record);
  return {
    step: {
      contacts,
      writes: [
        record
          ? { type: 'update', record, card }
          : { type: 'create', containerId: home.id, card },
      ],
      deletes: sources.filter(
        one => one !== record && !keptForNote.includes(one),
      ),
      kept: keptForNote,
    },
    primary,
    card,
    home,
    survivor: {
      contactId: primary.id,
      recordIds: record ? [record.id] : [],
      name: refName(card),
      keys: refKeys(card),
    },
    sources,
    merge,
    readOnly: others.filter(other => other.readOnly),
    keptForNote,
  };
}

/** A merge that would leave every card on the phone is not worth running. */
export const removesACard = (plan?: MergePlan): plan is MergePlan =>
  plan !== undefined && plan.step.deletes.length > 0;
