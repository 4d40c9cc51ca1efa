import { normalizeName } from '../../../src/domain/contact/normalize';
import { portrait, type Extra, type HairStyle } from '../pictures/portrait';
import { landscape } from '../pictures/scenes';
import { entry, fictional, inTown, type Details } from './entry';
import { MEN, WOMEN } from './names';

/** The first is where the phone's owner works. */
const EMPLOYERS = [
  ['Fernhill Studio', 'Product Designer', 'Engineer', 'Project Manager'],
  ['Tidewater Labs', 'Engineer', 'Data Analyst', 'Marine Biologist'],
  ['Meridian Health', 'Nurse', 'Physiotherapist', 'Project Manager'],
  ['Copperleaf Books', 'Editor', 'Illustrator', 'Sales Manager'],
  ['Larkspur School', 'Teacher', 'Coach', 'Librarian'],
];

const BUSINESSES = [
  ['Alder Street Dental', '310 Alder Street'],
  ['Blue Door Bakery', '18 Market Row'],
  ['Corner Spoke Cycles', '77 Foundry Street'],
  ['Golden Lotus Takeout', '504 Lantern Way'],
  ['Happy Paws Vet', '26 Meadow Avenue'],
  ['Nonna Pia Pizzeria', '141 Olive Street'],
  ['Parkside Pharmacy', '2 Garden Square'],
  ['Quickfix Plumbing', '930 Canal Road'],
];

const WOMENS_HAIR: HairStyle[] = ['long', 'bob', 'curls', 'bun'];
const MENS_HAIR: HairStyle[] = ['short', 'cropped', 'short', 'wavy'];

const latinWords = (text: string) =>
  normalizeName(text)
    .replace(/ı/g, 'i')
    .replace(/ø/g, 'o')
    .match(/[a-z]+/g);

/** North American, British and French numbers that are kept for fiction. */
function mobileNumber(serial: number) {
  const digits = String(serial).padStart(3, '0');
  if (serial % 9 === 4) return `+44 7700 900${digits}`;
  if (serial % 19 === 3) return `+33 6 39 98 0${digits[0]} ${digits.slice(1)}`;
  return fictional(serial % 100, [628, 650, 408][Math.floor(serial / 100)]);
}

/** Details come round at different strides, so that few people have the same mix. */
function acquaintance(
  name: string,
  serial: number,
  styles: HairStyle[],
  extra: Extra,
) {
  const handle = latinWords(name)?.join('.');
  const details: Details = {
    mobile: mobileNumber(serial),
    account: serial % 8 === 5 ? 'local' : 'cloud',
  };
  if (handle && serial % 7 < 3) {
    const [company, ...titles] = EMPLOYERS[serial % EMPLOYERS.length];
    details.company = company;
    details.jobTitle = titles[serial % titles.length];
    details.email = `${handle}@${latinWords(company)?.[0]}.example`;
    if (company === EMPLOYERS[0][0]) details.account = 'work';
  } else if (handle && serial % 7 < 5) {
    details.email = `${handle}@mail.example`;
  }
  if (serial % 5 === 1) {
    details.birthday = {
      year: 1965 + (serial % 37),
      month: 1 + (serial % 12),
      day: 1 + (serial % 28),
    };
  }
  if (serial % 3 === 0) {
    const turn = serial / 3;
    const skin = (turn * 5 + 1) % 6;
    details.picture = portrait(
      styles[(turn + Math.floor(turn / 8)) % styles.length],
      {
        skin,
        hair: turn % (skin < 2 ? 5 : 2),
        palette: (turn * 3 + 1) % 8,
        extra: ([undefined, extra, undefined, 'glasses', extra] as const)[
          turn % 5
        ],
      },
    );
  } else if (serial % 25 === 4) {
    details.picture = landscape(Math.floor(serial / 25));
  }
  return entry(name, details);
}

export const ACQUAINTANCES = [
  ...WOMEN.map((name, i) => acquaintance(name, i, WOMENS_HAIR, 'earrings')),
  ...MEN.map((name, i) =>
    acquaintance(name, WOMEN.length + i, MENS_HAIR, 'beard'),
  ),
  ...BUSINESSES.map(([company, street], i) =>
    entry('', {
      company,
      isCompany: true,
      phones: [{ label: 'main', number: fictional(20 + i, 510) }],
      addresses: [inTown('work', street)],
      urls: [
        {
          label: 'homepage',
          url: `https://${latinWords(company)?.join('')}.example`,
        },
      ],
    }),
  ),
  entry('Voicemail', { account: 'readOnly', work: fictional(30, 510) }),
  entry('Customer Care', { account: 'readOnly', work: fictional(31, 510) }),
  entry('Maximiliane von Hohenberg-Schwarzenfeld', {
    namePrefix: 'Prof. Dr.',
    company: 'International Institute for Coastal and Estuarine Research',
    jobTitle: 'Deputy Head of Partnerships and Public Engagement',
    mobile: fictional(60),
    email: 'maximiliane.von.hohenberg-schwarzenfeld@coastal-research.example',
  }),
  entry('María Fernández de Córdoba y Villaseñor', {
    middleName: 'de los Ángeles',
    mobile: fictional(61),
  }),
  entry('Venkatanarasimha Ramasubramanian', { mobile: fictional(62) }),
];
