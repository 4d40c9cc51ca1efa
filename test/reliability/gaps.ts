import fc from 'fast-check';
import type { StandInPhone } from '../../dev/standins/phone';
import { makeCard, type CardField } from '../../src/domain/contact/card';
import { createCore } from '../../src/store/core';

/** Something that a phone cannot store. */
export interface Gap {
  field?: CardField;
  /** Undefined when every account has the gap. */
  account?: 'cloud' | 'local' | 'work';
  /** Runs on a new phone, on each copy, and after each change from outside. */
  impose(phone: StandInPhone): Promise<unknown>;
  toString(): string;
}

export const noGap = fc.constant<Gap>({
  toString: () => 'no gap',
  async impose() {},
});

/** The account takes a write of the field without a word, and never holds it. */
export const droppedField = fc
  .record({
    account: fc.constantFrom('cloud', 'local', 'work'),
    field: fc.constantFrom(
      'phones',
      'jobTitle',
      'emails',
      'addresses',
      'note',
      'birthday',
      'photo',
    ),
  })
  .map(({ account, field }) => ({
    field,
    account,
    toString: () => `${account} drops ${field}`,
    async impose({ contacts, services }: StandInPhone) {
      const empty = makeCard()[field];
      contacts.dropFields(account, [field]);
      await services.addressBook.readAll(async records => {
        for (const { id, containerId, card } of records) {
          if (containerId !== contacts.accounts[account]) continue;
          if (JSON.stringify(card[field]) === JSON.stringify(empty)) continue;
          await contacts.edit(id, held => ({ ...held, [field]: empty }));
        }
      });
    },
  }));

/** The user has accepted that a deleted card takes its unseen note along. */
export const noNotes = fc.constant<Gap>({
  field: 'note',
  toString: () => 'no notes',
  async impose({ contacts, services }) {
    if (!contacts.settings.notesAvailable) return;
    await contacts.setNotesAvailable(false);
    await createCore(services).settings.change({ noteLossAccepted: true });
  },
});
