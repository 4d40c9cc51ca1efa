import {
  differsFrom,
  formerRecords,
  refToTrace,
  writtenBy,
  type Journal,
  type JournalStep,
  type Person,
  type Trace,
} from '../../domain/batches/journal';
import type { Located } from '../../domain/batches/locate';
import { valueKey } from '../../domain/contact/fingerprint';
import { uniteMarks, type Marks } from '../../domain/contact/marks';
import type { Contact } from '../../domain/contact/types';
import { mapPaced } from '../../services/pacing';
import type { Core } from '../../store/core';
import { followPeople } from '../marks/followPeople';
import { readMarks } from '../marks/readMarks';
import { writeMarks, type MarkedRef } from '../marks/writeMarks';

/** Under limited access, a record that seems to be deleted may only be hidden. */
const seesAll = (core: Core) => core.book.getState().access === 'granted';

/** Collects the marks that some records' contacts are to get. */
function createAllotment(core: Core, located: Located) {
  const { byId, contacts } = core.book.getState();
  // A record's own contact id is out of date once the system has linked it anew.
  const byRecord = new Map<string, Contact>();
  for (const contact of contacts) {
    for (const { id } of contact.records) byRecord.set(id, contact);
  }
  const allotted = new Map<Contact, Marks[]>();
  const hidden: MarkedRef[] = [];
  const resetIds = new Set<string | undefined>();

  function holdersOf(records: readonly { id: string }[]) {
    return records.flatMap(({ id }) => {
      const record = located.get(id);
      const contact = record && byRecord.get(record.id);
      if (!contact) return [];
      if (!allotted.has(contact)) allotted.set(contact, []);
      return contact;
    });
  }

  return {
    /** The first of the records that is on the phone gets the marks. */
    give(records: readonly Trace[], marks?: Marks) {
      const [holder] = holdersOf(records);
      if (!marks) return;
      if (holder) allotted.get(holder)?.push(marks);
      else if (records.length > 0 && !seesAll(core)) {
        hidden.push({ ref: refToTrace(records[0]), marks });
      }
    },

    /** These records' contacts keep no marks but those that they are given. */
    reset(records: readonly { id: string }[]) {
      holdersOf(records);
      for (const { id } of records) resetIds.add(located.get(id)?.id);
    },

    async write(people: readonly Person[]) {
      const marksOf = await readMarks(core);
      const changes = await mapPaced(allotted, ([contact, all]) => {
        const own = marksOf(contact.id);
        // The system may have linked it to someone else's record, whose marks stay.
        const isReset = contact.records.every(({ id }) => resetIds.has(id));
        const marks = uniteMarks(isReset ? all : [...all, own]);
        marks.firstSeenAt ??= own.firstSeenAt;
        return valueKey(marks) === valueKey(own) ? [] : { contact, marks };
      });
      const add = changes.flat();
      const isGone = (id: string) => seesAll(core) && !byId.has(id);
      const clear = [
        ...add.map(({ contact }) => contact.id),
        ...people.map(person => person.contactId).filter(isGone),
      ];
      if (clear.length + hidden.length > 0) {
        await writeMarks(core, { add, hidden, clear });
      }
      // Marks that stay must learn their card's new details before its id can change.
      await followPeople(core, byId, false);
    },
  };
}

const ownersIn = ({ people }: Journal) =>
  new Map(people.flatMap(p => p.traces.map(({ id }) => [id, p] as const)));

const marksAddedBy = (step: JournalStep) =>
  step.writes.flatMap(write => write.marks ?? []);

/**
 * Puts everyone's marks where the batch leaves them. That includes namesakes: after
 * a kill, a deleted card's star may have followed its name to one of them.
 */
export async function passMarks(core: Core, journal: Journal, found: Located) {
  const { give, reset, write } = createAllotment(core, found);
  const owners = ownersIn(journal);
  const deletedBy = new Map<string, JournalStep>();
  for (const step of journal.steps) {
    for (const { id } of step.deletes) deletedBy.set(id, step);
  }
  const stepOf = ({ traces }: Person) =>
    traces.flatMap(({ id }) => deletedBy.get(id) ?? []).at(0);

  // A survivor's own marks go first, since the first one's choices win.
  for (const person of journal.people) {
    if (seesAll(core)) reset(person.traces);
    if (!stepOf(person)) give(person.traces, person.marks);
  }
  for (const person of journal.people) {
    const step = stepOf(person);
    if (!step) continue;
    const { traces, marks } = person;
    const written = writtenBy(step);
    const linked = written.flatMap(({ id }) => owners.get(id)?.traces ?? []);
    give([...written, ...traces, ...linked], marks);
    // A source that stayed keeps them too.
    const stayed = traces.filter(one =>
      step.kept?.some(({ id }) => id === one.id),
    );
    give(stayed, marks);
  }
  for (const step of journal.steps) {
    for (const { after, marks } of step.writes) give([after], marks);
  }
  await write(journal.people);
}

function onlyLooksAlike(trace: Trace, located: Located) {
  const now = located.get(trace.id);
  return !!now && now.id !== trace.id && differsFrom(trace, now);
}

function beyond(known: Marks, { favorite, groups }: Marks): Marks {
  return {
    favorite: known.favorite ? undefined : favorite,
    groups: groups.filter(({ id, name }) =>
      known.groups.every(each => each.id !== id && each.name.trim() !== name),
    ),
  };
}

/**
 * Gives the people of a batch the marks that they had, and any that they got since.
 * `found` is where its records were before the undo, and `putBack` where they are.
 */
export async function returnMarks(
  core: Core,
  journal: Journal,
  found: Located,
  putBack: Located,
) {
  const { give, reset, write } = createAllotment(core, putBack);
  const marksOf = await readMarks(core);
  const exists = ({ id, name }: Marks['groups'][number]) =>
    core.groups
      .getState()
      .some(group => group.id === id || group.name === name);
  const owners = ownersIn(journal);
  const peopleOf = (step: JournalStep) => [
    ...new Set(formerRecords(step).flatMap(({ id }) => owners.get(id) ?? [])),
  ];
  // Undo takes marks off without asking, so never off a card that only looks alike.
  const isSure = ({ onlyMarks, after }: JournalStep['writes'][number]) =>
    !onlyMarks || !onlyLooksAlike(after, found);
  const touched = await mapPaced(journal.steps, step => {
    const people = peopleOf(step);
    const records = people.flatMap(person => person.traces);
    // A source that stayed passed nothing on.
    const givers = peopleOf({ ...step, kept: [] });
    const known = [...givers.map(p => p.marks), ...marksAddedBy(step)];
    const contactOf = ({ id }: { id: string }) =>
      found.get(id)?.contactId ?? '';
    const written = writtenBy({ ...step, writes: step.writes.filter(isSure) });
    const writtenIds = written.map(contactOf);
    const current = writtenIds.map(marksOf);
    reset(written);
    reset(
      records.filter(
        one => found.has(one.id) && writtenIds.includes(contactOf(one)),
      ),
    );
    for (const { traces, marks } of people) {
      // A group that was deleted since stays deleted, unless it is back under its name.
      const groups = marks.groups.filter(exists);
      const surest = traces.filter(trace => !onlyLooksAlike(trace, putBack));
      give([...surest, ...traces], { ...marks, groups });
    }
    give(records, beyond(uniteMarks(known), uniteMarks(current)));
    return people;
  });
  await write(touched.flat());
  await removeGroupsMadeBy(core, journal);
}

function removeGroupsMadeBy(core: Core, { steps, groupIds }: Journal) {
  const named = steps.flatMap(marksAddedBy).flatMap(marks => marks.groups);
  const names = new Set(named.map(group => group.name.trim()));
  return core.groups.update(groups => {
    const kept = groups.filter(
      ({ id, name, members }) =>
        members.length > 0 || groupIds.includes(id) || !names.has(name),
    );
    return kept.length < groups.length ? kept : groups;
  });
}
