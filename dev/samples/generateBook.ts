import { base, en, Faker } from '@faker-js/faker';
import { createHash } from 'node:crypto';
import { CARD_FIELDS, makeCard } from '../../src/domain/contact/card';
import type { Card, Phone, Photo } from '../../src/domain/contact/types';
import { createPeople } from './madeUpPerson';
import { SECOND_CARDS } from './secondCards';

export interface GeneratedCard {
  card: Card;
  /** Cards with the same number are the same person. */
  person: number;
}

interface BookOptions {
  count: number;
  seed: number;
  photos?: { count: number; bytes: number };
}

const JPEG_START = Buffer.from('ffd8ffe000104a46494600', 'hex');
const JPEG_END = Buffer.from('ffd9', 'hex');

/** Noise between a JPEG's markers: it weighs what a photo does, but shows nothing. */
function noisePhoto(key: string, size: number): Photo {
  const bytes = createHash('shake128', { outputLength: size })
    .update(key)
    .digest();
  bytes.set(JPEG_START);
  bytes.set(JPEG_END, size - JPEG_END.length);
  return { kind: 'inline', base64: bytes.toString('base64') };
}

const withPhone = (card: Card, phone: Phone): Card => ({
  ...card,
  phones: [...card.phones, phone],
});

/** A copy with no undefined field, like a card from a phone or a file. */
const withoutUnset = (card: Card) =>
  makeCard(
    Object.fromEntries(
      CARD_FIELDS.filter(field => card[field] !== undefined).map(field => [
        field,
        card[field],
      ]),
    ),
  );

/** A shuffled, made-up address book in mixed scripts. One seed gives one book. */
export function generateBook({
  count,
  seed,
  photos,
}: BookOptions): GeneratedCard[] {
  const random = new Faker({ locale: [en, base] });
  random.seed(seed);
  const { arrayElement, multiple, shuffle, weightedArrayElement } =
    random.helpers;
  const { region, person } = createPeople(random);

  function family() {
    const home = region();
    const familyName = home.faker.person.lastName().trim();
    const line = { label: 'home', number: home.landline() };
    return multiple(() => withPhone(person(home, { familyName }), line), {
      count: { min: 2, max: 4 },
    });
  }
  function office() {
    const seat = region();
    const company = seat.faker.company.name();
    const line = { label: 'work', number: seat.landline() };
    return multiple(() => withPhone(person(seat, { company }), line), {
      count: { min: 3, max: 9 },
    });
  }
  const single = () => [person(region())];
  const nameless = () => [
    makeCard({ phones: [{ label: 'mobile', number: region().mobile() }] }),
  ];
  const unreachable = () => [{ ...person(region()), phones: [], emails: [] }];
  const kinds = [
    { weight: 93, value: single },
    { weight: 3, value: family },
    { weight: 1, value: office },
    { weight: 2, value: nameless },
    { weight: 1, value: unreachable },
  ];

  const made: GeneratedCard[] = [];
  let people = 0;
  while (made.length < count) {
    for (const card of weightedArrayElement(kinds)()) {
      const cards = [card];
      const canRepeat = card.givenName && card.phones[0]?.label === 'mobile';
      while (canRepeat && random.datatype.boolean(0.1)) {
        cards.push(arrayElement(SECOND_CARDS)(card));
      }
      made.push(
        ...cards.map(each => ({ card: withoutUnset(each), person: people })),
      );
      people++;
    }
  }

  const book = shuffle(made.slice(0, count));
  if (photos) {
    random.helpers.arrayElements(book, photos.count).forEach(({ card }, i) => {
      card.photo = noisePhoto(`${seed}/${i}`, photos.bytes);
    });
  }
  return book;
}
