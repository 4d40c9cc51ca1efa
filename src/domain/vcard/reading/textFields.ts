import type { TextField } from '../../contact/card';
import {
  fill,
  keepAsExtra,
  type Draft,
  type PropertyReader,
  type PropertyReaders,
} from './draft';
import { partsOf, textOf } from './property';

const structured =
  (...fields: TextField[]): PropertyReader =>
  (draft, property) =>
    fill(draft, property, fields, partsOf(property));

const single =
  (field: TextField): PropertyReader =>
  (draft, property) => {
    const text = textOf(property);
    if (text && (draft.card[field] ??= text) !== text)
      keepAsExtra(draft, property);
  };

export function appendText(
  { card }: Draft,
  field: 'nickname' | 'note',
  text: string,
) {
  const before = card[field];
  if (text === '' || text === before) return;
  const separator = field === 'note' ? '\n' : ', ';
  card[field] = before === undefined ? text : before + separator + text;
}

const readKind: PropertyReader = (draft, property) => {
  const kind = textOf(property);
  if (/^(company|org)/i.test(kind)) draft.card.isCompany = true;
  else if (!/^(person|individual)$/i.test(kind)) keepAsExtra(draft, property);
};

const NAME_PARTS: TextField[] = [
  'familyName',
  'givenName',
  'middleName',
  'namePrefix',
  'nameSuffix',
];

const readName: PropertyReader = (draft, property) => {
  const { card, hasName } = draft;
  const parts = partsOf(property);
  draft.hasName = true;
  if (hasName || parts.length > 2)
    return fill(draft, property, NAME_PARTS, parts);
  // Nearly every card comes here, and Hermes is slow to add a field by a computed name.
  if (parts[0]) card.familyName = parts[0];
  if (parts[1]) card.givenName = parts[1];
};

export const readPhoneticName = structured(
  'phoneticFamilyName',
  'phoneticGivenName',
  'phoneticMiddleName',
);

export const TEXT_READERS: PropertyReaders = {
  N: readName,
  ORG: structured('company', 'department'),
  TITLE: single('jobTitle'),
  NICKNAME: (draft, property) =>
    appendText(draft, 'nickname', textOf(property)),
  NOTE: (draft, property) => appendText(draft, 'note', textOf(property)),
  KIND: readKind,
  'X-ABSHOWAS': readKind,
  'X-ADDRESSBOOKSERVER-KIND': readKind,
  'X-DEPARTMENT': single('department'),
  'X-MAIDENNAME': single('previousFamilyName'),
  'X-NICKNAME': single('nickname'),
  'X-PHONETIC-FIRST-NAME': single('phoneticGivenName'),
  'X-PHONETIC-MIDDLE-NAME': single('phoneticMiddleName'),
  'X-PHONETIC-LAST-NAME': single('phoneticFamilyName'),
  'X-PHONETIC-ORG': single('phoneticCompany'),
};
