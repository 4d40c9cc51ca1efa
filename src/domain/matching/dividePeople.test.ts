import { finish, numbered } from '../../../test/support/matching';
import { card } from '../../../test/support/people';
import { isClear, scanContacts } from './scanContacts';

const itemsOf = (...cards) =>
  finish(scanContacts(numbered(cards), [], [])).items;
const clearGroups = (...cards) =>
  itemsOf(...cards)
    .filter(isClear)
    .map(item => [...item.contactIds].sort().join());

const mobile = { mobile: '+34 600 111 222' };
const otherMobile = { mobile: '+34 600 333 444' };
const email = { email: 'us@x.example' };
const home = { label: 'home', number: '911 555 666' };
const landline = { phones: [home] };
const landlineAnd = ({ mobile: number }) => ({
  phones: [home, { label: 'mobile', number }],
});
const mobiles = (...numbers) => ({
  phones: numbers.map(number => ({ label: 'mobile', number })),
});
const born = (year?) => ({ birthday: { month: 5, day: 9, year } });

test.each([
  ['Ana Ruiz', mobile, 'A Ruiz', { mobile: '600111222' }],
  ['Ana Ruiz', landline, 'A. Ruiz', landline],
  ['Ana Ruiz', email, 'Ana R.', email],
  ['Ana Ruiz', email, 'Ana', email],
  ['Ana Ruiz', email, 'Ana Ruiz Gómez', email],
  ['Ana Ruiz', email, 'Ana Riuz', email],
  ['Ana Ruiz', email, 'Ruiz Ana', email],
  ['Ana Ruiz', email, '', email],
  ['Ana Ruiz', email, '', { ...email, givenName: 'A. Ruiz' }],
  ['Ana Ruiz', { ...mobile, middleName: 'Eva' }, 'Ruiz Ana', mobile],
  ['Ana Ruiz', mobile, 'ana ruíz', email],
  ['Jean-Luc Roy', {}, 'Jean Luc Roy', {}],
  ['Bob Hale Jr.', {}, 'Bob Hale Jnr', {}],
  ['Ana Ruiz', born(), 'Ana Ruiz', born(1980)],
  [
    'Ana Ruiz',
    { ...mobile, ...email },
    'Ana Ruiz',
    { ...otherMobile, ...email },
  ],
  ['Jon Smith', mobile, 'John Smith', mobile],
  ['Jhon Smith', mobile, 'John Smith', mobile],
  ['Sara Smith', mobile, 'Sarah Smith', mobile],
  ['Mike', mobile, 'Mike', mobile],
  ['Robert Hale', mobile, 'Robert Hale Jr.', mobile],
  ['太郎 山田', email, '山田太郎', email],
  ['', { ...landline, company: 'Acme' }, '', { ...landline, company: 'ACME' }],
])('"%s" %j and "%s" %j are one person', (a, ofA, b, ofB) => {
  expect(itemsOf(card(a, ofA), card(b, ofB))).toMatchObject([
    { contactIds: ['0', '1'], doubts: [] },
  ]);
});

test.each([
  ['Mama', {}, 'Papa', {}, 'similarNameOnly'],
  ['Mama', mobile, 'Papa', mobile, 'differentNames'],
  ['Bob', mobile, 'Bob', otherMobile, 'differentMobiles'],
  ['Ada Twin', landline, 'Ben Twin', landline, 'differentNames'],
  ['Mark Roman', {}, 'Mary Roman', {}, 'similarNameOnly'],
  ['Mark Roman', mobile, 'Mary Roman', mobile, 'differentNames'],
  ['Mark Roman', email, 'Mary Roman', email, 'differentNames'],
  ['Julio Paz', mobile, 'Julia Paz', mobile, 'differentNames'],
  ['Paul Paz', mobile, 'Paula Paz', mobile, 'differentNames'],
  ['Christian Paz', mobile, 'Christina Paz', mobile, 'differentNames'],
  ['Tim Paz', mobile, 'Tom Paz', mobile, 'differentNames'],
  ['А Иванов', landline, 'Анна Иванова', landline, 'differentNames'],
  ['Mike', mobile, 'Mike', email, 'partialNameOnly'],
  ['J Smith', mobile, 'J Smith', email, 'partialNameOnly'],
  ['Jon Smith', landline, 'John Smith', landline, 'differentNames'],
  ['Jon Smith', email, 'John Smith', email, 'differentNames'],
  [
    'Jon Smith',
    mobiles('600111222', '600333444'),
    'John Smith',
    mobiles('600111222', '600555666'),
    'differentNames differentMobiles',
  ],
  [
    'Robert Hale',
    { ...mobile, nameSuffix: 'Sr.' },
    'Robert Hale',
    { ...mobile, nameSuffix: 'Jr.' },
    'differentSuffixes',
  ],
  ['Robert Hale Sr.', mobile, 'Robert Hale Jr.', mobile, 'differentSuffixes'],
  ['Robert Hale', landline, 'Robert Hale Jr.', landline, 'differentSuffixes'],
  [
    'Robert Hale',
    landlineAnd(mobile),
    'Robert Hale',
    landlineAnd(otherMobile),
    'differentMobiles',
  ],
  [
    'Robert Hale',
    { ...mobile, ...born(1950) },
    'Robert Hale',
    { ...mobile, ...born(1980) },
    'differentBirthdays',
  ],
  [
    'Robert Hale',
    { middleName: 'A.' },
    'Robert Hale',
    { middleName: 'Bo' },
    'differentNames',
  ],
  [
    'Robert Hale',
    { company: 'Acme' },
    'Robert Hale',
    { company: 'Initech' },
    'differentDetails',
  ],
  [
    'Robert Hale',
    email,
    'Robert Hale',
    { email: 'bob@y.example' },
    'differentDetails',
  ],
  [
    'Hale',
    { ...landline, namePrefix: 'Mr' },
    'Hale',
    { ...landline, namePrefix: 'Mrs' },
    'differentNames',
  ],
  ['太郎 山田', mobile, '花子 山田', mobile, 'differentNames'],
  ['민수 김', mobile, '민석 김', mobile, 'differentNames'],
  ['민수 김', {}, '민석 김', {}, 'similarNameOnly'],
  ['Ana Ruiz', email, 'Bo Chen', email, 'differentNames'],
  ['Flat 1012', landline, 'Flat 1013', landline, 'differentNames'],
  [
    'Ana Ruiz',
    landline,
    '',
    { ...landline, company: 'Acme' },
    'differentNames',
  ],
])('"%s" %j and "%s" %j need a look: %s', (a, ofA, b, ofB, doubts) => {
  expect(itemsOf(card(a, ofA), card(b, ofB))).toMatchObject([
    { people: [['0'], ['1']], doubts: doubts.split(' ') },
  ]);
});

test('a duplicate inside a family is merged, and the family is asked about once', () => {
  const items = itemsOf(
    card('Ada Twin', landline),
    card('Ben Twin', landline),
    card('Ada Twin', landline),
    card('Cy Twin', landline),
  );
  expect(items).toMatchObject([
    { people: [['0', '2']], doubts: [] },
    {
      people: [['0', '2'], ['1'], ['3']],
      rules: ['phone'],
      doubts: ['differentNames'],
    },
  ]);
});

test('a line that others use does not make an initial clear', () => {
  const items = itemsOf(
    card('Ana Ruiz', landline),
    card('A Ruiz', landline),
    card('Bo Chen', landline),
  );
  expect(items).toMatchObject([{ doubts: ['sharedLine', 'differentNames'] }]);
});

test.each([
  [
    'by name',
    card('Bo Chen', mobile),
    card('Bo Chen', otherMobile),
    card('Bo Chen', email),
  ],
  [
    'by two lines',
    card('Mark Roman', mobile),
    card('Mary Roman', email),
    card('M Roman', { ...mobile, ...email }),
  ],
  [
    'by birthday',
    card('Bo Chen', born(1950)),
    card('Bo Chen', born(1980)),
    card('Bo Chen', born()),
  ],
])('a card that fits two people %s joins neither', (_, a, b, between) => {
  expect(clearGroups(a, b, between)).toEqual([]);
  expect(clearGroups(between, b, a)).toEqual([]);
  expect(itemsOf(a, b, between).flatMap(item => item.doubts)).toContain(
    'fitsSeveralPeople',
  );
});

test('namesakes each get their own duplicates', () => {
  expect(
    clearGroups(
      card('Bo Chen', mobile),
      card('Bo Chen', otherMobile),
      card('B Chen', mobile),
      card('Bo Chen', otherMobile),
    ),
  ).toEqual(['0,2', '1,3']);
});

test('a card with both mobiles shows that they are one person’s', () => {
  expect(
    clearGroups(
      card('Bo Chen', mobile),
      card('Bo Chen', otherMobile),
      card('Bo Chen', mobiles(mobile.mobile, otherMobile.mobile)),
    ),
  ).toEqual(['0,1,2']);
});

test('two halves of a name meet only in the whole', () => {
  const halves = [
    card('Ana', mobile),
    card('', { ...mobile, familyName: 'Ruiz' }),
  ];
  expect(clearGroups(...halves)).toEqual([]);
  expect(clearGroups(...halves, card('Ana Ruiz', mobile))).toEqual(['0,1,2']);
  expect(
    clearGroups(
      card('Mark', mobile),
      card('Mary', mobile),
      card('M Roman', mobile),
    ),
  ).toEqual([]);
});
