import type { Label } from '../../contact/labels';
import { unescapeParameter } from '../escaping';
import { labelFromTypes } from '../labels';
import { cardTooLarge, MAX_CARD_VALUES } from '../limits';
import { EXACT } from '../ownNames';
import { decodeLeniently, detach, undoQuotedPrintable } from './decoding';

/** What stands before a property's colon, such as `item1.TEL;TYPE=CELL`. */
export interface Head {
  /** With the colon. */
  length: number;
  /** How many parameters and types it is written with. */
  pieces: number;
  /** Upper case, like the name and the names of parameters. '' for none. */
  group: string;
  name: string;
  /** The line may begin or end a card, or belong to the line before it. */
  mayBeStructure: boolean;
  types: readonly string[];
  parameters: ReadonlyMap<string, string>;
  /** The label that the types stand for. */
  label: Label;
  encoding: 'base64' | 'quotedPrintable' | undefined;
  /** Base64 that stands for a file. Old phones write names and notes in it too. */
  isBinary: boolean;
  /** Undefined for UTF-8. */
  charset: string | undefined;
  exactValue: string | undefined;
}

/** The head of a line that is no property. */
export const NO_HEAD: Head = {
  length: 0,
  pieces: 0,
  group: '',
  name: 'X-UNREADABLE-LINE',
  mayBeStructure: true,
  types: [],
  parameters: new Map(),
  label: '',
  encoding: undefined,
  isBinary: false,
  charset: undefined,
  exactValue: undefined,
};

const NAME = /^(?:([\w.-]+)\.)?([\w-]+)[ \t]*(?=[;:])/;
const BARE_ENCODING = /^(b|base64|quoted-printable|[78]bit)$/i;
// Android's form for a label of the user's own that is not plain letters.
const CUSTOM_TYPE =
  /^X-CUSTOM\((?:CHARSET=[^,]*,)?(?:ENCODING=[^,]*,)?(.*)\)$/i;
const ENCODINGS = new Map<string | undefined, Head['encoding']>([
  ['B', 'base64'],
  ['BASE64', 'base64'],
  ['QUOTED-PRINTABLE', 'quotedPrintable'],
]);
const MEDIA = /^(PHOTO|LOGO|SOUND|KEY|X-.*)$/;
const MOST_REMEMBERED = 2000;
const LONGEST_REMEMBERED = 120;

const parameterText = (bytes: string) =>
  unescapeParameter(
    (/[\x80-\xff]/.test(bytes) ? decodeLeniently(bytes) : bytes).trim(),
  );

/** The parameters from `start` to the first colon outside quotes, and where that is. */
function scanParameters(line: string, start: number) {
  const parameters: string[] = [];
  const marks = /[;:]|[=,]"[^"]*"/g;
  let end = start;
  marks.lastIndex = start + 1;
  while (line[end] !== ':') {
    const mark = marks.exec(line);
    if (!mark) return undefined;
    if (mark[0].length > 1) continue;
    if (parameters.push(line.slice(end + 1, mark.index)) > MAX_CARD_VALUES) {
      throw cardTooLarge();
    }
    end = mark.index;
  }
  return { parameters, end };
}

function parseHead(line: string): Head {
  const named = NAME.exec(line);
  const scanned = named && scanParameters(line, named[0].length);
  if (!scanned) return NO_HEAD;

  const types: string[] = [];
  const parameters = new Map<string, string>();
  for (const parameter of scanned.parameters.map(detach)) {
    const custom = CUSTOM_TYPE.exec(parameter);
    const equals = parameter.indexOf('=');
    const key =
      equals < 0 ? '' : parameter.slice(0, equals).trim().toUpperCase();
    const value = parameter.slice(equals + 1).replace(/"/g, '');
    if (custom) {
      types.push(undoQuotedPrintable(custom[1]));
    } else if (key === '' && BARE_ENCODING.test(value.trim())) {
      parameters.set('ENCODING', value.trim());
    } else if (key === '' || key === 'TYPE') {
      for (const type of value.split(',', MAX_CARD_VALUES + 1))
        types.push(type);
      if (types.length > MAX_CARD_VALUES) throw cardTooLarge();
    } else {
      parameters.set(key, parameterText(value));
    }
  }
  const typeTexts = types.map(parameterText).filter(Boolean);
  const name = detach(named[2]).toUpperCase();
  const encoding = ENCODINGS.get(parameters.get('ENCODING')?.toUpperCase());
  const charset = parameters.get('CHARSET') || 'utf-8';
  return {
    length: scanned.end + 1,
    pieces: scanned.parameters.length + types.length,
    group: detach(named[1] ?? '').toUpperCase(),
    name,
    mayBeStructure: name === 'BEGIN' || name === 'END' || name === 'AGENT',
    types: typeTexts,
    parameters,
    label: labelFromTypes(typeTexts),
    encoding,
    isBinary: encoding === 'base64' && MEDIA.test(name),
    charset: /^utf-?8$/i.test(charset) ? undefined : charset,
    exactValue: parameters.get(EXACT),
  };
}

/** A file repeats a few dozen heads thousands of times, so each is parsed once. */
export function createHeadParser() {
  const known = new Map<string, Head>();
  return (line: string): Head => {
    const colon = line.indexOf(':');
    if (colon < 0) return NO_HEAD;
    if (colon > LONGEST_REMEMBERED) return parseHead(line);
    const text = line.slice(0, colon);
    let head = known.get(text);
    if (head) return head;
    head = parseHead(line);
    if (head.length === colon + 1) {
      if (known.size === MOST_REMEMBERED) known.clear();
      known.set(detach(text), head);
    }
    return head;
  };
}
