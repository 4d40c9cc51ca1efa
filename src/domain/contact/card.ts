import type { Card } from './types';

export const NAME_FIELDS = [
  'namePrefix',
  'givenName',
  'middleName',
  'familyName',
  'nameSuffix',
] as const;

export const TEXT_FIELDS = [
  ...NAME_FIELDS,
  'previousFamilyName',
  'nickname',
  'phoneticGivenName',
  'phoneticMiddleName',
  'phoneticFamilyName',
  'company',
  'phoneticCompany',
  'department',
  'jobTitle',
  'note',
] as const;

/** The fields that hold one value each. */
export const SINGLE_FIELDS = [
  ...TEXT_FIELDS,
  'isCompany',
  'birthday',
  'calendarBirthday',
  'photo',
] as const;

export const LIST_FIELDS = [
  'phones',
  'emails',
  'addresses',
  'urls',
  'dates',
  'relations',
  'messaging',
  'socialProfiles',
  'extras',
] as const;

export const CARD_FIELDS = [...SINGLE_FIELDS, ...LIST_FIELDS] as const;

export type TextField = (typeof TEXT_FIELDS)[number];
export type ListField = (typeof LIST_FIELDS)[number];
export type CardField = (typeof CARD_FIELDS)[number];

// Most lists of most cards are empty, so they share one array.
const NONE: readonly never[] = Object.freeze([]);

/** A card with the given fields and nothing else. */
export const makeCard = (fields?: Partial<Card>): Card => ({
  phones: NONE,
  emails: NONE,
  addresses: NONE,
  urls: NONE,
  dates: NONE,
  relations: NONE,
  messaging: NONE,
  socialProfiles: NONE,
  extras: NONE,
  ...fields,
});
