import fc from 'fast-check';
import { makeCard } from '../../src/domain/contact/card';
import { linkRecords } from '../../src/domain/contact/linkRecords';
import type {
  Card,
  ContactRecord,
  Container,
} from '../../src/domain/contact/types';

/** Runs a paced job in one go. */
export function finish<Result>(steps: Generator<unknown, Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}

/** A contact for each card, with its position as its id. */
export const numbered = (
  cards: readonly Card[],
  records: Partial<ContactRecord>[] = [],
) =>
  cards.map((card, at) =>
    linkRecords([
      {
        id: `r${at}`,
        contactId: `${at}`,
        containerId: 'local',
        readOnly: false,
        systemStarred: false,
        card,
        ...records[at],
      },
    ]),
  );

const account = (id: string, fields?: Partial<Container>): Container => ({
  id,
  name: id,
  type: 'local',
  readOnly: false,
  isDefault: false,
  isSim: false,
  ...fields,
});

export const ACCOUNTS = [
  account('local'),
  account('cloud', { type: 'cloud' }),
  account('work', { type: 'exchange' }),
  account('sim', { isSim: true }),
  account('messenger', { type: 'cloud', readOnly: true }),
];

const maybe = <Value>(...values: Value[]) =>
  fc.constantFrom<(Value | undefined)[]>(undefined, ...values);

/** Cards from so few values that most have something in common. */
export const lookalikeCard: fc.Arbitrary<Card> = fc
  .record({
    givenName: maybe(
      'Mark',
      'Mary',
      'M',
      'Jon',
      'John',
      'JÓN',
      'Roman',
      '민수',
    ),
    familyName: maybe('Roman', 'Romn', 'Smith', 'John', '김'),
    nameSuffix: maybe(undefined, undefined, 'Jr.', 'Sr.'),
    company: maybe(undefined, 'Acme', 'Initech'),
    birthday: maybe(
      undefined,
      { month: 5, day: 9 },
      { month: 5, day: 9, year: 1980 },
      { month: 5, day: 9, year: 2005 },
    ),
    phones: fc.array(
      fc.record({
        label: fc.constantFrom('mobile', 'home', '', 'Boat', 'Cabin'),
        number: fc.constantFrom(
          '+34 600 111 222',
          '+33 600 111 222',
          '600111222',
          '600333444',
          '911 555 666',
          '911 555 666 x12',
          '112',
        ),
      }),
      { maxLength: 2 },
    ),
    emails: fc.array(
      fc.record({
        label: fc.constantFrom('home', 'work'),
        address: fc.constantFrom('a@x.example', 'A@X.example ', 'b@x.example'),
      }),
      { maxLength: 1 },
    ),
  })
  .map(makeCard);
