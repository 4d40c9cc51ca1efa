import { pairOff } from '../changes/pairOff';
import { refKeys, refName } from '../contact/personRef';
import type { ContactRecord, Container } from '../contact/types';
import { missingValues } from '../merging/missingValues';
import {
  differsFrom,
  traceOf,
  writtenBy,
  type Journal,
  type JournalStep,
  type StepOutcome,
  type Trace,
} from './journal';

/** Today's records, by the ids that a journal knows them under. */
export type Located = Map<string, ContactRecord>;

interface Sought extends Trace {
  /** How it reads if an undo has already put it back. */
  formerPrint?: string;
  /** `planned` may never have been made. Neither has been anywhere else since. */
  fate?: 'deleted' | 'planned';
  /** It was never read back, so its account may have dropped every phone and email. */
  isUnread?: boolean;
  /** The records that were merged into it. */
  sources?: readonly ContactRecord[];
}

const prints = ({ print, formerPrint }: Sought) =>
  formerPrint ? [formerPrint, print] : [print];

const likenesses = ({ name, keys, isUnread }: Sought) =>
  (keys.length === 0 || isUnread ? [...keys, ''] : keys).map(
    key => `${name}\n${key}`,
  );

const within = (scope: string, keys: string[]) =>
  keys.map(key => `${scope}\n${key}`);

// An id alone proves nothing: Android numbers its records afresh after a reset.
const keptItsId = (one: Sought, { containerId, card }: ContactRecord) =>
  containerId === one.containerId &&
  (refName(card) === one.name ||
    refKeys(card).some(key => one.keys.includes(key)));

/** How a record is recognized under another id. */
const SUREST_FIRST: ((one: Sought) => string[])[] = [
  one => within(one.containerId, prints(one)),
  one =>
    one.fate === 'deleted' ? [] : within(one.containerId, likenesses(one)),
  one => (one.fate ? [] : prints(one)),
  one => (one.fate ? [] : likenesses(one)),
  one => within(one.containerId, likenesses(one)),
];

/** Where a record can be put back: its own account, or the default if that is gone. */
export const homeOf = (id: string, containers: readonly Container[]) =>
  (
    containers.find(each => each.id === id && !each.readOnly) ??
    containers.find(each => each.isDefault)
  )?.id ?? id;

/** Untouched namesakes come first, so that none is taken for a record of the batch. */
export function* soughtIn(journal: Journal, containers: readonly Container[]) {
  const untouched = new Map(
    journal.people.flatMap(({ traces }) => traces.map(t => [t.id, t] as const)),
  );
  const touched: Sought[] = [];
  function addWrites({ writes, deletes }: JournalStep, isUnread: boolean) {
    for (const { before, after } of writes) {
      const formerPrint = before && traceOf(before).print;
      const fate = isUnread && !before ? 'planned' : undefined;
      const sources = before && deletes;
      // With the spread first, V8 would give each copy a hidden class of its own.
      touched.push({ formerPrint, fate, isUnread, sources, ...after });
    }
  }
  for (const step of journal.steps) {
    for (const record of step.deletes) {
      const containerId = homeOf(record.containerId, containers);
      touched.push({ ...traceOf(record), containerId, fate: 'deleted' });
    }
    addWrites(step, false);
    yield;
  }
  for (const step of journal.pending) addWrites(step, true);
  for (const { id } of touched) untouched.delete(id);
  return [...untouched.values(), ...touched];
}

/** A merge never deletes its survivor, so a lone card that could be either is not the source. */
function reclaim(survivor: Sought, located: Located) {
  for (const source of survivor.sources ?? []) {
    const record = located.get(source.id);
    if (!record || record.id === source.id) continue;
    const { containerId, name, print } = traceOf(record);
    const mayLackFields =
      survivor.isUnread &&
      name === survivor.name &&
      print !== traceOf(source).print;
    if (containerId !== survivor.containerId) continue;
    if (print !== survivor.print && !mayLackFields) continue;
    located.delete(source.id);
    located.set(survivor.id, record);
    return;
  }
}

/** Finds each sought record among the candidates, none of them twice. */
export function* locate(
  sought: readonly Sought[],
  candidates: Iterable<ContactRecord>,
): Generator<void, Located> {
  const unclaimed = new Map<string, ContactRecord>();
  for (const record of candidates) unclaimed.set(record.id, record);
  const located: Located = new Map();
  const astray: Sought[] = [];
  for (const one of sought) {
    const record = unclaimed.get(one.id);
    if (record && keptItsId(one, record)) {
      located.set(one.id, record);
      unclaimed.delete(one.id);
    } else astray.push(one);
    yield;
  }

  const traced = [];
  for (const record of unclaimed.values()) {
    traced.push({ ...traceOf(record), record });
    yield;
  }
  const { pairs, deleted: unfound } = yield* pairOff(
    astray,
    traced,
    SUREST_FIRST,
  );
  for (const [{ id }, { record }] of pairs) {
    located.set(id, record);
    unclaimed.delete(record.id);
  }
  // A card without a phone or email has only its id left once it is renamed.
  for (const { id, containerId, keys, fate } of unfound) {
    if (keys.length > 0 || fate === 'deleted') continue;
    const record = unclaimed.get(id);
    if (record?.containerId === containerId) located.set(id, record);
  }
  for (const one of unfound) if (!located.has(one.id)) reclaim(one, located);
  return located;
}

/** Under another id, a card that lacks some of its values may be a namesake's. */
export function isStillThere({ id, card }: ContactRecord, located: Located) {
  const now = located.get(id);
  return !!now && (now.id === id || missingValues(card, now.card).length === 0);
}

function outcomeOf(
  step: JournalStep,
  located: Located,
  usedIds: ReadonlySet<string>,
): StepOutcome {
  const deletedIds = step.deletes
    .filter(record => !isStillThere(record, located))
    .map(record => record.id);
  const written = step.writes.map(({ before, after, onlyMarks }) => {
    const now = located.get(after.id);
    // A record that cannot be seen may have been overwritten.
    if (!now) return before ? after : null;
    // The planned print stays, so that an edit since the interruption shows as one.
    // A photo that was never read back cannot be told from a later one.
    const photoPrint = after.photoPrint ?? (now.card.photo && 'unread');
    const seen = { ...after, keys: refKeys(now.card), photoPrint };
    if (!before) return usedIds.has(now.id) ? seen : { ...seen, id: now.id };
    const isWritten =
      onlyMarks ||
      deletedIds.length > 0 ||
      differsFrom(traceOf(before), now) ||
      before.systemStarred !== now.systemStarred ||
      before.systemGroups?.length !== now.systemGroups?.length;
    return isWritten ? seen : null;
  });
  const done =
    written.every(Boolean) && deletedIds.length === step.deletes.length;
  return { written, deletedIds, done };
}

/** How far the interrupted steps got, judged by what is on the phone. */
export function pendingOutcomes(journal: Journal, located: Located) {
  // Within a journal an id means one record, even if the phone has reused it.
  const usedIds = new Set(
    [
      ...journal.people.flatMap(person => person.traces),
      ...journal.steps.flatMap(writtenBy),
    ].map(trace => trace.id),
  );
  return journal.pending.map(step => outcomeOf(step, located, usedIds));
}
