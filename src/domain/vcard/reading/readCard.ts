import { makeCard } from '../../contact/card';
import { ADDRESS_COMPANIONS } from '../addresses';
import { EXTRA } from '../ownNames';
import type { ReadEntry } from '../types';
import { readAndroidRow } from './androidRows';
import type { ContentLine } from './cardSplitter';
import { DATE_READERS } from './dateFields';
import {
  add,
  keepAsExtra,
  notify,
  type Draft,
  type PropertyReader,
} from './draft';
import { readAddressLabels, readFormattedNames } from './formattedFields';
import { LIST_READERS } from './listFields';
import { MARK_READERS } from './markFields';
import { readPhoto } from './photoField';
import { decodeValue, isBinary, partsOf, type Property } from './property';
import { TEXT_READERS } from './textFields';

const readWrappedExtra: PropertyReader = (draft, property) => {
  const [name, value = ''] = partsOf(property);
  add(draft, 'extras', { name, value });
};

const READERS = new Map<string, PropertyReader>(
  Object.entries({
    ...TEXT_READERS,
    ...LIST_READERS,
    ...DATE_READERS,
    ...MARK_READERS,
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

const UNREADABLE_LINE = 'X-UNREADABLE-LINE';
const HAS_CONTENT = /[^\s;]/;

/** Whether a property of this name is read into `extras` as it stands. */
export const isReadAsExtra = (name: string) =>
  name !== 'FN' &&
  name !== 'LABEL' &&
  !READERS.has(name) &&
  !COMPANIONS.has(name) &&
  !BOOKKEEPING.test(name);

/** vCard 2.1 escapes only semicolons, so `C:\new` holds no line break there. */
const withModernEscapes = (value: string) =>
  value.replace(/\\(?![;,])/g, '\\\\');

/** Decodes the lines that hold something, and sets companions aside in the draft. */
function propertiesOf(draft: Draft, lines: ContentLine[], isUtf16: boolean) {
  const properties: Property[] = [];
  let isVersion2 = false;
  let previous: Property | undefined;
  for (let i = 0; i < lines.length; i++) {
    const { head } = lines[i];
    let value = decodeValue(lines[i], isUtf16, draft.notices);
    if (head?.name === 'VERSION') {
      isVersion2 = value.includes('2.');
      continue;
    }
    if (!head && previous?.head.name !== 'NOTE') {
      draft.notices.push({ kind: 'unreadableLine', property: UNREADABLE_LINE });
      add(draft, 'extras', { name: UNREADABLE_LINE, value: value.trim() });
      continue;
    }
    if (isVersion2) value = withModernEscapes(value);
    if (!head) {
      // Some exporters leave the line breaks of a note as they are.
      if (previous) previous.value += `\n${value}`;
      continue;
    }
    previous = undefined;
    if (head.exactValue === undefined && !HAS_CONTENT.test(value)) continue;
    previous = { head, value };
    if (head.group && COMPANIONS.has(head.name)) {
      draft.companions ??= new Map();
      draft.companions.set(`${head.group}.${head.name}`, previous);
    } else {
      properties.push(previous);
    }
  }
  return properties;
}

export function readCard(
  lines: ContentLine[],
  source: { position: number; hasEnd: boolean; isUtf16: boolean },
): ReadEntry {
  const { position } = source;
  const draft: Draft = {
    card: makeCard(),
    position,
    notices: source.hasEnd ? [] : [{ kind: 'unfinishedCard', property: 'END' }],
    marks: undefined,
    accounts: undefined,
    companions: undefined,
  };
  const properties = propertiesOf(draft, lines, source.isUtf16);
  const names: Property[] = [];
  const addressLabels: Property[] = [];
  for (let i = 0; i < properties.length; i++) {
    const property = properties[i];
    const { name } = property.head;
    const reader = READERS.get(name);
    if (isBinary(property.head) && name !== 'PHOTO') {
      if (!BOOKKEEPING.test(name)) notify(draft, 'attachment', property);
    } else if (reader) reader(draft, property);
    else if (name === 'FN') names.push(property);
    else if (name === 'LABEL') addressLabels.push(property);
    else if (isReadAsExtra(name)) keepAsExtra(draft, property);
  }
  const hasName = lines.some(line => line.head?.name === 'N');
  readFormattedNames(draft, names, hasName);
  if (addressLabels.length > 0) readAddressLabels(draft, addressLabels);

  const entry: ReadEntry = {
    card: draft.card,
    position,
    notices: draft.notices,
  };
  if (draft.marks) entry.marks = draft.marks;
  if (draft.accounts) entry.accounts = draft.accounts;
  return entry;
}
