import type { CardField } from '../contact/card';
import { cardKey } from '../contact/fingerprint';
import { displayName } from '../contact/names';
import type { Card, ContactRecord } from '../contact/types';
import { mergeCards } from '../merging/mergeCards';
import { missingValues } from '../merging/missingValues';
import { traceOf, type StepOutcome } from './journal';
import { onlyMarks, type Exception, type Step } from './plan';

export const stepName = ({ writes, contacts }: Step) =>
  displayName(writes[0]?.card ?? contacts[0]);

export const recordsOf = (step: Step) =>
  step.contacts.flatMap(contact => contact.records);

/** The part of a step that may run on today's records, if any, and why not the rest. */
export function admitStep(
  step: Step,
  today: ReadonlyMap<string, ContactRecord>,
): { admitted?: Step; exception?: Exception } {
  const name = stepName(step);
  const hasChanged = recordsOf(step).some(({ id, card }) => {
    const now = today.get(id);
    return !now || cardKey(now.card) !== cardKey(card);
  });
  if (hasChanged) return { exception: { name, reason: 'changed' } };

  const deletes = step.deletes
    .flatMap(({ id }) => today.get(id) ?? [])
    .filter(record => !record.readOnly);
  const writes = step.writes.map(write => {
    const record = write.type === 'update' && today.get(write.record.id);
    if (!record) return write;
    return {
      ...write,
      record,
      card: onlyMarks(write) ? record.card : write.card,
    };
  });
  return {
    admitted:
      writes.length + deletes.length > 0
        ? { ...step, writes, deletes }
        : undefined,
    exception:
      deletes.length < step.deletes.length
        ? { name, reason: 'readOnly' }
        : undefined,
  };
}

/** A written record, and the fields of its card that the account did not store. */
export interface ReadBack {
  record: ContactRecord;
  dropped: CardField[];
}

/** The dropped fields that deleting the source would lose for good. */
function lostWith(source: Card, { record, dropped }: ReadBack) {
  return dropped.filter(field =>
    field === 'note'
      ? mergeCards(record.card, [source]).noted.length > 0
      : missingValues(source, record.card).includes(field),
  );
}

/** Decides what a step may delete, now that its writes have been read back. */
export function judgeStep(step: Step, readBack: readonly ReadBack[]) {
  const dropped = [...new Set(readBack.flatMap(each => each.dropped))];
  const copies = readBack.filter((_, at) => step.writes[at].type === 'create');
  // An incomplete copy beside its source would only be a duplicate.
  const discarded = dropped.length > 0 && step.deletes.length > 0 ? copies : [];

  const exceptions: Exception[] = [];
  const deletedIds: string[] = [];
  for (const { id, card } of step.deletes) {
    const fields =
      discarded.length > 0
        ? dropped
        : [...new Set(readBack.flatMap(each => lostWith(card, each)))];
    if (fields.length === 0) deletedIds.push(id);
    else exceptions.push({ name: displayName(card), reason: 'kept', fields });
  }
  if (dropped.length > 0 && exceptions.length === 0) {
    const name = stepName(step);
    exceptions.push({ name, reason: 'incomplete', fields: dropped });
  }
  const outcome: StepOutcome = {
    written: readBack.map(each =>
      discarded.includes(each) ? null : traceOf(each.record),
    ),
    deletedIds,
    done: deletedIds.length === step.deletes.length,
  };
  const doomedIds = [...deletedIds, ...discarded.map(each => each.record.id)];
  return { outcome, doomedIds, exceptions };
}
