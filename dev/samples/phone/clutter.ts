import { portrait } from '../pictures/portrait';
import { entry, fictional, inTown, type Details } from './entry';

const SWITCHBOARD = { company: 'Harbor & Finch', work: fictional(10, 510) };

/** Two cards of one person on one mobile number, the second typed without its country. */
const savedTwice = (
  line: number,
  [name, again = name]: string[],
  first?: Details,
  second?: Details,
) => [
  entry(name, { mobile: fictional(line), ...first }),
  entry(again, {
    mobile: fictional(line).replace(/^\+1|\D/g, ''),
    account: 'local',
    ...second,
  }),
];

const DUPLICATES = [
  savedTwice(
    20,
    ['Ana Ruiz', 'A Ruiz'],
    {
      email: 'ana.ruiz@mail.example',
      picture: portrait('long', { skin: 1, hair: 2, palette: 5 }),
    },
    { birthday: { month: 9, day: 14 } },
  ),
  savedTwice(
    21,
    ['John Smith', 'Jon Smith'],
    {
      company: 'Copperleaf Books',
      jobTitle: 'Editor',
      picture: portrait('short', {
        skin: 0,
        hair: 3,
        palette: 3,
        extra: 'beard',
      }),
    },
    { email: 'jsmith@post.example' },
  ),
  savedTwice(22, ['José Álvarez', 'Jose Alvarez'], {
    email: 'jose@mail.example',
  }),
  savedTwice(23, ['Wei Zhang', 'Zhang Wei'], { email: 'wei@post.example' }),
  savedTwice(24, ['Hannah Whitaker', 'Hannah Whittaker']),
  savedTwice(
    25,
    ['Grace Adeyemi'],
    {
      picture: portrait('bun', {
        skin: 5,
        hair: 0,
        palette: 2,
        extra: 'earrings',
      }),
    },
    { email: 'grace@mail.example' },
  ),
  entry('Grace Adeyemi', {
    mobile: fictional(25),
    addresses: [inTown('home', '9 Linden Court')],
    note: 'Book club, first Thursdays.',
  }),
  savedTwice(26, ['Oliver Brandt', 'Oliver']),
  savedTwice(
    27,
    ['Isabella Conti'],
    { company: 'Tidewater Labs', jobTitle: 'Data Analyst' },
    { company: 'Meridian Health' },
  ),
  savedTwice(28, ['Екатерина Смирнова'], { email: 'katya@mail.example' }),
  savedTwice(29, ['美咲 佐藤']),
  savedTwice(30, ['ليلى حداد']),
  savedTwice(31, ['נועה כהן']),
  savedTwice(32, ['Noah Fitzgerald', 'NOAH FITZGERALD']),
  savedTwice(33, ['Tomás Ferreira', '']),
  entry('Emma Larsen', {
    mobile: fictional(34),
    email: 'emma.larsen@mail.example',
  }),
  entry('Emma Larsen', { email: 'Emma.Larsen@mail.example' }),
].flat();

/** Different people whom the duplicate rules match. */
const LOOK_ALIKES = [
  entry('Robert Hale', { nameSuffix: 'Sr.', home: fictional(11, 510) }),
  entry('Robert Hale', {
    nameSuffix: 'Jr.',
    mobile: fictional(40),
    home: fictional(11, 510),
  }),
  ...['Ada', 'Ben'].map(twin =>
    entry(`${twin} Novak`, {
      home: fictional(12, 510),
      birthday: { year: 2009, month: 5, day: 2 },
    }),
  ),
  entry('Mark Roman', { mobile: fictional(41) }),
  entry('Mary Roman', { mobile: fictional(42) }),
  entry('Mike', { mobile: fictional(43), account: 'local' }),
  entry('Mike', { email: 'mike.climbs@post.example' }),
  entry('Helen Prescott', { ...SWITCHBOARD, jobTitle: 'Attorney' }),
  entry('Victor Osei', { ...SWITCHBOARD, jobTitle: 'Attorney' }),
  entry('Dana Kowalski', { ...SWITCHBOARD, jobTitle: 'Paralegal' }),
  entry('太郎 山田', {
    phoneticGivenName: 'たろう',
    phoneticFamilyName: 'やまだ',
    mobile: fictional(44),
  }),
  entry('花子 山田', {
    phoneticGivenName: 'はなこ',
    phoneticFamilyName: 'やまだ',
    mobile: fictional(45),
  }),
  entry('민수 김', { mobile: fictional(46) }),
  entry('민석 김', { mobile: fictional(47) }),
];

const LEFTOVERS = [
  entry('', { mobile: fictional(50), account: 'local' }),
  entry('', { mobile: fictional(51), note: 'Selling the blue bicycle' }),
  entry('', { email: 'tickets@events.example' }),
  entry('Sam from yoga', { account: 'local' }),
  entry('Kevin'),
  entry('Aunt Philippa', {
    addresses: [inTown('home', '7 Orchard Row')],
    birthday: { month: 11, day: 3 },
  }),
  entry('Storage unit', { note: 'Row C, door 14', account: 'local' }),
];

/** What Cleanup is for. */
export const CLUTTER = [...DUPLICATES, ...LOOK_ALIKES, ...LEFTOVERS];
