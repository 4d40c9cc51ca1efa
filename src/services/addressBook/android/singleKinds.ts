import type { TextField } from '../../../domain/contact/card';
import { isoDate } from '../../../domain/contact/isoDate';
import type { Card } from '../../../domain/contact/types';
import { filled } from '../filled';
import { BIRTHDAY_TYPE, parseEventDate } from './events';
import { MIME, type Columns, type DataRow } from './types';

/** Nickname.TYPE_MAIDEN_NAME. */
const MAIDEN_NAME_TYPE = '3';

export type SingleFields = Pick<Card, TextField | 'birthday'>;

/** A kind of row whose fields a card holds once. */
export interface SingleKind {
  /** The columns that make a new row one of this kind. */
  identity: Columns;
  /** Undefined for a row that holds nothing. */
  read(row: Columns): SingleFields | undefined;
  /** Names every column that the card decides, the empty ones too. */
  write(card: SingleFields): Columns;
}

function textKind(
  identity: Columns,
  fields: Record<string, TextField>,
): SingleKind {
  return {
    identity,
    read(row) {
      let texts: SingleFields | undefined;
      for (const column in fields) {
        if (row[column]) (texts ??= {})[fields[column]] = row[column];
      }
      return texts;
    },
    write(card) {
      const columns: Columns = {};
      for (const column in fields) columns[column] = card[fields[column]];
      return columns;
    },
  };
}

const NAME_PARTS = textKind(
  { mimetype: MIME.name },
  {
    data2: 'givenName',
    data3: 'familyName',
    data4: 'namePrefix',
    data5: 'middleName',
    data6: 'nameSuffix',
    data7: 'phoneticGivenName',
    data8: 'phoneticMiddleName',
    data9: 'phoneticFamilyName',
  },
);

const hasNameParts = (row: Columns) =>
  row.data2 || row.data3 || row.data4 || row.data5 || row.data6;

// Some accounts fill only the display name, data1, which the provider otherwise joins from the parts.
const NAME: SingleKind = {
  ...NAME_PARTS,
  read: row =>
    NAME_PARTS.read(hasNameParts(row) ? row : { ...row, data2: row.data1 }),
  write(card) {
    const columns = NAME_PARTS.write(card);
    return hasNameParts(columns) ? columns : { ...columns, data1: undefined };
  },
};

const NICKNAME = textKind({ mimetype: MIME.nickname }, { data1: 'nickname' });

const MAIDEN_NAME = textKind(
  { mimetype: MIME.nickname, data2: MAIDEN_NAME_TYPE },
  { data1: 'previousFamilyName' },
);

const ORGANIZATION = textKind(
  { mimetype: MIME.organization },
  {
    data1: 'company',
    data4: 'jobTitle',
    data5: 'department',
    data8: 'phoneticCompany',
  },
);

const BIRTHDAY: SingleKind = {
  identity: { mimetype: MIME.event, data2: BIRTHDAY_TYPE },
  read: row => filled({ birthday: parseEventDate(row.data1) }),
  write: ({ birthday }) => ({ data1: birthday && isoDate(birthday) }),
};

export const NOTE = textKind({ mimetype: MIME.note }, { data1: 'note' });

export const SINGLE_KINDS = [
  NAME,
  NICKNAME,
  MAIDEN_NAME,
  ORGANIZATION,
  BIRTHDAY,
  NOTE,
];

export function singleKindOf(row: DataRow): SingleKind | undefined {
  switch (row.mimetype) {
    case MIME.name:
      return NAME;
    case MIME.organization:
      return ORGANIZATION;
    case MIME.note:
      return NOTE;
    case MIME.nickname:
      return row.data2 === MAIDEN_NAME_TYPE ? MAIDEN_NAME : NICKNAME;
    case MIME.event:
      return row.data2 === BIRTHDAY_TYPE ? BIRTHDAY : undefined;
    default:
      return undefined;
  }
}
