import { keepAsExtra, notify, type PropertyReader } from './draft';
import { textOf } from './property';

const NOT_BASE64 = /[^A-Za-z0-9+/]/;
export const DATA_URI = /^data:[^,]*,/i;
const LINK = /^[a-z][\w+.-]{0,20}\\?:/i;

/** Without spaces and with its padding, or undefined if it is not base64. */
function tidyBase64(text: string): string | undefined {
  const padding = text.indexOf('=');
  if (padding >= 0 && /[^=\s]/.test(text.slice(padding))) return undefined;
  let digits = padding < 0 ? text : text.slice(0, padding);
  if (NOT_BASE64.test(digits)) {
    digits = digits.replace(/\s+/g, '');
    if (NOT_BASE64.test(digits)) return undefined;
  }
  const rest = digits.length % 4;
  if (digits === '' || rest === 1) return undefined;
  return digits + '='.repeat((4 - rest) % 4);
}

/** A photo that is only a link is kept as that link, and never fetched. */
export const readPhoto: PropertyReader = (draft, property) => {
  const { card } = draft;
  const text = property.head.isBinary ? property.value : textOf(property);
  const prefix = DATA_URI.exec(text)?.[0];
  if (!prefix && LINK.test(text)) {
    notify(draft, 'linkedPhoto', property);
    return keepAsExtra(draft, property);
  }
  const base64 = tidyBase64(prefix ? text.slice(prefix.length) : text);
  if (!base64) notify(draft, 'damagedPhoto', property);
  else if (card.photo?.kind !== 'inline')
    card.photo = { kind: 'inline', base64 };
  else if (card.photo.base64 !== base64) notify(draft, 'extraPhoto', property);
};
