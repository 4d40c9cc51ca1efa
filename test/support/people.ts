import { addDays } from 'date-fns';
import type { SeedContact } from '../../dev/standins/seed';
import { makeCard } from '../../src/domain/contact/card';
import type { Card } from '../../src/domain/contact/types';

type Shorthand = Partial<Card> & { mobile?: string; email?: string };

/** `card('Ana Ruiz', { mobile: '600111222' })`: the first word is the given name. */
export function card(
  name: string,
  { mobile, email, ...fields }: Shorthand = {},
) {
  const [givenName, ...rest] = name.split(' ');
  return makeCard({
    ...(givenName && { givenName }),
    ...(rest.length > 0 && { familyName: rest.join(' ') }),
    ...(mobile && { phones: [{ label: 'mobile', number: mobile }] }),
    ...(email && { emails: [{ label: 'home', address: email }] }),
    ...fields,
  });
}

export function birthdayIn(days: number) {
  const date = addDays(new Date(), days);
  return { month: date.getMonth() + 1, day: date.getDate() };
}

type Placement = Omit<SeedContact, 'card' | 'marks'> & {
  star?: number;
  groups?: string[];
};

/** A card on a phone. `star` is its place among the favorites. */
export function person(
  name: string,
  {
    account,
    linkKey,
    systemStarred,
    star,
    groups,
    ...fields
  }: Shorthand & Placement = {},
): SeedContact {
  const marks = {
    favorite: star === undefined ? undefined : { order: star },
    groups: (groups ?? []).map(group => ({ name: group })),
  };
  const isMarked = star !== undefined || groups !== undefined;
  return {
    card: card(name, fields),
    account,
    linkKey,
    systemStarred,
    marks: isMarked ? marks : undefined,
  };
}
