import type { ContactAction } from '../contact/marks';
import { dialString, lineNumber } from './dialString';

type Platform = 'ios' | 'android';

// Some mail apps decode a link before they split it, so encoding is not enough:
// an address with a separator or a parameter in it is not taken at all.
const MAIL_ADDRESS =
  /(?:^|[\s<:,;])((?:[^\s<>()[\],;:"?&@\\]|&(?!\w+=))+@[\p{L}\p{N}][\p{L}\p{M}\p{N}._-]*)/u;

/** The one address in an email field, or '' if it holds none. */
export const mailAddress = (typed: string): string =>
  MAIL_ADDRESS.exec(typed)?.[1] ?? '';

const encodeAddress = (typed: string) =>
  encodeURIComponent(mailAddress(typed)).replace('%40', '@');

export function textUrl(numbers: readonly string[], platform: Platform) {
  const lines = numbers.map(lineNumber);
  if (platform === 'android') return `smsto:${lines.join(';')}`;
  // Apple documents one recipient only. Messages takes several in this form.
  return lines.length === 1
    ? `sms:${lines[0]}`
    : `sms://open?addresses=${lines.join()}`;
}

export const emailUrl = (
  addresses: readonly string[],
  field: 'to' | 'bcc' = 'to',
) =>
  `mailto:${field === 'bcc' ? '?bcc=' : ''}${addresses.map(encodeAddress).join()}`;

/** The link that starts an action on one number or address. */
export function actionUrl(
  action: ContactAction,
  value: string,
  platform: Platform,
): string {
  switch (action) {
    case 'call':
      return `tel:${dialString(value).replace(/#/g, '%23')}`;
    case 'text':
      return textUrl([value], platform);
    case 'faceTime':
      return `facetime://${encodeAddress(value) || lineNumber(value)}`;
    case 'email':
      return emailUrl([value]);
  }
}

export const mapUrl = (address: string, platform: Platform) =>
  `${platform === 'ios' ? 'https://maps.apple.com/' : 'geo:0,0'}?q=${encodeURIComponent(address.replace(/\n/g, ', '))}`;

/** A contact's URL may open a web page, and no other app's scheme. */
export function webUrl(typed: string): string | undefined {
  const url = typed.trim().replace(/\s/g, encodeURIComponent);
  if (/^https?:\/\/./i.test(url))
    return url.replace(/^\w+/, scheme => scheme.toLowerCase());
  return /^[\p{L}\p{N}-]+(\.[\p{L}\p{N}-]+)+(:\d+)?([/?#]|$)/u.test(url)
    ? `https://${url}`
    : undefined;
}
