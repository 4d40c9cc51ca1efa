import { valueKey } from '../contact/fingerprint';
import { personName } from '../contact/names';
import type { Card } from '../contact/types';
import {
  birthdayOf,
  entriesOf,
  FORM_TEXTS,
  type ContactForm,
  type FormEntry,
  type FormRow,
} from './contactForm';

type SingleField = (typeof FORM_TEXTS)[number] | 'birthday';

const same = (a: unknown, b: unknown) => valueKey(a) === valueKey(b);

function changedFields(before: ContactForm, after: ContactForm) {
  const changes = new Map<SingleField, Card[SingleField]>();
  for (const field of FORM_TEXTS) {
    if (after[field] !== before[field])
      changes.set(field, after[field].trim() || undefined);
  }
  if (!same(after.birthday, before.birthday))
    changes.set('birthday', birthdayOf(after.birthday));
  return changes;
}

/** The cards that hold the value on show, else the first. A name is held whole. */
function holdersOf(field: SingleField, cards: readonly Card[]): Card[] {
  const held = (card: Card) =>
    field.endsWith('Name') ? personName(card) : card[field];
  const shown = cards.map(held).find(Boolean);
  return shown
    ? cards.filter(card => same(held(card), shown))
    : cards.slice(0, 1);
}

function editedEntries(
  list: 'phones' | 'emails',
  cards: readonly Card[],
  before: ContactForm,
  after: ContactForm,
): FormEntry[][] {
  const isUntouched = ({ was, ...entry }: FormRow) => same(was, entry);
  const typed = (row: FormRow): FormEntry[] => {
    if (isUntouched(row)) return [row];
    return row.value.trim() === ''
      ? []
      : [{ label: row.label, value: row.value.trim() }];
  };
  const held = cards.map(card => entriesOf(card)[list]);
  // Also a row that was edited here while another app removed it.
  const added = after[list].filter(
    row =>
      !isUntouched(row) && !held.flat().some(entry => same(entry, row.was)),
  );

  return held.map((entries, position) => {
    const rows = [...after[list]];
    const edited = entries.flatMap(entry => {
      const index = rows.findIndex(row => same(row.was, entry));
      if (index >= 0) return rows.splice(index, 1).flatMap(typed);
      return before[list].some(row => same(row.was, entry)) ? [] : [entry];
    });
    return position === 0 ? [...edited, ...added.flatMap(typed)] : edited;
  });
}

/**
 * Applies only what the user changed in the form to a contact's writable cards,
 * as they are now. An edit goes to the cards that hold the value, and a new
 * value to the first card.
 */
export function applyForm(
  cards: readonly Card[],
  before: ContactForm,
  after: ContactForm,
): Card[] {
  const changes = [...changedFields(before, after)];
  const phones = editedEntries('phones', cards, before, after);
  const emails = editedEntries('emails', cards, before, after);
  return cards.map((card, position) => ({
    ...card,
    ...Object.fromEntries(
      changes.filter(([field]) => holdersOf(field, cards).includes(card)),
    ),
    phones: phones[position].map(({ label, value }) => ({
      label,
      number: value,
    })),
    emails: emails[position].map(({ label, value }) => ({
      label,
      address: value,
    })),
  }));
}
