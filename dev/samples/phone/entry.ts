import { makeCard } from '../../../src/domain/contact/card';
import type { Card } from '../../../src/domain/contact/types';
import type { Picture } from '../pictures/drawPhotos';

/** A record of the sample phone, before its picture is drawn. */
export interface Entry {
  card: Card;
  account: 'local' | 'cloud' | 'work' | 'readOnly';
  linkKey?: string;
  systemStarred?: boolean;
  picture?: Picture;
}

export interface Details extends Partial<Card>, Partial<Omit<Entry, 'card'>> {
  mobile?: string;
  home?: string;
  work?: string;
  email?: string;
}

/** 555-0100 to 555-0199 are kept for fiction in every North American area. */
export const fictional = (line: number, area = 415) =>
  `+1 (${area}) 555-0${100 + line}`;

/** `name` is the given name, a space and the family name, in every script. */
export function entry(name: string, details: Details = {}): Entry {
  const {
    account = 'cloud',
    linkKey,
    systemStarred,
    picture,
    ...rest
  } = details;
  const { mobile, home, work, email, ...fields } = rest;
  const [given, ...family] = name.split(' ');
  const card = makeCard({
    ...(given && { givenName: given }),
    ...(family.length > 0 && { familyName: family.join(' ') }),
    phones: Object.entries({ mobile, home, work }).flatMap(([label, number]) =>
      number ? { label, number } : [],
    ),
    emails: email
      ? [{ label: fields.company ? 'work' : 'home', address: email }]
      : [],
    ...fields,
  });
  return { card, account, linkKey, systemStarred, picture };
}

export const inTown = (label: string, street: string) => ({
  label,
  street,
  city: 'San Francisco',
  region: 'CA',
  postalCode: '94110',
  country: 'United States',
});
