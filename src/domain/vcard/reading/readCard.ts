import { makeCard } from '../../contact/card';
import type { ExtraProperty } from '../../contact/types';
import { ADDRESS_COMPANIONS } from '../addresses';
import { EXTRA } from '../ownNames';
import type { ReadEntry } from '../types';
import { readAndroidRow } from './androidRows';
import { DATE_READERS } from './dateFields';
import {
  add,
  keepAsExtra,
  notify,
  type Draft,
  type PropertyReader,
} from './draft';
import { isPlainName, readFormattedFields } from './formattedFields';
import { NO_HEAD } from './head';
import { LIST_READERS, readPrintedAddress } from './listFields';
import { MARK_READERS } from './markFields';
import { DATA_URI, readPhoto } from './photoField';
import { decodeValue, partsOf, type Property } from './property';
import { readPhoneticName, TEXT_READERS } from './textFields';

const readWrappedExtra: PropertyReader = (draft, property) => {
  const [name, value = ''] = partsOf(property);
  add(draft, 'extras', { name, value });
};

const readFormatted: PropertyReader = (draft, property) => {
  draft.hasFormatted ||= !isPlainName(draft, property);
};

// Japanese phones keep the reading of the name in a SOUND.
const readSound: PropertyReader = (draft, property) =>
  property.head.types.some(type => /^X-IRMC-N$/i.test(type))
    ? readPhoneticName(draft, property)
    : readOther(draft, property);

const READERS = new Map<string, PropertyReader>(
  Object.entries({
    ...TEXT_READERS,
    SOUND: readSound,
    ...LIST_READERS,
    ...DATE_READERS,
    ...MARK_READERS,
    FN: readFormatted,
    LABEL: readFormatted,
    PHOTO: readPhoto,
    'X-ANDROID-CUSTOM': readAndroidRow,
    [EXTRA]: readWrappedExtra,
  }),
);

const COMPANIONS = new Set<string>([
  'X-ABLABEL',
  ...ADDRESS_COMPANIONS.map(companion => companion.name),
]);

/** What exporters note for themselves. None of it was typed by the user. */
const BOOKKEEPING = new RegExp(
  `^(${[
    'BEGIN|END|VERSION|PRODID|REV|CREATED|UID|CLASS|PROFILE|NAME|SOURCE|MAILER',
    'CLIENTPIDMAP|SORT-STRING|X-ID|X-ETAG|X-GENERATOR|X-CLASS|X-IRMC-LUID',
    'X-ABUID|X-ABPHOTO|X-IMAGE(TYPE|HASH)|X-SHARED-PHOTO-DISPLAY-PREF',
    'X-ADDRESSING-GRAMMAR|VND-63-.*|X-MS-OL-.*|X-MOZILLA-HTML',
    'X-EVOLUTION-(FILE-AS|WEBDAV-.*)|X-COUCHDB-.*|X-FC-(TAGS|LIST-ID)',
  ].join('|')})$`,
);

const HAS_PART = /[^\s;]/;

const isEmpty = (value: string) =>
  !value || (value[0] === ';' && !HAS_PART.test(value));

/** Whether this property is read into `extras` as it stands. */
export const isReadAsExtra = ({ name, value }: ExtraProperty) =>
  !DATA_URI.test(value) &&
  !isEmpty(value) &&
  !READERS.has(name) &&
  !COMPANIONS.has(name) &&
  !BOOKKEEPING.test(name);

/** vCard 2.1 escapes only semicolons, so `C:\new` holds no line break there. */
const withModernEscapes = (value: string) =>
  value.replace(/\\(?![;,])/g, '\\\\');

const readOther: PropertyReader = (draft, property) => {
  const { head } = property;
  if (head === NO_HEAD) notify(draft, 'unreadableLine', property);
  if (COMPANIONS.has(head.name) || BOOKKEEPING.test(head.name)) return;
  if (head.isBinary || DATA_URI.test(property.value)) {
    notify(draft, 'attachment', property);
  } else {
    keepAsExtra(draft, property);
  }
};

/** Gives each property its value, and sets companions aside in the draft. */
function decodeAll(
  draft: Draft,
  properties: readonly Property[],
  isUtf16: boolean,
) {
  let isVersion2 = false;
  let previous: Property | undefined;
  for (const property of properties) {
    const { head } = property;
    if (head.name === 'VERSION') {
      isVersion2 = property.bytes.includes('2.');
      continue;
    }
    let value = decodeValue(property, isUtf16, draft.notices);
    if (isVersion2 && !head.isBinary) value = withModernEscapes(value);
    if (head === NO_HEAD && previous?.head.name === 'NOTE') {
      // Some exporters leave the line breaks of a note as they are.
      previous.value += previous.value ? `\n${value}` : value;
      continue;
    }
    property.value = value;
    previous = property;
    if (head.group && value && COMPANIONS.has(head.name)) {
      draft.companions ??= new Map();
      draft.companions.set(`${head.group}.${head.name}`, property);
    }
  }
}

export function readCard(
  properties: readonly Property[],
  position: number,
  isUtf16: boolean,
): ReadEntry {
  const card = makeCard();
  const draft: Draft = {
    card,
    position,
    notices: [],
    marks: undefined,
    accounts: undefined,
    companions: undefined,
    hasName: false,
    hasFormatted: false,
  };
  decodeAll(draft, properties, isUtf16);
  for (const property of properties) {
    const { head } = property;
    if (isEmpty(property.value) && head.exactValue === undefined) {
      if (head.name === 'ADR') readPrintedAddress(draft, property);
      continue;
    }
    const isAttachment = head.isBinary && head.name !== 'PHOTO';
    const reader = (!isAttachment && READERS.get(head.name)) || readOther;
    reader(draft, property);
  }
  if (draft.hasFormatted) readFormattedFields(draft, properties);

  const entry: ReadEntry = { card, position, notices: draft.notices };
  if (draft.marks) entry.marks = draft.marks;
  if (draft.accounts) entry.accounts = draft.accounts;
  return entry;
}
