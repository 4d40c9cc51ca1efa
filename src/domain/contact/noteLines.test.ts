import fc from 'fast-check';
import { cardArbitrary } from '../../../test/support/cardArbitrary';
import { makeCard } from './card';
import { noteLine, withNoteLines } from './noteLines';

test.each([
  ['jobTitle', 'Chef', 'Job title: Chef'],
  ['birthday', { month: 5, day: 9 }, 'Birthday: --05-09'],
  ['phones', { label: 'Boat', number: '123' }, 'Phone (Boat): 123'],
  [
    'calendarBirthday',
    { calendar: 'hebrew', year: 5744, month: 6, day: 2 },
    'Birthday (hebrew): 5744-06-02',
  ],
])('%s reads as a line', (field, value, line) => {
  expect(noteLine(field, value)).toBe(line);
});

test('a line that is only the start of another is still added', () => {
  const card = makeCard({ note: 'Company: Acme Ltd' });
  expect(withNoteLines(card, ['Company: Acme']).note).toBe(
    'Company: Acme Ltd\nCompany: Acme',
  );
});

test.each([
  ['Empresa: Acme', 'Company: Acme'],
  ['Teléfono (Boat: aft): 123', 'Telefon (Boat: aft): 123'],
  ['Phonetic company: Akumi', 'Firma (phonetisch): Akumi'],
  ['Kind: company', 'Als Firma geführt'],
])('"%s" already says "%s"', (held, line) => {
  const card = makeCard({ note: `Tea\n${held}\nCoffee` });
  expect(withNoteLines(card, [line])).toBe(card);
});

test.each([
  ['Departamento: Sales', 'Job title: Sales'],
  ['Wife: Ana', 'Other name: Ana'],
  ['Empresa', 'Company'],
])('"%s" does not say "%s"', (note, line) => {
  expect(withNoteLines(makeCard({ note }), [line]).note).toBe(
    `${note}\n${line}`,
  );
});

test('the note keeps its text, gains each line, and never repeats one', () => {
  fc.assert(
    fc.property(cardArbitrary, card => {
      const lines = card.addresses.map(a => noteLine('addresses', a));
      const once = withNoteLines(card, lines);
      expect((once.note ?? '').startsWith(card.note ?? '')).toBe(true);
      for (const line of lines) expect(once.note).toContain(line);
      expect(withNoteLines(once, lines)).toBe(once);
    }),
  );
});
