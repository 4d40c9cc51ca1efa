import { isStandardLabel, type Label } from '../../contact/labels';
import { escapeParameter, escapeText, splitText } from '../escaping';
import { labelFromText, labelText } from '../labels';
import { cardTooLarge, MAX_CARD_VALUES } from '../limits';
import { EXACT, OWN_PREFIX } from '../ownNames';
import { fold, foldAscii } from './folding';

/** The labels that a property can give as TYPE, each with its parameters. */
export type TypeParameters = ReadonlyMap<Label, string>;

/* eslint-disable no-control-regex -- these find the characters that vCard forbids */
const NOT_PLAIN = /[\0-\x1f,;\\\x7f-\x9f\u2028\u2029\ud800-\udfff]/;
const CONTROLS = /[\0-\x08\x0b-\x1f\x7f-\x9f]/g;
/* eslint-enable no-control-regex */
const OTHER_LINE_BREAKS = /\r\n?|[\x85\u2028\u2029]/g;
const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

const isPlain = (text: string) => !NOT_PLAIN.test(text) && text.trim() === text;

/** The nearest text that every reader takes as it is written. */
const tidy = (text: string) =>
  text
    .replace(OTHER_LINE_BREAKS, '\n')
    .replace(SURROGATES, found => (found.length === 2 ? found : '\ufffd'))
    .replace(CONTROLS, '')
    .trim();

export function parameter(name: string, value: string) {
  const text = escapeParameter(value);
  return /^[\w.@-]+$/.test(text) ? `;${name}=${text}` : `;${name}="${text}"`;
}

/** The lines of one card. All of the user's text passes through here and stays text. */
export class CardLines {
  private readonly lines = ['BEGIN:VCARD\r\nVERSION:3.0'];
  private groups = 0;

  /** A card for other people has none of Tidykin's own properties and parameters. */
  constructor(private readonly isForOthers: boolean) {}

  /** `exact` is the value to read back, where reading `text` would give another. */
  add(head: string, text: string, exact?: string) {
    if (exact !== undefined) {
      this.addEscaped(head, escapeText(tidy(text)), escapeText(exact));
    } else if (text !== '' && isPlain(text)) {
      this.lines.push(fold(head + ':' + text));
    } else {
      this.addParts(head, [text]);
    }
  }

  addParts(
    head: string,
    parts: readonly (string | undefined)[],
    separator: ';' | ',' = ';',
    isExact = false,
  ) {
    let shown = '';
    let exact = '';
    let isEmpty = true;
    for (let i = 0; i < parts.length; i++) {
      const part = parts[i] ?? '';
      const start = i === 0 ? '' : separator;
      const needsCare = part !== '' && !isPlain(part);
      shown += start + (needsCare ? escapeText(tidy(part)) : part);
      exact += start + (needsCare ? escapeText(part) : part);
      isEmpty &&= part === '';
    }
    // Throws if there are more parts than the reader takes.
    if (parts.length > 1 && exact.length > MAX_CARD_VALUES)
      splitText(exact, separator);
    const differs = isExact || isEmpty || shown !== exact;
    this.addEscaped(head, shown, differs ? exact : undefined);
  }

  addEscaped(head: string, value: string, exact?: string) {
    if (this.isForOthers && head.startsWith(OWN_PREFIX)) return;
    const hasExact = exact !== undefined && !this.isForOthers;
    const fullHead = hasExact ? head + parameter(EXACT, exact) : head;
    this.lines.push(fold(fullHead + ':' + value));
  }

  addBase64(head: string, base64: string) {
    const hasBreaks = base64.includes('\n') || base64.includes('\r');
    const value = hasBreaks ? base64.replace(/\s+/g, '') : base64;
    this.lines.push(foldAscii(head + ':' + value));
  }

  /** A prefix that ties properties together, such as `item1.`. */
  newGroup() {
    return `item${++this.groups}.`;
  }

  addLabel(group: string, label: Label) {
    const head = `${group}X-ABLabel`;
    if (isStandardLabel(label)) this.add(head, labelText(label));
    else
      this.add(head, label, labelFromText(label) === label ? undefined : label);
  }

  /** Gives the label as TYPE where importers know it as one, else in an X-ABLabel. */
  addLabeled(
    head: string,
    types: TypeParameters,
    label: Label,
    text: string,
    exact?: string,
  ) {
    const type = types.get(label);
    if (type !== undefined) return this.add(head + type, text, exact);
    const group = this.newGroup();
    this.add(group + head, text, exact);
    this.addLabel(group, label);
  }

  finish(): string {
    if (this.lines.length > MAX_CARD_VALUES) throw cardTooLarge();
    this.lines.push('END:VCARD\r\n');
    return this.lines.join('\r\n');
  }
}
