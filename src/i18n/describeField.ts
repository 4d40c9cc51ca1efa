import type { CardField, ListField } from '../domain/contact/card';
import { isoDate } from '../domain/contact/isoDate';
import { addressText } from '../domain/contact/noteLines';
import type { Card } from '../domain/contact/types';
import type { Formats } from './formats';

/** One value of a card, in words. */
export interface FieldValue {
  field: CardField;
  /** Such as "Mobile" or "Skype". Empty when `fields.<field>` says it all. */
  label: string;
  /** Empty for a photo and the company flag, which their field's name describes. */
  text: string;
  /** A number or an address, which reads left to right in any language. */
  ltr: boolean;
  /** The page of a website or a social profile. */
  url?: string;
}

const LEFT_TO_RIGHT = new Set<CardField>([
  'phones',
  'emails',
  'urls',
  'messaging',
  'socialProfiles',
]);

const TEXTS: {
  [Field in ListField]: (value: Card[Field][number], format: Formats) => string;
} = {
  phones: ({ number }) => number,
  emails: ({ address }) => address,
  addresses: address => addressText(address) || (address.countryCode ?? ''),
  urls: ({ url }) => url,
  dates: ({ date }, format) => format.partialDate(date),
  relations: ({ name }) => name,
  messaging: ({ username }) => username,
  socialProfiles: ({ username, url, userId }) =>
    username || url || userId || '',
  extras: ({ value }) => value,
};

/** "X-CALL-SIGN" reads as "Call sign". */
function inWords(property: string) {
  const words = property.replace(/^X-/, '').replace(/[-_]/g, ' ');
  return words.charAt(0).toUpperCase() + words.slice(1).toLowerCase();
}

function labelOf(value: Card[ListField][number], format: Formats): string {
  if (!('label' in value)) return inWords(value.name);
  const service = 'service' in value ? value.service : '';
  return [service, format.label(value.label)].filter(Boolean).join(' · ');
}

const listText = <Field extends ListField>(
  field: Field,
  value: Card[Field][number],
  format: Formats,
) => TEXTS[field](value, format);

const isList = (field: CardField): field is ListField => field in TEXTS;

/** Each value that a card holds in one field, in the card's order. */
export function describeField(
  field: CardField,
  card: Card,
  format: Formats,
): FieldValue[] {
  const described = (text: string, label = ''): FieldValue => ({
    field,
    label,
    text,
    ltr: LEFT_TO_RIGHT.has(field),
  });
  if (isList(field)) {
    return card[field].map(value => ({
      ...described(listText(field, value, format), labelOf(value, format)),
      url: 'url' in value ? value.url : undefined,
    }));
  }
  const value = card[field];
  if (value === undefined) return [];
  if (typeof value === 'string') return [described(value)];
  if (value === true || 'kind' in value) return [described('')];
  const { calendar } =
    field === 'calendarBirthday' ? (card.calendarBirthday ?? {}) : {};
  return [
    calendar
      ? described(isoDate(value), inWords(calendar))
      : described(format.partialDate(value)),
  ];
}
