import type { ListField } from '../../../domain/contact/card';
import { isoDate } from '../../../domain/contact/isoDate';
import type { Label } from '../../../domain/contact/labels';
import type { Card } from '../../../domain/contact/types';
import { ANDROID_RELATIONS } from '../../../domain/vcard/labelCodes';
import { filled } from '../filled';
import { labelFromWords, labelToWords } from '../labelWords';
import { parseEventDate } from './events';
import { MIME, type Columns } from './types';

type RowField = Exclude<ListField, 'extras' | 'socialProfiles'>;
type Entry = { label: Label };

/** A kind of row that holds one entry of a card's list. */
export interface ListKind {
  field: RowField;
  mimetype: string;
  labelOf(row: Columns): Label;
  /** Undefined for a row that holds no entry. */
  read(row: Columns): Entry | undefined;
  /** Names every column that the entry decides, the empty ones too. */
  write(entry: Entry): Columns;
}

function listKind<Field extends RowField>(kind: {
  field: Field;
  mimetype: string;
  /** The labels of the kind's TYPE codes, from 1 on. Type 0 has its text in data3. */
  types: Label[];
  read(row: Columns): Omit<Card[Field][number], 'label'> | undefined;
  write(entry: Card[Field][number]): Columns;
}): ListKind {
  const labelOf = (row: Columns) =>
    kind.types[Number(row.data2) - 1] ?? labelFromWords(row.data3 ?? '');
  return {
    field: kind.field,
    mimetype: kind.mimetype,
    labelOf,
    read(row) {
      const parts = kind.read(row);
      return parts && Object.assign({ label: labelOf(row) }, parts);
    },
    write(entry: Card[Field][number]) {
      const type = kind.types.indexOf(entry.label) + 1;
      const columns = kind.write(entry);
      columns.data2 = String(type);
      columns.data3 = (type === 0 && labelToWords(entry.label)) || undefined;
      return columns;
    },
  };
}

const PLACES = ['home', 'work', 'other'];

/** Im.PROTOCOL codes, from 0 on. Any other service is -1, with its name in data6. */
const PROTOCOLS = [
  'AIM',
  'MSN',
  'Yahoo',
  'Skype',
  'QQ',
  'GoogleTalk',
  'ICQ',
  'Jabber',
  'NetMeeting',
];

export const EVENTS = listKind({
  field: 'dates',
  mimetype: MIME.event,
  types: ['anniversary', 'other'],
  read(row) {
    const date = parseEventDate(row.data1);
    return date && { date };
  },
  write: ({ date }) => ({ data1: isoDate(date) }),
});

export const LIST_KINDS = [
  listKind({
    field: 'phones',
    mimetype: MIME.phone,
    types: [
      'home',
      'mobile',
      'work',
      'workFax',
      'homeFax',
      'pager',
      'other',
      'Callback',
      'car',
      'companyMain',
      'ISDN',
      'main',
      'otherFax',
      'Radio',
      'Telex',
      'TTY/TDD',
      'workMobile',
      'workPager',
      'assistant',
      'MMS',
    ],
    read: ({ data1: number }) => (number ? { number } : undefined),
    write: ({ number }) => ({ data1: number }),
  }),
  listKind({
    field: 'emails',
    mimetype: MIME.email,
    types: [...PLACES, 'mobile'],
    read: ({ data1: address }) => (address ? { address } : undefined),
    write: ({ address }) => ({ data1: address }),
  }),
  listKind({
    field: 'addresses',
    mimetype: MIME.address,
    types: PLACES,
    // Some accounts fill only data1, which the provider otherwise joins from the parts.
    read: row =>
      filled({
        street: row.data4,
        poBox: row.data5,
        neighborhood: row.data6,
        city: row.data7,
        region: row.data8,
        postalCode: row.data9,
        country: row.data10,
      }) ?? filled({ street: row.data1 }),
    write: address => ({
      data4: address.street,
      data5: address.poBox,
      data6: address.neighborhood,
      data7: address.city,
      data8: address.region,
      data9: address.postalCode,
      data10: address.country,
    }),
  }),
  listKind({
    field: 'urls',
    mimetype: MIME.website,
    types: ['homepage', 'blog', 'profile', 'home', 'work', 'FTP', 'other'],
    read: ({ data1: url }) => (url ? { url } : undefined),
    write: ({ url }) => ({ data1: url }),
  }),
  EVENTS,
  listKind({
    field: 'relations',
    mimetype: MIME.relation,
    types: ANDROID_RELATIONS,
    read: ({ data1: name }) => (name ? { name } : undefined),
    write: ({ name }) => ({ data1: name }),
  }),
  listKind({
    field: 'messaging',
    mimetype: MIME.im,
    types: PLACES,
    read: ({ data1: username, data5, data6 = '' }) =>
      username
        ? { service: PROTOCOLS[Number(data5 || -1)] ?? data6, username }
        : undefined,
    write({ service, username }) {
      const protocol = PROTOCOLS.indexOf(service);
      return {
        data1: username,
        data5: String(protocol),
        data6: protocol < 0 ? service : undefined,
      };
    },
  }),
];
