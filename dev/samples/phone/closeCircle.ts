import { addDays } from 'date-fns/addDays';
import { cat, dog } from '../pictures/scenes';
import { portrait } from '../pictures/portrait';
import { entry, fictional, inTown } from './entry';

const FAMILY_LINE = fictional(0, 510);

/** Family and close friends, with birthdays coming up. */
export function closeCircle(today: Date) {
  function inDays(days: number, year?: number) {
    const date = addDays(today, days);
    return { month: date.getMonth() + 1, day: date.getDate(), year };
  }
  // The years are leap years, so that the day exists whatever today is.
  return [
    entry('Amara Okafor', {
      namePrefix: 'Dr.',
      middleName: 'Ngozi',
      nameSuffix: 'PhD',
      previousFamilyName: 'Eze',
      nickname: 'Mara',
      phoneticGivenName: 'Ah-mah-rah',
      phoneticMiddleName: 'N-goh-zee',
      phoneticFamilyName: 'Oh-kah-for',
      company: 'Tidewater Labs',
      phoneticCompany: 'Tide-water Labs',
      department: 'Ocean Science',
      jobTitle: 'Research Director',
      phones: [
        { label: 'mobile', number: fictional(1) },
        { label: 'work', number: fictional(1, 510) },
        { label: 'Boat', number: fictional(2, 510) },
      ],
      emails: [
        { label: 'home', address: 'amara@okafor.example' },
        { label: 'work', address: 'amara@tidewater.example' },
      ],
      addresses: [inTown('home', '48 Juniper Lane')],
      urls: [{ label: 'homepage', url: 'https://okafor.example' }],
      dates: [
        { label: 'anniversary', date: { year: 2016, month: 6, day: 18 } },
      ],
      relations: [{ label: 'spouse', name: 'Daniel Okafor' }],
      messaging: [
        { label: 'home', service: 'Jabber', username: 'amara@chat.example' },
      ],
      socialProfiles: [
        {
          label: '',
          service: 'Mastodon',
          username: 'amara',
          url: 'https://social.example/@amara',
        },
      ],
      birthday: inDays(3, 1988),
      note: 'Allergic to peanuts.\nHas our spare key.',
      systemStarred: true,
      picture: portrait('curls', {
        skin: 4,
        hair: 0,
        palette: 0,
        extra: 'earrings',
      }),
    }),
    entry('Mama', {
      mobile: fictional(2),
      home: FAMILY_LINE,
      email: 'rosa@mail.example',
      birthday: inDays(10, 1960),
      addresses: [inTown('home', '212 Alder Street')],
      systemStarred: true,
      picture: portrait('bun', {
        skin: 1,
        hair: 5,
        palette: 2,
        extra: 'glasses',
      }),
    }),
    entry('Papa', {
      mobile: fictional(3),
      home: FAMILY_LINE,
      birthday: inDays(140, 1956),
      systemStarred: true,
      picture: portrait('short', {
        skin: 2,
        hair: 5,
        palette: 1,
        extra: 'beard',
      }),
    }),
    entry('Sofía Herrera', {
      nickname: 'Sofi',
      mobile: fictional(4),
      email: 'sofi@mail.example',
      birthday: inDays(0, 1992),
      systemStarred: true,
      picture: portrait('long', {
        skin: 2,
        hair: 1,
        palette: 3,
        extra: 'earrings',
      }),
    }),
    entry('Daniel Okafor', {
      nickname: 'Danny',
      mobile: fictional(5),
      email: 'daniel@okafor.example',
      birthday: inDays(24, 1984),
      picture: portrait('cropped', {
        skin: 5,
        hair: 0,
        palette: 5,
        extra: 'beard',
      }),
    }),
    entry('Leo Lindqvist', {
      mobile: fictional(6),
      email: 'leo@post.example',
      birthday: { year: 1996, month: 2, day: 29 },
      systemStarred: true,
      picture: portrait('short', { skin: 0, hair: 4, palette: 4 }),
    }),
    entry('Aiko Tanaka', {
      mobile: fictional(7),
      email: 'aiko@post.example',
      birthday: inDays(6),
      picture: portrait('bob', { skin: 1, hair: 0, palette: 2 }),
    }),
    entry('Abuela Carmen', {
      home: fictional(3, 510),
      birthday: inDays(17, 1940),
      note: 'Call on Sundays, after lunch.',
      account: 'local',
      picture: portrait('bun', {
        skin: 2,
        hair: 5,
        palette: 4,
        extra: 'earrings',
      }),
    }),
    entry('Beatrice Holloway', {
      nickname: 'Bea',
      mobile: fictional(8),
      note: 'Next door. Feeds Miso when we are away.',
      picture: cat,
    }),
    entry('Charlie Dunn', {
      jobTitle: 'Dog Walker',
      mobile: fictional(9),
      picture: dog,
    }),

    entry('Priya Raman', {
      linkKey: 'priya',
      mobile: fictional(10),
      email: 'priya@mail.example',
      birthday: inDays(1, 1992),
      systemStarred: true,
      picture: portrait('long', {
        skin: 3,
        hair: 0,
        palette: 6,
        extra: 'glasses',
      }),
    }),
    entry('Priya Raman', {
      linkKey: 'priya',
      account: 'work',
      company: 'Fernhill Studio',
      jobTitle: 'Design Director',
      work: fictional(4, 510),
      email: 'priya@fernhill.example',
    }),
    entry('Marcus Bell', {
      linkKey: 'marcus',
      mobile: fictional(11),
      picture: portrait('cropped', {
        skin: 4,
        hair: 0,
        palette: 7,
        extra: 'glasses',
      }),
    }),
    entry('Marcus Bell', {
      linkKey: 'marcus',
      account: 'readOnly',
      mobile: fictional(11),
    }),
    entry('Chloé Marchand', {
      linkKey: 'chloe',
      mobile: fictional(12),
      picture: portrait('bob', { skin: 0, hair: 3, palette: 1 }),
    }),
    entry('Chloé Marchand', {
      linkKey: 'chloe',
      account: 'local',
      email: 'chloe@post.example',
    }),
  ];
}
