import { makeCard } from '../contact/card';
import { applyFilters, countValues } from './filters';

const book = [
  {
    givenName: 'Ana',
    company: 'Acme',
    jobTitle: 'Chef',
    birthday: { month: 3, day: 20 },
  },
  { givenName: 'Bob', company: ' ACME ', birthday: { month: 2, day: 29 } },
  {
    givenName: 'Cy',
    company: 'Abbey',
    jobTitle: 'chef',
    birthday: { month: 3, day: 21 },
  },
  { givenName: 'Di', birthday: { month: 2, day: 18 } },
  { givenName: 'Ed', company: ' ', birthday: { month: 2, day: 17 } },
].map(makeCard);

const created = {
  Ana: '2027-02-18T00:00',
  Bob: '2027-02-12T00:00',
  Cy: '2027-02-11T23:59',
  Di: '2026-06-01T12:00',
};

const namesPassing = filters =>
  applyFilters(book, filters, {
    now: new Date('2027-02-18T15:00'),
    createdAt: ({ givenName }) =>
      created[givenName] && Date.parse(created[givenName]),
  })
    .map(card => card.givenName)
    .join(' ');

test.each([
  [{}, 'Ana Bob Cy Di Ed'],
  [{ company: 'Acme' }, 'Ana Bob'],
  [{ jobTitle: 'Chef' }, 'Ana Cy'],
  [{ upcomingBirthday: true }, 'Di Bob Ana'],
  [{ created: 'today' }, 'Ana'],
  [{ created: 'week' }, 'Ana Bob'],
  [{ created: 'quarter' }, 'Ana Bob Cy'],
  [{ created: 'year' }, 'Ana Bob Cy Di'],
  [{ company: 'Acme', upcomingBirthday: true, created: 'month' }, 'Bob Ana'],
  [{ company: 'Abbey', jobTitle: 'Chef', upcomingBirthday: true }, ''],
])('%j leaves "%s"', (filters, names) => {
  expect(namesPassing(filters)).toBe(names);
});

test('values are counted across spellings, the commonest first', () => {
  expect(countValues(book, 'company')).toEqual([
    { key: 'acme', value: 'Acme', count: 2 },
    { key: 'abbey', value: 'Abbey', count: 1 },
  ]);
});
