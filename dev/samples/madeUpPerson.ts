import { allLocales, Faker } from '@faker-js/faker';
import { makeCard } from '../../src/domain/contact/card';
import { normalizeName } from '../../src/domain/contact/normalize';
import type { Card } from '../../src/domain/contact/types';

/** Locale, share of the book in percent, mobile pattern, landline pattern. */
const REGIONS = [
  ['en_US', 26, '+1 4## ### ####', '+1 2## ### ####'],
  ['es', 9, '+34 6## ### ###', '+34 9## ### ###'],
  ['fr', 7, '+33 6 ## ## ## ##', '+33 1 ## ## ## ##'],
  ['de', 7, '+49 15# ########', '+49 30 ########'],
  ['it', 6, '+39 3## ### ####', '+39 06 #### ####'],
  ['pt_BR', 3, '+55 11 9#### ####', '+55 11 3### ####'],
  ['nl', 4, '+31 6 ########', '+31 20 ### ####'],
  ['tr', 5, '+90 53# ### ## ##', '+90 212 ### ## ##'],
  ['ru', 8, '+7 9## ### ## ##', '+7 495 ### ## ##'],
  ['ar', 5, '+966 5# ### ####', '+966 11 ### ####'],
  ['he', 4, '+972 5# ### ####', '+972 77 ### ####'],
  ['zh_CN', 5, '+86 13# #### ####', '+86 10 #### ####'],
  ['zh_TW', 2, '+886 9## ### ###', '+886 2 #### ####'],
  ['ja', 5, '+81 90 #### ####', '+81 3 #### ####'],
  ['ko', 4, '+82 10 #### ####', '+82 2 #### ####'],
] as const;

const CUSTOM_LABELS = ['Boat', 'Old number', 'Büro', 'Дача', '実家', 'المكتب'];

/** Makes people from one seeded stream of chance, shared by every locale. */
export function createPeople(random: Faker) {
  const randomizer = { next: () => random.number.float(), seed() {} };
  const regions = REGIONS.map(([locale, weight, mobile, landline]) => ({
    weight,
    value: {
      mobile: () => random.helpers.replaceSymbols(mobile),
      landline: () => random.helpers.replaceSymbols(landline),
      faker: new Faker({
        locale: [allLocales[locale], allLocales.en, allLocales.base],
        randomizer,
      }),
    },
  }));
  const region = () => random.helpers.weightedArrayElement(regions);

  const maybe = <Value>(probability: number, make: () => Value) =>
    random.helpers.maybe(make, { probability });
  const some = <Value>(probability: number, make: () => Value) =>
    random.datatype.boolean(probability) ? [make()] : [];
  const day = () => ({
    month: random.number.int({ min: 1, max: 12 }),
    day: random.number.int({ min: 1, max: 28 }),
    ...maybe(0.7, () => ({ year: 1940 + random.number.int(70) })),
  });

  let serial = 0;

  function person(
    { faker, mobile, landline }: ReturnType<typeof region>,
    shared: Pick<Card, 'familyName' | 'company'> = {},
  ): Card {
    const sex = random.helpers.arrayElement(['female', 'male'] as const);
    const givenName = faker.person.firstName(sex).trim();
    const familyName = shared.familyName ?? faker.person.lastName(sex).trim();
    const company = shared.company ?? maybe(0.25, faker.company.name);
    const latin = normalizeName(`${givenName} ${familyName}`).match(/[a-z]+/g);
    // The serial number keeps strangers from sharing an address by chance.
    const handle = `${latin?.join('.') ?? random.string.alpha(6).toLowerCase()}${serial++}`;
    const domain = () => `${random.internet.domainWord()}.example`;
    const email = (label: string) => () => ({
      label,
      address: `${handle}@${domain()}`,
    });
    return makeCard({
      givenName,
      familyName,
      company,
      middleName: maybe(latin ? 0.05 : 0, () =>
        faker.person.firstName(sex).trim(),
      ),
      nickname: maybe(0.03, () => givenName.slice(0, 3).trim()),
      jobTitle: company && maybe(0.7, faker.person.jobTitle),
      phones: [
        ...some(0.93, () => ({ label: 'mobile', number: mobile() })),
        ...some(0.12, () => ({ label: 'home', number: landline() })),
        ...some(company ? 0.3 : 0, () => ({
          label: 'work',
          number: landline(),
        })),
        ...some(0.03, () => ({
          label: random.helpers.arrayElement(CUSTOM_LABELS),
          number: mobile(),
        })),
      ],
      emails: [
        ...some(0.45, email('home')),
        ...some(company ? 0.6 : 0, email('work')),
      ],
      addresses: some(0.18, () => ({
        label: 'home',
        street: faker.location.streetAddress().trim(),
        city: faker.location.city().trim(),
        postalCode: faker.location.zipCode(),
      })),
      urls: some(0.05, () => ({
        label: 'homepage',
        url: `https://${domain()}`,
      })),
      dates: some(0.02, () => ({ label: 'anniversary', date: day() })),
      birthday: maybe(0.2, day),
      note: maybe(0.1, () => faker.lorem.lines({ min: 1, max: 3 }).trim()),
    });
  }

  return { region, person };
}
