import type { ListField } from '../../../domain/contact/card';
import type { Label } from '../../../domain/contact/labels';
import type { Card, PartialDate } from '../../../domain/contact/types';
import { APPLE_CODES } from '../../../domain/vcard/labelCodes';
import { filled } from '../filled';
import { inverted, labelFromWords, labelToWords } from '../labelWords';
import type { IosListValues, LabeledValue } from './types';

// The values of the CNLabel constants, which iOS translates when it shows them.
const BUILT_IN = /^_\$!<(.+)>!\$_$/;
const CODES = new Map<Label, string>(
  Object.entries(APPLE_CODES).map(([label, name]) => [
    label,
    `_$!<${name}>!$_`,
  ]),
);
const LABELS = inverted(CODES);

const readLabel = (raw = '') =>
  LABELS.get(raw) ?? labelFromWords(raw.replace(BUILT_IN, '$1'));

const writeLabel = (label: Label) =>
  CODES.get(label) ?? (labelToWords(label) || undefined);

export function readDate({
  year,
  month,
  day,
}: Partial<PartialDate>): PartialDate | undefined {
  if (!month || !day) return undefined;
  return year ? { year, month, day } : { month, day };
}

type LabeledField = Exclude<ListField, 'extras'>;
type Entry = { label: Label };

export interface IosList {
  field: LabeledField;
  key: keyof IosListValues;
  /** Undefined for an entry that holds nothing. */
  read(entry: LabeledValue<unknown>): Entry | undefined;
  write(entry: Entry): LabeledValue<unknown>;
}

const list = <Field extends LabeledField, Key extends keyof IosListValues>(
  field: Field,
  key: Key,
  read: (
    value: IosListValues[Key],
  ) => Omit<Card[Field][number], 'label'> | undefined,
  write: (entry: Card[Field][number]) => IosListValues[Key],
): IosList => ({
  field,
  key,
  read({ label, value }: LabeledValue<IosListValues[Key]>) {
    const parts = read(value);
    return parts && Object.assign({ label: readLabel(label) }, parts);
  },
  write: (entry: Card[Field][number]) => ({
    label: writeLabel(entry.label),
    value: write(entry),
  }),
});

export const IOS_LISTS = [
  list(
    'phones',
    'phoneNumbers',
    number => filled({ number }),
    phone => phone.number,
  ),
  list(
    'emails',
    'emailAddresses',
    address => filled({ address }),
    email => email.address,
  ),
  list(
    'addresses',
    'postalAddresses',
    address =>
      filled({
        street: address.street,
        neighborhood: address.subLocality,
        city: address.city,
        district: address.subAdministrativeArea,
        region: address.state,
        postalCode: address.postalCode,
        country: address.country,
        countryCode: address.ISOCountryCode,
      }),
    address => ({
      street: address.street,
      subLocality: address.neighborhood,
      city: address.city,
      subAdministrativeArea: address.district,
      state: address.region,
      postalCode: address.postalCode,
      country: address.country,
      ISOCountryCode: address.countryCode,
    }),
  ),
  list(
    'urls',
    'urlAddresses',
    url => filled({ url }),
    page => page.url,
  ),
  list(
    'dates',
    'dates',
    components => {
      const date = readDate(components);
      return date && { date };
    },
    event => event.date,
  ),
  list(
    'relations',
    'contactRelations',
    name => filled({ name }),
    relation => relation.name,
  ),
  list(
    'messaging',
    'instantMessageAddresses',
    ({ service = '', username }) =>
      username ? { service, username } : undefined,
    ({ service, username }) => ({ service, username }),
  ),
  list(
    'socialProfiles',
    'socialProfiles',
    ({ service = '', username = '', urlString, userIdentifier }) => {
      const links = filled({ url: urlString, userId: userIdentifier });
      return username || links ? { service, username, ...links } : undefined;
    },
    ({ service, username, url, userId }) => ({
      service,
      username,
      urlString: url,
      userIdentifier: userId,
    }),
  ),
];
