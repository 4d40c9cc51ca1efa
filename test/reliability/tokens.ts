import fc from 'fast-check';
import type { SeedContact } from '../../dev/standins/seed';
import type { CardField } from '../../src/domain/contact/card';
import type { Card } from '../../src/domain/contact/types';
import { person } from '../support/people';

const TOKEN = /tok\d+x|600\d{6}|\b1[789]\d\d\b/g;
const JPEG_START = '/9j/';

/** The tokens in a card's text, in whichever field they are. */
export const tokensIn = (card: Partial<Card>) => [
  ...new Set(JSON.stringify({ ...card, photo: undefined }).match(TOKEN)),
];

export const isPhone = (token: string) => token.startsWith('600');
export const isPhoto = (token: string) => token.startsWith(JPEG_START);

const phone = (n: number) => ({ label: 'mobile', number: `${600100000 + n}` });
const email = (n: number) => ({ label: 'home', address: `tok${n}x@mail.test` });

const VALUES = {
  phone: (n, { phones }) => ({ phones: [...phones, phone(n)] }),
  email: (n, { emails }) => ({ emails: [...emails, email(n)] }),
  address: (n, { addresses }) => ({
    addresses: [...addresses, { label: 'home', street: `tok${n}x` }],
  }),
  jobTitle: n => ({ jobTitle: `tok${n}x` }),
  note: n => ({ note: `tok${n}x` }),
  birthday: n => ({ birthday: { year: 1700 + n, month: 5, day: 9 } }),
  photo: n => ({
    photo: { kind: 'inline', base64: `${JPEG_START}4AAA${1000 + n}` },
  }),
} satisfies Record<string, (n: number, card: Card) => Partial<Card>>;

type ValueKind = keyof typeof VALUES;

/** Look-alikes hold these. Every other value is made only once. */
const SHARED = [
  { phones: [phone(0)] },
  { phones: [phone(1)] },
  { emails: [email(2)] },
  { phones: [phone(0)], emails: [email(2)] },
];

export const GROUPS = ['Family', 'Team'];

export const anyKind = fc.constantFrom(...(Object.keys(VALUES) as ValueKind[]));

export const anyName = fc.constantFrom(
  ...['Ana Ruiz', 'Ana Ruiz', 'Ana Ruiz', 'A Ruiz', 'Anna Ruiz', 'Ben Ruiz'],
  ...['Mike', 'Mike', 'Zoe Park', ''],
);

export const anySketch = fc.record({
  name: anyName,
  shared: fc.nat(SHARED.length + 1),
  kinds: fc.array(anyKind, { maxLength: 4 }),
  account: fc.constantFrom(
    'cloud',
    'cloud',
    'local',
    'work',
    'readOnly',
    'sim',
  ),
  linkKey: fc.constantFrom(undefined, undefined, undefined, 'one', 'two'),
  star: fc.option(fc.nat(9), { freq: 2, nil: undefined }),
  groups: fc.subarray(GROUPS),
});

type Sketch = typeof anySketch extends fc.Arbitrary<infer S> ? S : never;

export type Mint = ReturnType<typeof createMint>;

/** Each record gets a token outside the `unstored` field, for the oracle to know it by. */
export function createMint(unstored?: CardField) {
  const filler = unstored === 'note' ? 'address' : 'note';
  let count = SHARED.length;
  const withNew = (card: Card, kind: ValueKind): Card => ({
    ...card,
    ...VALUES[kind](count++, card),
  });
  return {
    unstored,
    withNew,
    record({ name, shared, kinds, ...placement }: Sketch): SeedContact {
      const entry = person(name, { ...SHARED[shared], ...placement });
      const card = kinds.reduce(withNew, entry.card);
      const stored = unstored ? { ...card, [unstored]: undefined } : card;
      const isBlank = tokensIn(stored).length === 0;
      return { ...entry, card: isBlank ? withNew(card, filler) : card };
    },
  };
}
