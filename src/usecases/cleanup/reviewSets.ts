import { canDelete } from '../../domain/batches/planDelete';
import { createPersonFinder } from '../../domain/contact/personRef';
import type { Contact } from '../../domain/contact/types';
import { keepApart } from '../../domain/matching/differentPeople';
import { openItem, type OpenItem } from '../../domain/matching/openItem';
import type { ReviewItem } from '../../domain/matching/types';
import type { MergePlan } from '../../domain/merging/planMerge';
import type { Core } from '../../store/core';
import { readDifferentPairs } from './differentPeople';

export interface Turn {
  position: number;
  item: OpenItem;
}

/** Walks a scan's items without scanning again. Later items allow for earlier answers. */
export function reviewSets(core: Core, items: readonly ReviewItem[]) {
  const survivorIds = new Map<string, string>();

  function today(contactId: string): Contact | undefined {
    const contact = core.book.getState().byId.get(contactId);
    if (contact && canDelete(contact)) return contact;
    const survivorId = survivorIds.get(contactId);
    return survivorId === undefined ? undefined : today(survivorId);
  }

  return {
    /** The first item from this position on that still needs an answer. */
    async turnFrom(start: number): Promise<Turn | undefined> {
      const keptApart = keepApart(
        await readDifferentPairs(core),
        ({ id }: Contact) => id,
      );
      for (let position = start; position < items.length; position++) {
        const item = openItem(items[position], today, keptApart);
        if (item) return { position, item };
      }
      return undefined;
    },

    noteMerged({ step, survivor }: MergePlan) {
      const merged = createPersonFinder(core.book.getState().byId)(survivor);
      if (!merged) return;
      for (const { id } of step.contacts) survivorIds.set(id, merged.id);
      survivorIds.delete(merged.id);
    },
  };
}
