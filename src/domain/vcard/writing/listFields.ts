import { isoDate } from '../../contact/isoDate';
import type { Label } from '../../contact/labels';
import type {
  Card,
  ExtraProperty,
  MessagingHandle,
  PartialDate,
  PostalAddress,
  SocialProfile,
} from '../../contact/types';
import { ADDRESS_COMPANIONS, ADDRESS_PARTS } from '../addresses';
import { isOrdinaryDate, OMITTED_YEAR } from '../dates';
import { escapeParameter } from '../escaping';
import { NO_SCHEME, schemeOf } from '../messaging';
import { EXTRA, OWN_PREFIX } from '../ownNames';
import { isReadAsExtra } from '../reading/readCard';
import { parameter, type CardLines, type TypeParameters } from './CardLines';

const NO_TYPES: TypeParameters = new Map([['', '']]);
const PLACE_TYPES: TypeParameters = new Map([
  ...NO_TYPES,
  ['home', ';TYPE=HOME'],
  ['work', ';TYPE=WORK'],
]);
const PHONE_TYPES: TypeParameters = new Map([
  ...PLACE_TYPES,
  ['mobile', ';TYPE=CELL'],
  ['iphone', ';TYPE=IPHONE;TYPE=CELL'],
  ['workMobile', ';TYPE=WORK;TYPE=CELL'],
  ['main', ';TYPE=MAIN'],
  ['homeFax', ';TYPE=HOME;TYPE=FAX'],
  ['workFax', ';TYPE=WORK;TYPE=FAX'],
  ['otherFax', ';TYPE=OTHER;TYPE=FAX'],
  ['pager', ';TYPE=PAGER'],
  ['workPager', ';TYPE=WORK;TYPE=PAGER'],
]);

/** Reading takes `tel:` and `mailto:` off a value that is not exact. */
const ifLikeUri = (text: string) => (text.includes(':') ? text : undefined);

const optional = (name: string, value?: string) =>
  value ? parameter(name, value) : '';

export function writeDate(
  lines: CardLines,
  name: string,
  label: Label,
  date: PartialDate,
) {
  const { year = OMITTED_YEAR, month, day } = date;
  lines.addLabeled(
    date.year === undefined ? `${name};X-APPLE-OMIT-YEAR=${year}` : name,
    NO_TYPES,
    label,
    isoDate({ year, month, day }),
    isOrdinaryDate(date) ? undefined : isoDate(date),
  );
}

function writeAddress(lines: CardLines, address: PostalAddress) {
  const type = PLACE_TYPES.get(address.label);
  const companions = ADDRESS_COMPANIONS.filter(({ field }) => address[field]);
  const group =
    type === undefined || companions.length > 0 ? lines.newGroup() : '';
  lines.addParts(
    `${group}ADR${type ?? ''}`,
    ADDRESS_PARTS.map(part => address[part]),
  );
  if (type === undefined) lines.addLabel(group, address.label);
  for (const { name, field, accepts } of companions) {
    const text = address[field] ?? '';
    lines.add(group + name, text, accepts.test(text) ? undefined : text);
  }
}

function writeHandle(lines: CardLines, handle: MessagingHandle) {
  const { label, service, username } = handle;
  const head = `IMPP${optional('X-SERVICE-TYPE', service)}`;
  const uri = `${schemeOf(service)}:${username}`;
  const isExact = username === '' || username.startsWith('//');
  lines.addLabeled(head, PLACE_TYPES, label, uri, isExact ? uri : undefined);
}

function writeProfile(lines: CardLines, profile: SocialProfile) {
  const { label, service, username, userId, url } = profile;
  lines.addLabeled(
    'X-SOCIALPROFILE' +
      optional('TYPE', service) +
      optional('X-USER', username) +
      optional('X-USERID', userId),
    NO_TYPES,
    label,
    url ?? `${NO_SCHEME}:${escapeParameter(username)}`,
    url?.startsWith(`${NO_SCHEME}:`) ? url : undefined,
  );
}

function writeExtra(lines: CardLines, { name, value }: ExtraProperty) {
  const keepsName =
    /^[A-Z][A-Z0-9-]*$/.test(name) &&
    // Importers parse an AGENT's text as another card.
    name !== 'AGENT' &&
    !name.startsWith(OWN_PREFIX) &&
    isReadAsExtra({ name, value });
  if (!keepsName) lines.addParts(EXTRA, [name, value]);
  else if (name === 'GEO' || name === 'GENDER')
    lines.addParts(name, value.split(';'));
  else lines.add(name, value);
}

export function writeLists(lines: CardLines, card: Card) {
  for (const { label, number } of card.phones) {
    lines.addLabeled('TEL', PHONE_TYPES, label, number, ifLikeUri(number));
  }
  for (const { label, address } of card.emails) {
    const head = 'EMAIL;TYPE=INTERNET';
    lines.addLabeled(head, PLACE_TYPES, label, address, ifLikeUri(address));
  }
  for (const address of card.addresses) writeAddress(lines, address);
  for (const { label, url } of card.urls) {
    lines.addLabeled('URL', PLACE_TYPES, label, url);
  }
  for (const { label, date } of card.dates) {
    writeDate(lines, 'X-ABDATE', label, date);
  }
  for (const { label, name } of card.relations) {
    lines.addLabeled('X-ABRELATEDNAMES', NO_TYPES, label, name);
  }
  for (const handle of card.messaging) writeHandle(lines, handle);
  for (const profile of card.socialProfiles) writeProfile(lines, profile);
  for (const extra of card.extras) writeExtra(lines, extra);
}
