import type { Card } from '../../src/domain/contact/types';

/** A green square of 8 by 8 pixels. */
export const TINY_JPEG =
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDABALDA4MChAODQ4SERATGCgaGBYWGDEjJR0oOjM9PDkzODdASFxOQERXRTc4UG1RV19iZ2hnPk1xeXBkeFxlZ2P/2wBDARESEhgVGC8aGi9jQjhCY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2P/wAARCAAIAAgDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAX/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFQEBAQAAAAAAAAAAAAAAAAAAAwX/xAAUEQEAAAAAAAAAAAAAAAAAAAAA/9oADAMBAAIRAxEAPwCMAJFf/9k=';

/** A card that uses every field. Being Required, it fails to compile when one is added. */
export const everyFieldCard: Required<Card> = {
  namePrefix: 'Dr.',
  givenName: 'Zoë',
  middleName: 'María',
  familyName: 'Okafor-Lindqvist',
  nameSuffix: 'Jr.',
  previousFamilyName: 'Brontë',
  nickname: 'Zo',
  phoneticGivenName: 'ゾーイ',
  phoneticMiddleName: 'マリア',
  phoneticFamilyName: 'オカフォー',
  company: 'Harbor & Pine, Ltd.',
  phoneticCompany: 'ハーバー',
  department: 'Charts; Tides',
  jobTitle: 'Chief navigator',
  isCompany: true,
  phones: [
    { label: 'mobile', number: '+34 600 111 222' },
    { label: 'iphone', number: '+1 (202) 555-0143' },
    { label: 'workFax', number: '+44 20 7946 0018' },
    { label: 'Boat', number: '+46 8 465 004 12,,7' },
    { label: '', number: '112233' },
  ],
  emails: [
    { label: 'work', address: 'zoe@harbor.example' },
    { label: 'Newsletters', address: 'zoe+news@example.org' },
  ],
  addresses: [
    {
      label: 'home',
      poBox: 'PO Box 12',
      street: '4 Quay Lane\nFlat 2',
      neighborhood: 'Old Town',
      city: 'Falmouth',
      district: 'Carrick',
      region: 'Cornwall',
      postalCode: 'TR11 3HH',
      country: 'United Kingdom',
      countryCode: 'gb',
    },
    { label: 'Summer house', city: 'Åre', country: 'Sverige' },
  ],
  urls: [
    { label: 'homepage', url: 'https://zoe.example/a,b;c?d=e' },
    { label: 'Logbook', url: 'https://log.example' },
  ],
  dates: [
    { label: 'anniversary', date: { year: 2012, month: 6, day: 30 } },
    { label: 'Name day', date: { month: 5, day: 2 } },
  ],
  relations: [
    { label: 'spouse', name: 'נועה לוי' },
    { label: 'First mate', name: '山田 太郎' },
  ],
  messaging: [
    { label: 'work', service: 'Skype', username: 'zoe.okafor' },
    { label: 'Crew', service: 'Matrix', username: '@zoe:example.org' },
  ],
  socialProfiles: [
    {
      label: '',
      service: 'Flickr',
      username: 'zoeatsea',
      url: 'https://photos.example/zoeatsea',
      userId: '40412',
    },
  ],
  extras: [
    { name: 'GENDER', value: 'F' },
    { name: 'X-CALL-SIGN', value: 'SM7ZOE' },
  ],
  birthday: { year: 1984, month: 2, day: 29 },
  calendarBirthday: {
    calendar: 'chinese',
    era: 78,
    year: 1,
    month: 10,
    day: 28,
    isLeapMonth: true,
  },
  note: 'Met in Kraków; likes tea, not coffee.\nC:\\charts\nEND:VCARD\nمرحبا ⛵',
  photo: { kind: 'inline', base64: TINY_JPEG },
};
