import type { Plan, Step } from '../../src/domain/batches/plan';
import { planMove } from '../../src/domain/batches/planMove';
import type { Marks } from '../../src/domain/contact/marks';
import type { Card, Contact } from '../../src/domain/contact/types';
import { mergeCards } from '../../src/domain/merging/mergeCards';
import type { Core } from '../../src/store/core';

export const everyone = (core: Core) => core.book.getState().contacts;

export const moving = (contact: Contact, targetId: string) =>
  planMove([contact], contact.containerId, targetId);

/** Merges the others into the first, whoever they are. */
export function merging([primary, ...others]: readonly Contact[]): Plan {
  const [record] = primary.records;
  const deletes = others.flatMap(contact => contact.records);
  const { card } = mergeCards(record.card, others);
  const writes = [{ type: 'update' as const, record, card }];
  return {
    kind: 'merge',
    steps: [{ contacts: [primary, ...others], writes, deletes }],
  };
}

export const adding = (
  card: Card,
  containerId: string,
  marks?: Marks,
): Step => ({
  contacts: [],
  writes: [{ type: 'create', containerId, card, marks }],
  deletes: [],
});
