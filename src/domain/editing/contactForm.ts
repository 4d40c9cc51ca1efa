import { isExists } from 'date-fns';
import { z } from 'zod';
import { toAsciiDigits } from '../contact/normalize';
import type { Card, PartialDate } from '../contact/types';
import { dialString } from '../links/dialString';
import { mailAddress } from '../links/urls';

export const FORM_TEXTS = [
  'givenName',
  'familyName',
  'company',
  'jobTitle',
] as const;

const LEAP_YEAR = 2000;
const EARLIEST_YEAR = 1800;

const entry = z.object({ label: z.string(), value: z.string() });

/** `was` is the entry as the card had it. A row that the user added has none. */
const row = entry.extend({ was: entry.optional() });

const birthday = z.object({
  day: z.string(),
  month: z.string(),
  year: z.string(),
});

const form = z.object({
  givenName: z.string(),
  familyName: z.string(),
  company: z.string(),
  jobTitle: z.string(),
  phones: z.array(row),
  emails: z.array(row),
  birthday,
});

export type ContactForm = z.infer<typeof form>;
export type FormEntry = z.infer<typeof entry>;
export type FormRow = z.infer<typeof row>;

/** The messages of the form's issues: `edit.errors.<name>` in the locale files. */
export type FormError = 'phones' | 'emails' | 'day' | 'month' | 'year';

export const entriesOf = (card: Card) => ({
  phones: card.phones.map(({ label, number }): FormEntry => ({
    label,
    value: number,
  })),
  emails: card.emails.map(({ label, address }): FormEntry => ({
    label,
    value: address,
  })),
});

export function formOf(card: Card): ContactForm {
  const { phones, emails } = entriesOf(card);
  const { day = '', month = '', year = '' } = card.birthday ?? {};
  return {
    givenName: card.givenName ?? '',
    familyName: card.familyName ?? '',
    company: card.company ?? '',
    jobTitle: card.jobTitle ?? '',
    phones: phones.map(was => ({ ...was, was })),
    emails: emails.map(was => ({ ...was, was })),
    birthday: { day: `${day}`, month: `${month}`, year: `${year}` },
  };
}

export function birthdayOf(
  typed: ContactForm['birthday'],
): PartialDate | undefined {
  const [day, month, year] = [typed.day, typed.month, typed.year].map(part =>
    toAsciiDigits(part.trim()),
  );
  if (day + month + year === '') return undefined;
  return {
    month: Number(month),
    day: Number(day),
    ...(year !== '' && { year: Number(year) }),
  };
}

function birthdayFault(
  { year, month, day }: PartialDate,
  today: Date,
): FormError | undefined {
  if (month === 0) return 'month';
  if (
    year !== undefined &&
    !(
      Number.isInteger(year) &&
      year >= EARLIEST_YEAR &&
      year <= today.getFullYear()
    )
  )
    return 'year';
  return isExists(year ?? LEAP_YEAR, month - 1, day) ? undefined : 'day';
}

const IS_VALID = {
  phones: (value: string) => dialString(value) !== '',
  emails: (value: string) => mailAddress(value) === value,
};

/** Only what the user typed is checked: an odd value that the card already had may stay. */
export const contactFormSchema = (initial: ContactForm, today: Date) =>
  form.superRefine((values, context) => {
    const fault = (message: FormError, ...path: (string | number)[]) =>
      context.addIssue({ code: 'custom', message, path });
    for (const list of ['phones', 'emails'] as const) {
      values[list].forEach(({ value, was }, index) => {
        const typed = value === was?.value ? '' : value.trim();
        if (typed !== '' && !IS_VALID[list](typed))
          fault(list, list, index, 'value');
      });
    }
    const date = birthdayOf(values.birthday);
    const isTyped =
      JSON.stringify(date) !== JSON.stringify(birthdayOf(initial.birthday));
    const part = date && isTyped && birthdayFault(date, today);
    // The month is not typed, so its error brings the day's field into view.
    if (part) fault(part, 'birthday', part === 'year' ? 'year' : 'day');
  });
